import { waitUntil } from '../../../test/support/waitUntil.js';

/** Takes a lock with `statement`, and holds it until the returned function is called. */
export async function holdLock(pool, statement) {
  const client = await pool.connect();
  await client.query(`BEGIN; ${statement}`);
  return () => client.release(true);
}

/** Waits until `count` queries on `tableName` are blocked by a lock. Returns their `{ pid }` rows. */
export function waitForBlockedQueries(database, { tableName, count }) {
  return waitUntil(async () => {
    const rows = await database.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE $1`,
      [`%${tableName}%`],
    );
    return rows.length === count && rows;
  });
}
