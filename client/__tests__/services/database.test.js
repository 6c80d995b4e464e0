import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { database } from '../../src/services/database';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

test("opens a file in the default directory, which Android's backup rules name", async () => {
  const connection = {};
  openDatabaseAsync.mockResolvedValue(connection);

  await expect(database.openDatabase('entitlement.db')).resolves.toBe(connection);
  expect(openDatabaseAsync).toHaveBeenCalledWith('entitlement.db');
});

test('opens each file once', async () => {
  openDatabaseAsync.mockImplementation(async () => ({}));

  expect(await database.openDatabase('visitor.db')).toBe(await database.openDatabase('visitor.db'));
});

test('closes an open file when deleting it', async () => {
  const connection = { closeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(connection);
  await database.openDatabase('catalog.db');

  await database.deleteDatabase('catalog.db');

  expect(connection.closeAsync).toHaveBeenCalled();
});

test('deletes a file from the default directory', async () => {
  await database.deleteDatabase('catalog.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('catalog.db');
});
