import { screen } from '@testing-library/react-native';
import { CATALOG_DATABASE_FILE } from '../../src/storage/catalogRepository';
import { restartApp, runAndFlush } from '../support/launchApp';
import { buildVersion, expectDataIntact, launchOnVersion7 } from './contentServer';

describe('a full disk during the write of version 8', () => {
  async function restartOnFullDisk() {
    const { server, services } = await launchOnVersion7();
    server.publishCatalog(buildVersion(8));
    services.database.setDiskFull(CATALOG_DATABASE_FILE);
    await restartApp(services);
    return services;
  }

  test('is named in the banner and loses nothing', async () => {
    const services = await restartOnFullDisk();

    await restartApp(services);

    expect(screen.getByText('No space to update – data from Jan 7, 2030')).toBeOnTheScreen();
    await expectDataIntact({ version: 7 });
  });

  test('is overcome once the visitor returns with free space', async () => {
    const services = await restartOnFullDisk();
    services.database.setDiskFull(CATALOG_DATABASE_FILE, false);

    await runAndFlush(services.appState.emitForeground);

    await expectDataIntact({ version: 8 });
  });
});

async function overwriteRow(databaseService, json) {
  const database = await databaseService.openDatabase(CATALOG_DATABASE_FILE);
  await database.runAsync('UPDATE catalog SET json = ?', [json]);
}

function overwriteFile(databaseService) {
  return databaseService.writeFileBytes(CATALOG_DATABASE_FILE, new Uint8Array(4096).fill(42));
}

describe.each([
  ['a row of truncated JSON', (database) => overwriteRow(database, '{"meta":{"vers')],
  ['a row that is not a catalog', (database) => overwriteRow(database, '{"places":7}')],
  ['a file that is not a database', overwriteFile],
])('%s', (_fault, corruptCatalog) => {
  test('is replaced by a download, and the visitor’s data stays', async () => {
    const { services } = await launchOnVersion7();
    await corruptCatalog(services.database);

    await restartApp(services);

    await expectDataIntact({ version: 7 });
  });

  test('is replaced when the connection returns after a launch offline', async () => {
    const { services } = await launchOnVersion7();
    await corruptCatalog(services.database);
    await runAndFlush(() => services.connectivity.setConnected(false));
    await restartApp(services);
    expect(screen.getByText('The guide isn’t downloaded yet')).toBeOnTheScreen();

    await runAndFlush(() => services.connectivity.setConnected(true));

    await expectDataIntact({ version: 7 });
  });
});

test('a catalog that fails to open once, offline, is there at the next launch', async () => {
  const { services } = await launchOnVersion7();
  await runAndFlush(() => services.connectivity.setConnected(false));
  const lockedDatabase = {
    ...services.database,
    async openDatabase(fileName) {
      if (fileName === CATALOG_DATABASE_FILE) throw new Error('database is locked');
      return services.database.openDatabase(fileName);
    },
  };
  await restartApp({ ...services, database: lockedDatabase });

  await restartApp(services);

  await expectDataIntact({ version: 7 });
});
