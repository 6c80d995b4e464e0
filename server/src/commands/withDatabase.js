import { describeDatabaseError, openDatabase } from '../database/openDatabase.js';
import { readDatabaseUrl } from '../settings.js';

/** Runs `operation(pool)` on the database at DATABASE_URL, and closes the pool. */
export async function withDatabase(operation) {
  const pool = await openDatabase(readDatabaseUrl(process.env), {
    onConnectionError: (error) =>
      console.error(`Lost the connection to PostgreSQL: ${describeDatabaseError(error)}`),
  });
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}
