import { openMigratedDatabase } from './openMigratedDatabase';

export const CATALOG_DATABASE_FILE = 'catalog.db';

const MIGRATIONS = [
  'CREATE TABLE catalog (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL)',
];

/** The catalog has its own file, so that a damaged copy can be discarded without visitor data. */
export function createCatalogRepository(databaseService) {
  let database = null;

  async function getDatabase() {
    database ??= await openMigratedDatabase(databaseService, CATALOG_DATABASE_FILE, MIGRATIONS);
    return database;
  }

  return {
    async getCatalog() {
      const row = await (await getDatabase()).getFirstAsync('SELECT json FROM catalog');
      return row ? JSON.parse(row.json) : null;
    },

    // One statement is one transaction: a failed write leaves the previous catalog whole.
    async replaceCatalog(catalog) {
      const sql = 'REPLACE INTO catalog (id, json) VALUES (1, ?)';
      await (await getDatabase()).runAsync(sql, [JSON.stringify(catalog)]);
    },

    async discardCatalog() {
      database = null;
      await databaseService.deleteDatabase(CATALOG_DATABASE_FILE);
    },
  };
}
