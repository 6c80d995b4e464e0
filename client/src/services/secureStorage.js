import * as SecureStore from 'expo-secure-store';

// With the default, WHEN_UNLOCKED, a read fails if iOS launches the app while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorage = {
  /** Resolves to null if `key` is absent. Rejects if the store cannot be read. */
  getItem(key) {
    return SecureStore.getItemAsync(key, OPTIONS);
  },

  setItem(key, value) {
    return SecureStore.setItemAsync(key, value, OPTIONS);
  },
};
