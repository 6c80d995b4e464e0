import { basename } from 'node:path';
import ExcelJS from 'exceljs';
import { unzipSync } from 'fflate';
import { convertWorkbookCell } from './convertWorkbookCell.js';
import { SheetError } from './errors.js';
import { formatMegabytes, MAX_EXPANDED_WORKBOOK_BYTES } from './limits.js';
import { normalizeWorkbook } from './normalizeWorkbook.js';
import { readLimitedFile } from './readLimitedFile.js';

// ExcelJS expands a rule that covers a whole column into a million entries.
const IGNORED_NODES = ['dataValidations', 'conditionalFormatting'];

/** Reads each worksheet that has content as `{ label, rows }`, hidden rows and sheets included. */
export async function readWorkbookTables(path) {
  const bytes = await readLimitedFile(path);
  const workbook = new ExcelJS.Workbook();
  try {
    assertExpandedSize(bytes);
    await workbook.xlsx.load(normalizeWorkbook(bytes), { ignoreNodes: IGNORED_NODES });
  } catch (error) {
    const message = `Cannot read the .xlsx workbook: ${error.message}`;
    throw new SheetError([{ sheet: basename(path), message }]);
  }

  return workbook.worksheets
    .map((worksheet) => ({ label: worksheet.name, rows: readRows(worksheet), isDelimited: false }))
    .filter((table) => table.rows.length > 0);
}

function assertExpandedSize(bytes) {
  let byteCount = 0;
  unzipSync(bytes, {
    filter(entry) {
      byteCount += entry.originalSize;
      return false;
    },
  });
  if (byteCount > MAX_EXPANDED_WORKBOOK_BYTES) {
    throw new Error(
      `it expands to ${formatMegabytes(byteCount)}; the limit is ${formatMegabytes(MAX_EXPANDED_WORKBOOK_BYTES)}`,
    );
  }
}

function readRows(worksheet) {
  const rows = [];
  worksheet.eachRow((row, rowNumber) => {
    const cells = [];
    row.eachCell({ includeEmpty: true }, (cell) => cells.push(convertWorkbookCell(cell)));
    if (cells.some((cell) => cell.text !== '')) rows.push({ rowNumber, cells });
  });
  return rows;
}
