import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import ExcelJS from 'exceljs';
import * as builders from '../../test/builders/index.js';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory.js';
import { readCatalogSheets } from '../src/index.js';
import { exportContent } from '../src/publishing/exportContent.js';
import { createImage, createPhotoSheets } from './support/photos.js';
import { setUpPublishingFixture } from './support/publishingFixture.js';

const fixture = setUpPublishingFixture();

const ROWS_OF_EVERY_SHEET = {
  places: [
    builders.buildPlace({
      description: 'Line one, "quoted";\nline two at Kōkeʻe',
      phone: '+1 808 555 0100',
      hasEntryFee: false,
      verifiedOn: '2030-01-02',
    }),
  ],
  offerings: [
    builders.buildOffering({
      departureTimes: ['00:30', '05:00', '12:00'],
      daysOfWeek: [0, 2],
      seasonStart: '12-01',
      seasonEnd: '03-22',
      taxPercent: '0.5',
    }),
  ],
  restrictions: [builders.buildRestriction({ minAge: 0, minHeightCm: 60.5, maxWeightKg: 226.8 })],
  closures: [builders.buildClosure()],
  coupons: [builders.buildCoupon({ code: '007', amountOff: '1250' })],
  rankings: [builders.buildRanking({ rating: 4.125 })],
  videos: [builders.buildVideo({ videoId: '-abcdefghij' })],
  priceBands: [builders.buildPriceBand({ price: '0' })],
  openingHours: [builders.buildOpeningHours({ closesAt: '01:00' })],
  advisories: [builders.buildAdvisory()],
  tips: [builders.buildTip()],
  feeds: [{ name: 'News', url: 'https://example.com/feed' }],
};

async function exportTo(name, options) {
  const path = join(await createTemporaryDirectory(), name);
  await exportContent(fixture.pool, path, options);
  return path;
}

function publishTipText(text) {
  return fixture.publishRows({ tips: [builders.buildTip({ text })] });
}

describe.each(['sheets', 'catalog.xlsx'])('export to %s', (name) => {
  test('followed by publish changes nothing', async () => {
    const bytes = await createImage().jpeg().toBuffer();
    await fixture.publishPath(await createPhotoSheets(bytes, { rows: ROWS_OF_EVERY_SHEET }));

    const result = await fixture.publishPath(await exportTo(name));

    expect(result).toEqual({ version: 1, diff: [], isPublished: false });
  });

  test.each(['=1+1', "'=1+1", '- a list', '@noa', '="a"', 'a_x1234_b', '007', "'007"])(
    'keeps the text %s',
    async (text) => {
      await publishTipText(text);

      const catalog = await readCatalogSheets(await exportTo(name));

      expect(catalog.tips[0].text).toBe(text);
    },
  );

  test('refuses to overwrite sheets', async () => {
    await fixture.publishRows();
    const path = await exportTo(name);

    await expect(exportContent(fixture.pool, path)).rejects.toThrow('add --force');
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '007'])('escapes the text %s in CSV', async (text) => {
  await publishTipText(text);

  const csv = await readFile(join(await exportTo('sheets'), 'tips.csv'), 'utf8');

  expect(csv).toContain(`,'${text}\n`);
});

test('writes text that looks like a formula as a string cell in a workbook', async () => {
  await publishTipText('=1+1');

  const workbook = await new ExcelJS.Workbook().xlsx.readFile(await exportTo('catalog.xlsx'));

  expect(workbook.getWorksheet('tips').getCell('D2').type).toBe(ExcelJS.ValueType.String);
});

test.each(['kauai.csv', 'kauai.ods'])('refuses to export to %s', async (name) => {
  await fixture.publishRows();

  await expect(exportTo(name)).rejects.toThrow('Expected a directory for CSV sheets or an .xlsx');
});

test('exports an earlier version', async () => {
  await publishTipText('First');
  await publishTipText('Second');

  const catalog = await readCatalogSheets(await exportTo('sheets', { version: 1 }));

  expect(catalog.tips[0].text).toBe('First');
});
