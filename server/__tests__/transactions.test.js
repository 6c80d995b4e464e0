import { buildPlace } from '../../test/builders/index.js';
import { spawnCatalogCommand } from '../../test/support/processes.js';
import { createSheetDirectory } from '../../test/support/sheets.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { holdLock, waitForBlockedQueries } from './support/locks.js';
import { createImage, createPhotoSheets } from './support/photos.js';
import { setUpPublishingFixture } from './support/publishingFixture.js';

const fixture = setUpPublishingFixture();

function waitForBlockedPublishes(count) {
  return waitForBlockedQueries(fixture.database, { tableName: 'catalog_versions', count });
}

function spawnPublish(directory) {
  return spawnCatalogCommand(['publish', directory], { databaseUrl: fixture.database.url });
}

describe('a publish that is interrupted after its last write', () => {
  let firstCatalog;
  let releaseLock;
  let command;
  let backendPid;

  beforeEach(async () => {
    await fixture.publishRows();
    firstCatalog = await fixture.getCatalog();
    await fixture.database.query(`
      CREATE FUNCTION pause() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
      CREATE TRIGGER pause AFTER INSERT ON catalog_versions EXECUTE FUNCTION pause()`);
    releaseLock = await holdLock(fixture.pool, 'SELECT pg_advisory_xact_lock(1)');
    command = spawnPublish(await createPhotoSheets(await createImage().jpeg().toBuffer()));
    [{ pid: backendPid }] = await waitForBlockedPublishes(1);
  });

  async function waitForBackendExit() {
    releaseLock();
    const statement = 'SELECT 1 FROM pg_stat_activity WHERE pid = $1';
    await waitUntil(
      async () => (await fixture.database.query(statement, [backendPid])).length === 0,
    );
  }

  test('leaves the old version whole when the process is killed', async () => {
    command.child.kill('SIGKILL');
    await command.exit;
    await waitForBackendExit();

    expect(await fixture.getCatalog()).toEqual(firstCatalog);
    expect(await fixture.database.query('SELECT 1 FROM photos')).toEqual([]);
  });

  test('fails and leaves the old version whole when the connection is lost', async () => {
    await fixture.database.query('SELECT pg_terminate_backend($1)', [backendPid]);
    await waitForBackendExit();

    expect(await command.exit).toMatchObject({ exitCode: 1, stdout: '' });
    expect(await fixture.getCatalog()).toEqual(firstCatalog);
  });
});

test('two publishes at once get distinct versions', async () => {
  const directories = await Promise.all(
    ['First', 'Second'].map((name) => createSheetDirectory({ places: [buildPlace({ name })] })),
  );
  const releaseLock = await holdLock(fixture.pool, 'LOCK TABLE catalog_versions IN EXCLUSIVE MODE');
  const commands = directories.map(spawnPublish);
  await waitForBlockedPublishes(2);

  releaseLock();
  const results = await Promise.all(commands.map((command) => command.exit));

  const versions = results.map(({ stdout }) => /Published version (\d+)/.exec(stdout)?.[1]);
  expect(versions.sort()).toEqual(['1', '2']);
});
