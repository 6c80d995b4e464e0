import { createTestDatabase } from '../../../test/support/database.js';
import { createSheetDirectory } from '../../../test/support/sheets.js';
import { removeTemporaryDirectories } from '../../../test/support/temporaryDirectory.js';
import { findContent } from '../../src/database/catalogVersions.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import { readSheets } from '../../src/index.js';
import { publishSheets } from '../../src/publishing/publish.js';

/** Gives each test of the calling file a migrated database of its own. */
export function setUpPublishingFixture() {
  const fixture = {
    async publishPath(path, options) {
      return publishSheets(fixture.pool, await readSheets(path), options);
    },
    async publishRows(rows, options) {
      return fixture.publishPath(await createSheetDirectory(rows), options);
    },
    async getCatalog(version) {
      return (await findContent(fixture.pool, version))?.catalog ?? null;
    },
  };

  beforeEach(async () => {
    fixture.database = await createTestDatabase();
    fixture.pool = await openDatabase(fixture.database.url, {
      // Dropping the database ends connections that are still closing.
      onConnectionError: () => undefined,
    });
  });

  afterEach(async () => {
    await fixture.pool?.end();
    await fixture.database?.drop();
    await removeTemporaryDirectories();
  });

  return fixture;
}
