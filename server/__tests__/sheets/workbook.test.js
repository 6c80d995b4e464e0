import { join } from 'node:path';
import ExcelJS from 'exceljs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  createTemporaryDirectory,
  removeTemporaryDirectories,
} from '../../../test/support/temporaryDirectory.js';
import { readCatalogSheets } from '../../src/index.js';
import { collectIssues, DEFAULT_CELLS } from '../support/csvSheets.js';

const JUNE_FIRST = new Date('2027-06-01T00:00Z');
const BOOKING_URL = 'https://example.com/tickets';

afterAll(removeTemporaryDirectories);

function createTimeValue(time) {
  return new Date(`1899-12-30T${time}Z`);
}

function addSheet(workbook, sheetName, overrides) {
  const cells = { ...DEFAULT_CELLS[sheetName], ...overrides };
  const worksheet = workbook.addWorksheet(sheetName);
  worksheet.addRows([Object.keys(cells), Object.values(cells)]);
  return worksheet;
}

async function readWorkbook(fillWorkbook, editXml = (xml) => xml) {
  const workbook = new ExcelJS.Workbook();
  addSheet(workbook, 'places');
  fillWorkbook(workbook);
  const files = unzipSync(await workbook.xlsx.writeBuffer());
  for (const name of Object.keys(files)) files[name] = strToU8(editXml(strFromU8(files[name])));
  const directory = await createTemporaryDirectory({ 'catalog.xlsx': zipSync(files) });
  return readCatalogSheets(join(directory, 'catalog.xlsx'));
}

async function readWorkbookCell(columnPath, value, numberFormat) {
  const [sheetName, columnName] = columnPath.split('.');
  const catalog = await readWorkbook((workbook) => {
    const worksheet = addSheet(workbook, sheetName, { [columnName]: value });
    const columnNumber = worksheet.getRow(1).values.indexOf(columnName);
    worksheet.getCell(2, columnNumber).numFmt = numberFormat;
  });
  return catalog[sheetName][0][columnName];
}

test.each([
  ['closures.to', JUNE_FIRST, 'm/d/yyyy', '2027-06-01'],
  ['closures.to', { formula: 'A1+1', result: JUNE_FIRST }, 'd/m/yyyy', '2027-06-01'],
  ['offerings.departureTimes', createTimeValue('07:30'), 'h:mm', ['07:30']],
  ['openingHours.closesAt', createTimeValue('01:00'), 'h:mm AM/PM', '01:00'],
  ['coupons.percentOff', 0.07, '0%', '7'],
  ['coupons.percentOff', 10, '0"%"', '10'],
  ['offerings.taxPercent', { formula: 'A1', result: 0.04712 }, '0.000%', '4.712'],
  ['offerings.adultPrice', 1250, '"$"#,##0.00', '1250.00'],
  ['offerings.adultPrice', 59.5, '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\)', '59.50'],
  ['offerings.adultPrice', { formula: '0.1+0.2', result: 0.1 + 0.2 }, 'General', '0.30'],
  ['offerings.childPrice', { formula: 'A1*0', result: 0 }, 'General', '0.00'],
  ['offerings.childPrice', { formula: 'IF(A1=0,0,"")', result: '' }, '0.00', null],
  ['closures.to', { formula: 'IF(A1=0,B1,"")', result: '' }, 'm/d/yyyy', null],
  ['closures.to', { formula: 'A1&"-01"', result: '2027-06-01' }, 'm/d/yyyy', '2027-06-01'],
  ['restrictions.maxWeightKg', 275, '0" lb"', 124.74],
  ['restrictions.maxWeightKg', 124.738, 'General', 124.74],
  ['restrictions.noPregnancy', true, 'General', true],
  ['coupons.code', 7, '000', '007'],
  ['coupons.code', '=SAVE', '@', '=SAVE'],
  ['coupons.code', { richText: [{ text: 'ALO' }, { text: 'HA' }] }, 'General', 'ALOHA'],
  ['offerings.bookingUrl', { text: 'Book', hyperlink: BOOKING_URL }, 'General', BOOKING_URL],
])('reads %s %j in format %s as %j', async (columnPath, value, numberFormat, expectedValue) => {
  expect(await readWorkbookCell(columnPath, value, numberFormat)).toEqual(expectedValue);
});

