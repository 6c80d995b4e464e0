import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Papa from 'papaparse';
import { escapeCsvText } from './csvEscape.js';
import { isWorkbookPath } from './fileFormats.js';
import { SHEET_DEFINITIONS } from './sheetDefinitions.js';

// Without it Excel opens a CSV file in a legacy encoding, and the ʻokina is lost.
const BYTE_ORDER_MARK = '\uFEFF';
const TEXT_FORMAT = '@';
const COLUMN_WIDTH = 22;

/** Writes `rowsBySheet` (rows by sheet name) as a workbook or a directory that readSheets reads. */
export async function writeSheets(path, rowsBySheet) {
  await mkdir(isWorkbookPath(path) ? dirname(path) : path, { recursive: true });
  await (isWorkbookPath(path) ? writeWorkbook : writeCsvFiles)(path, rowsBySheet);
}

function formatRows(rows, columns, formatCell) {
  return (rows ?? []).map((row) =>
    columns.map((column) => {
      const value = row[column.name] ?? null;
      return value === null ? null : formatCell(column.format(value), column);
    }),
  );
}

async function writeCsvFiles(directory, rowsBySheet) {
  for (const { name, columns } of SHEET_DEFINITIONS) {
    const rows = formatRows(rowsBySheet[name], columns, (text, column) =>
      column.numberFormat ? text : escapeCsvText(text),
    );
    const csv = Papa.unparse([columns.map((column) => column.name), ...rows], { newline: '\n' });
    await writeFile(join(directory, `${name}.csv`), `${BYTE_ORDER_MARK}${csv}\n`);
  }
}

/** Text columns have the text format, so that Excel converts nothing typed or edited in them. */
async function writeWorkbook(path, rowsBySheet) {
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.Workbook();
  for (const { name, columns } of SHEET_DEFINITIONS) {
    const worksheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
    worksheet.columns = columns.map((column) => ({
      header: column.name,
      width: COLUMN_WIDTH,
      style: { numFmt: column.numberFormat ?? TEXT_FORMAT },
    }));
    worksheet.addRows(
      formatRows(rowsBySheet[name], columns, (text, column) =>
        column.numberFormat ? Number(text) : escapeWorkbookText(text),
      ),
    );
    worksheet.getRow(1).font = { bold: true };
  }
  await workbook.xlsx.writeFile(path);
}

/** In .xlsx, `_x0041_` stands for a character code. ExcelJS decodes it but does not escape it. */
function escapeWorkbookText(text) {
  return text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
}
