import { join } from 'node:path';
import { buildOffering, buildPlace, buildRestriction } from '../../test/builders/index.js';
import { runCatalogCommand } from '../../test/support/processes.js';
import { createSheetDirectory } from '../../test/support/sheets.js';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory.js';
import { setUpPublishingFixture } from './support/publishingFixture.js';

const fixture = setUpPublishingFixture();

function runWithDatabase(...args) {
  return runCatalogCommand(args, { databaseUrl: fixture.database.url });
}

test('validate --json prints the catalog without a database', async () => {
  const { stdout } = await runCatalogCommand(['validate', '--json', await createSheetDirectory()]);

  expect(JSON.parse(stdout).places).toMatchObject([{ id: 'place-1' }]);
});

test('validate fails with the sheet, row, column and value of a problem', async () => {
  const directory = await createSheetDirectory({ places: [buildPlace({ lng: 159.47 })] });

  expect(await runCatalogCommand(['validate', directory])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('places.csv, row 2, column lng, value "159.47": The longitude'),
  });
});

test.each([
  [[], 0],
  [['--strict'], 1],
])('validate %j reports what publish would refuse and exits with %i', async (flags, exitCode) => {
  const directory = await createSheetDirectory({ restrictions: [] });

  expect(await runCatalogCommand(['validate', ...flags, directory])).toMatchObject({
    exitCode,
    stderr: expect.stringContaining('No row of restrictions applies'),
  });
});

test('diff shows the old and the new value', async () => {
  await fixture.publishRows({ offerings: [buildOffering({ adultPrice: '100' })] });
  const directory = await createSheetDirectory({
    offerings: [buildOffering({ adultPrice: '110' })],
  });

  const { stdout } = await runWithDatabase('diff', directory);

  expect(stdout).toContain('~ offering-1: adultPrice "100.00" → "110.00"');
});

test('diff publishes nothing', async () => {
  await runWithDatabase('diff', await createSheetDirectory());

  expect(await fixture.getCatalog()).toBeNull();
});

test('diff names the offering of a changed restriction', async () => {
  const offerings = [buildOffering()];
  const restriction = buildRestriction({ offeringId: 'offering-1', minAge: 5 });
  await fixture.publishRows({ offerings, restrictions: [restriction] });
  const restrictions = [{ ...restriction, minAge: 7 }];

  const { stdout } = await runWithDatabase(
    'diff',
    await createSheetDirectory({ offerings, restrictions }),
  );

  expect(stdout).toContain('~ place-1, offeringId "offering-1": minAge 5 → 7');
});

test('publish --confirm-removals publishes a large removal', async () => {
  await fixture.publishRows({ offerings: [buildOffering()] });
  const directory = await createSheetDirectory();

  const { stdout } = await runWithDatabase('publish', '--confirm-removals', directory);

  expect(stdout).toBe('offerings: 0 added, 1 removed, 0 changed\nPublished version 2.\n');
});

test('versions lists a rollback first', async () => {
  await fixture.publishRows();
  await fixture.publishRows({ offerings: [buildOffering()] });
  await runWithDatabase('rollback', '1');

  const { stdout } = await runWithDatabase('versions');

  expect(stdout).toMatch(/^ +3 .* rollback to 1\n +2 .*\n +1 .*\n$/);
});

test('rollback rejects a version that is not a positive integer', async () => {
  expect(await runWithDatabase('rollback', '1.5')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Expected an integer from 1'),
  });
});

test('export says when nothing is published', async () => {
  const path = join(await createTemporaryDirectory(), 'sheets');

  expect(await runWithDatabase('export', path)).toMatchObject({
    exitCode: 1,
    stderr: 'Nothing is published yet\n',
  });
});

test('a command that needs the database names the missing DATABASE_URL', async () => {
  expect(await runCatalogCommand(['versions'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('DATABASE_URL'),
  });
});
