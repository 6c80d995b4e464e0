import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// plugins/withEntitlementBackup.js depends on the files being in expo-sqlite's default directory.
export const database = {
  openDatabase(fileName) {
    return openDatabaseAsync(fileName);
  },

  /** Rejects if `fileName` is open or does not exist. */
  deleteDatabase(fileName) {
    return deleteDatabaseAsync(fileName);
  },
};
