import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 3000;
const INVALID_URL_MESSAGE = 'the URL is malformed. Percent-encode any #, / or ? in the password';

/** Node reports a refused connection to `localhost` as an AggregateError without a message. */
export function describeDatabaseError(error) {
  return error.message || error.errors?.map(({ message }) => message).join('; ') || error.code;
}

/**
 * Applies pending migrations and returns a pool. `onConnectionError` is called when a connection
 * fails; the pool replaces them, and a query in progress rejects by itself.
 */
export async function openDatabase(databaseUrl, { queryTimeoutMs, onConnectionError }) {
  const config = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  };
  await applyMigrations(config, onConnectionError);

  const pool = new pg.Pool({ ...config, query_timeout: queryTimeoutMs });
  // The pool listens only to idle clients. Without a listener, a client in use ends the process.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (error, client) => client.off('error', onConnectionError));
  return pool;
}

async function connectClient(config, onConnectionError) {
  try {
    const client = new pg.Client(config).on('error', onConnectionError);
    await client.connect();
    return client;
  } catch (error) {
    const cause =
      error.code === 'ERR_INVALID_URL' ? INVALID_URL_MESSAGE : describeDatabaseError(error);
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${cause}`, { cause: error });
  }
}

async function applyMigrations(config, onConnectionError) {
  const client = await connectClient(config, onConnectionError);
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      // Standard output belongs to the command's result.
      logger: { info: () => undefined, warn: console.warn, error: console.error },
    });
  } finally {
    await client.end();
  }
}
