import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import {
  createTemporaryDirectory,
  removeTemporaryDirectories,
} from '../../../test/support/temporaryDirectory.js';
import { readSheets } from '../../src/index.js';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../src/sheets/limits.js';
import { collectIssues, formatCsv, readFiles } from '../support/csvSheets.js';

const HEADER = 'placeId,minAge,mobilityRequired';

afterAll(removeTemporaryDirectories);

test.each([
  ['semicolons', 'placeId;minAge;mobilityRequired\nreef;7;any'],
  ['tabs', 'placeId\tminAge\tmobilityRequired\nreef\t7\tany'],
  ['a BOM and CRLF', `\uFEFF${HEADER}\r\nreef,7,any\r\n`],
  ['a title row', 'Limits, as checked, in June;;\nplaceId;minAge;mobilityRequired\nreef;7;any'],
  ['empty rows', `\n${HEADER}\n,,\n \nreef,7,any\n\n`],
  ['header case and spacing', 'Place ID, MIN_AGE ,Mobility-required\nreef, 7 ,any'],
  ['another column order', 'minAge,mobilityRequired,placeId\n7,any,reef'],
  ['empty columns', `,${HEADER},\n,reef,7,any,`],
])('reads a sheet with %s', async (_, csv) => {
  const { catalog } = await readFiles({ 'restrictions.csv': csv });

  expect(catalog.restrictions).toMatchObject([{ placeId: 'reef', minAge: 7 }]);
});

test.each([
  ['a misspelled column', 'placeId,minAeg,mobilityRequired\nreef,7,any', 1, 'Unknown column'],
  ['a duplicate column', `${HEADER},Min Age\nreef,7,any,9`, 1, 'Duplicate column'],
  ['a missing column', 'placeId,minAge\nreef,7\nreef,8', 1, 'required column is missing'],
  ['no header', 'reef,7,any', 1, 'No header row'],
  ['data above the header', `reef,7,any\n${HEADER}`, 1, 'above the header'],
  ['a two-cell row above the header', `reef,,full\n${HEADER}`, 1, 'above the header'],
  ['a cell too many', `${HEADER}\nreef,7,5,any`, 2, "count is 4, but the header's is 3"],
  ['a cell too few', `${HEADER}\nreef,any`, 2, "count is 2, but the header's is 3"],
  ['a value under no header', `${HEADER},\nreef,7,any,120`, 2, 'no header'],
  ['an unclosed quote', `${HEADER}\nreef,7,any\n"reef,8,any`, 3, 'unterminated'],
  ['a dangling reference', `${HEADER}\n\nriver,7,any`, 3, 'No place has this id'],
  ['no content', '', undefined, 'file is empty'],
  ['a legacy encoding', Buffer.from(`${HEADER}\ncafé,7,any`, 'latin1'), undefined, 'CSV UTF-8'],
])('rejects a sheet with %s', async (_, csv, expectedRow, expectedCause) => {
  const issues = await collectIssues(readFiles({ 'restrictions.csv': csv }));

  expect(issues.map(({ row, message }) => [row, message])).toEqual([
    [expectedRow, expect.stringContaining(expectedCause)],
  ]);
});

test('rejects a closure with only a start date above the header', async () => {
  const issues = await collectIssues(
    readFiles({ 'closures.csv': 'reef,2027-06-01,,\nplaceId,from,to,reason' }),
  );

  expect(issues).toMatchObject([{ row: 1, message: expect.stringContaining('above the header') }]);
});

test('reports cell, schema and reference problems of all sheets at once', async () => {
  const reading = readFiles({
    'places.csv': formatCsv('places', [{ lng: '159.47' }, { region: 'central' }]),
    'restrictions.csv': formatCsv('restrictions', [{ placeId: 'river' }]),
    'feeds.csv': 'name,url\nNews,not-a-url',
  });

  expect(await collectIssues(reading)).toMatchObject([
    { sheet: 'feeds.csv', row: 2, column: 'url', value: 'not-a-url' },
    { sheet: 'places.csv', row: 2, column: 'lng', value: '159.47' },
    { sheet: 'places.csv', row: 3, column: 'region', value: 'central' },
    { sheet: 'places.csv', row: 3, column: 'id', value: 'reef', message: 'Duplicate id' },
    { sheet: 'restrictions.csv', row: 2, column: 'placeId', value: 'river' },
  ]);
});

test('counts a cell with line breaks as one row', async () => {
  const csv = formatCsv('places', [{ tips: 'One\nTwo' }, { id: 'river', lat: 'x' }]);

  expect(await collectIssues(readFiles({ 'places.csv': csv }))).toMatchObject([{ row: 3 }]);
});

test('reads a missing sheet as empty', async () => {
  const { catalog } = await readFiles({});

  expect(catalog.offerings).toEqual([]);
});

test.each([
  'opening_hours.csv',
  'Opening Hours.CSV',
  'Kauai - Opening Hours.csv',
  'openingHours-Table 1.csv',
])('accepts the name %s', async (fileName) => {
  const { catalog } = await readFiles({ [fileName]: formatCsv('openingHours') });

  expect(catalog.openingHours).toHaveLength(1);
});

test.each([
  ['restriction.csv', 'Unknown sheet name'],
  ['restrictions.xlsx', 'Save this one as restrictions.csv'],
  ['places.tsv', 'Duplicate sheet'],
  ['Kauai - places.csv', 'Duplicate sheet'],
])('rejects the file %s', async (fileName, expectedCause) => {
  await expect(readFiles({ [fileName]: HEADER })).rejects.toThrow(expectedCause);
});

test('ignores documents and hidden files beside the sheets', async () => {
  const { catalog } = await readFiles({ 'README.md': '# Notes', '._places.csv': 'metadata' });

  expect(catalog.places).toHaveLength(1);
});

test('ignores an updatedAt column', async () => {
  const { catalog } = await readFiles({ 'places.csv': formatCsv('places', [{ updatedAt: '?' }]) });

  expect(catalog.places[0].updatedAt).toBe(catalog.meta.publishedAt);
});

test('returns the feeds apart from the catalog', async () => {
  const { catalog, feeds } = await readFiles({ 'feeds.csv': 'name,url\nNews,https://example.com' });

  expect(feeds).toEqual([{ name: 'News', url: 'https://example.com' }]);
  expect(catalog).not.toHaveProperty('feeds');
});

test('rejects a directory without sheets', async () => {
  await expect(readSheets(await createTemporaryDirectory())).rejects.toThrow('No sheets found');
});

test('rejects a file over the size limit', async () => {
  const directory = await createTemporaryDirectory({ 'places.csv': '' });
  await truncate(join(directory, 'places.csv'), MAX_FILE_BYTES + 1);

  await expect(readSheets(directory)).rejects.toThrow('the limit is 50 MB');
});

test('rejects a sheet over the row limit', async () => {
  const csv = HEADER + '\nreef,7,any'.repeat(MAX_ROW_COUNT);

  await expect(readFiles({ 'restrictions.csv': csv })).rejects.toThrow('the limit is 100000');
});
