import * as SecureStore from 'expo-secure-store';
import { secureStorage } from '../../src/services/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'after-first-unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores a value so that it is readable after the first unlock', async () => {
  await secureStorage.setItem('installId', 'install-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('installId', 'install-1', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

test('returns the value stored under a key', async () => {
  SecureStore.getItemAsync.mockImplementation(async (key) => `value of ${key}`);

  await expect(secureStorage.getItem('installId')).resolves.toBe('value of installId');
});

test('rejects on a read error instead of reporting an absent key', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStorage.getItem('installId')).rejects.toThrow('not allowed');
});
