import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// Opening a file twice gives two objects on one native connection, which Android closes as soon
// as either is garbage-collected. So each file is opened once.
const connectionsByFileName = new Map();

// plugins/withEntitlementBackup.js depends on the files being in expo-sqlite's default directory.
export const database = {
  async openDatabase(fileName) {
    if (!connectionsByFileName.has(fileName)) {
      connectionsByFileName.set(fileName, await openDatabaseAsync(fileName));
    }
    return connectionsByFileName.get(fileName);
  },

  /** Closes and deletes `fileName`. Rejects if it does not exist. */
  async deleteDatabase(fileName) {
    const connection = connectionsByFileName.get(fileName);
    connectionsByFileName.delete(fileName);
    await connection?.closeAsync();
    await deleteDatabaseAsync(fileName);
  },
};
