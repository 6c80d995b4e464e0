import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const sqlJsPromise = initSqlJs();

/**
 * Real SQLite (sql.js) behind the part of expo-sqlite's async API that the app uses. Files last
 * as long as the service, so a second app on the same service is a restart.
 */
export function createFakeDatabaseService() {
  const files = new Map();
  const failingFileNames = new Set();

  function createConnection(fileName) {
    function listRows(sql, ...parameters) {
      const statement = files.get(fileName).prepare(sql, parameters.flat());
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    }

    function assertWritable() {
      if (failingFileNames.has(fileName)) throw new Error('database or disk is full');
    }

    return {
      getAllAsync: async (...query) => listRows(...query),
      getFirstAsync: async (...query) => listRows(...query)[0] ?? null,

      async execAsync(sql) {
        if (!sql.startsWith('PRAGMA')) assertWritable();
        files.get(fileName).exec(sql);
      },
      async runAsync(...query) {
        assertWritable();
        listRows(...query);
        return { changes: files.get(fileName).getRowsModified() };
      },
      async withTransactionAsync(task) {
        listRows('BEGIN');
        try {
          await task();
          listRows('COMMIT');
        } catch (error) {
          listRows('ROLLBACK');
          throw error;
        }
      },
    };
  }

  return {
    async openDatabase(fileName) {
      const { Database } = await sqlJsPromise;
      if (!files.has(fileName)) files.set(fileName, new Database());
      return createConnection(fileName);
    },
    async deleteDatabase(fileName) {
      files.delete(fileName);
    },

    /** SQLite's WebAssembly compiles in real time, which fake timers do not wait for. */
    waitUntilLoaded: () => sqlJsPromise,

    /** While `isFull`, every write to `fileName` rejects. */
    setDiskFull(fileName, isFull = true) {
      if (isFull) failingFileNames.add(fileName);
      else failingFileNames.delete(fileName);
    },
    readFileBytes: (fileName) => files.get(fileName).export(),
    async writeFileBytes(fileName, bytes) {
      const { Database } = await sqlJsPromise;
      files.set(fileName, new Database(bytes));
    },
  };
}
