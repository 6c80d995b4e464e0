import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Runs one statement on a connection of its own, and returns the rows. */
async function queryDatabase(databaseUrl, text, values) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** WITH (FORCE) fails on an autovacuum worker, which only a superuser may terminate. */
async function dropDatabase(adminUrl, name) {
  await queryDatabase(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await queryDatabase(
    adminUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [name],
  );
  await queryDatabase(adminUrl, `DROP DATABASE ${name}`);
}

/** Creates an empty database on the server at TEST_DATABASE_URL. Returns `{ url, query, drop }`. */
export async function createTestDatabase() {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) {
    throw new Error(
      'TEST_DATABASE_URL is not set. Set it to a PostgreSQL address whose role may create databases',
    );
  }

  const name = `kakou_test_${randomUUID().replaceAll('-', '')}`;
  try {
    await queryDatabase(adminUrl, `CREATE DATABASE ${name}`);
  } catch (error) {
    const cause = error.message || error.code;
    throw new Error(`Cannot create a database at TEST_DATABASE_URL: ${cause}`, { cause: error });
  }

  const url = new URL(adminUrl);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    query: (text, values) => queryDatabase(url.href, text, values),
    drop: () => dropDatabase(adminUrl, name),
  };
}