test.each([
  ['offerings.seasonStart', JUNE_FIRST, 'd-mmm', 'turned this season into a date'],
  ['coupons.code', JUNE_FIRST, 'd-mmm', 'turned this text into a date'],
  ['coupons.code', 2 ** 60, 'General', 'rounded number'],
  ['coupons.percentOff', 0.1, 'General', 'fraction or a percentage'],
  ['coupons.amountOff', 0.1, '0%', 'US dollars'],
  ['offerings.adultPrice', 100, '#,##0.00\\ [$€-407]', 'US dollars'],
  ['offerings.durationMin', createTimeValue('02:30'), 'h:mm', 'hours or minutes'],
  ['openingHours.closesAt', createTimeValue('09:00'), 'h:mm', 'Add AM or PM'],
  ['restrictions.minAge', { formula: 'A1' }, 'General', 'no saved result'],
  ['restrictions.minAge', { formula: 'A1', result: { error: '#N/A' } }, '0', 'spreadsheet error'],
  ['restrictions.minAge', JUNE_FIRST, 'd-mmm', 'whole years'],
])('rejects %s %j in format %s', async (columnPath, value, numberFormat, expectedCause) => {
  const [sheet, column] = columnPath.split('.');

  expect(await collectIssues(readWorkbookCell(columnPath, value, numberFormat))).toMatchObject([
    { sheet, row: 2, column, message: expect.stringContaining(expectedCause) },
  ]);
});

test.each(['1', 'true'])('reads a date of a workbook with date1904="%s"', async (flag) => {
  const catalog = await readWorkbook(
    (workbook) => {
      workbook.properties.date1904 = true;
      addSheet(workbook, 'closures', { from: JUNE_FIRST });
    },
    (xml) => xml.replace('date1904="1"', `date1904="${flag}"`),
  );

  expect(catalog.closures[0].from).toBe('2027-06-01');
});

test('reads the results of a formula that is filled down', async () => {
  const catalog = await readWorkbook((workbook) => {
    const worksheet = addSheet(workbook, 'restrictions', { minAge: null });
    worksheet.addRows([
      ['reef', 'any'],
      ['reef', 'any'],
    ]);
    worksheet.fillFormula('C2:C4', 'IF(B2="","",7)', ['', 7, '']);
  });

  expect(catalog.restrictions.map((row) => row.minAge)).toEqual([null, 7, null]);
});

test('reads the header below a merged title', async () => {
  const catalog = await readWorkbook((workbook) => {
    const worksheet = addSheet(workbook, 'closures');
    worksheet.insertRow(1, ['Closures this year']);
    worksheet.mergeCells('A1:C1');
  });

  expect(catalog.closures).toHaveLength(1);
});

test('gives each row the value of a cell that is merged down', async () => {
  const catalog = await readWorkbook((workbook) => {
    const worksheet = addSheet(workbook, 'restrictions', { minAge: 7 });
    worksheet.addRow(['reef', 'full']);
    worksheet.mergeCells('C2:C3');
  });

  expect(catalog.restrictions.map((row) => row.minAge)).toEqual([7, 7]);
});

test('rejects a value that is merged across columns', async () => {
  const reading = readWorkbook((workbook) => {
    addSheet(workbook, 'restrictions', { minAge: 7, maxAge: null }).mergeCells('C2:D2');
  });

  await expect(reading).rejects.toThrow('merged across columns');
});

test('rejects an unknown worksheet', async () => {
  const reading = readWorkbook((workbook) => workbook.addWorksheet('Limits').addRow(['placeId']));

  await expect(reading).rejects.toThrow('Limits: Unknown sheet name');
});

test('ignores an empty worksheet', async () => {
  const catalog = await readWorkbook((workbook) => workbook.addWorksheet('Sheet2'));

  expect(catalog.places).toHaveLength(1);
});

test('rejects a file that is not a workbook', async () => {
  const directory = await createTemporaryDirectory({ 'catalog.xlsx': 'id,name' });

  await expect(readCatalogSheets(join(directory, 'catalog.xlsx'))).rejects.toThrow(
    'catalog.xlsx: Cannot read the .xlsx workbook',
  );
});
