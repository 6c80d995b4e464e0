import { CellError } from './errors.js';
import { readHeader } from './header.js';
import { MAX_CELL_LENGTH, MAX_ROW_COUNT } from './limits.js';

const SPREADSHEET_ERROR = /^(#(N\/A|(REF|VALUE|NUM|NULL|DIV\/0|SPILL|CALC|ERROR)!|NAME\?)|#{3,})$/;
const SCIENTIFIC_NOTATION = /^-?\d([.,]\d+)?E[+-]\d{2,3}$/;

/**
 * Converts a table's cells to field values. Returns `{ label, header, records, issues }`, where a
 * record is `{ rowNumber, cells, values }`. `header` is null when no row could be read.
 */
export function parseTable(table, definition, options) {
  const { label, rows } = table;
  const emptySheet = { label, header: null, records: [], issues: [] };
  if (rows.length === 0) return emptySheet;
  if (rows.length > MAX_ROW_COUNT) {
    const message = `The sheet has ${rows.length} rows; the limit is ${MAX_ROW_COUNT}`;
    return { ...emptySheet, issues: [{ sheet: label, message }] };
  }

  const header = readHeader(table, definition);
  if (!header.columns) return { ...emptySheet, issues: header.issues };

  const issues = header.issues;
  const blankValues = Object.fromEntries(
    definition.columns.map((column) => [column.name, column.blankValue]),
  );
  const records = header.dataRows.map((row) => {
    const { values, cellIssues } = parseRow(row, header, options);
    const shapeIssue = table.isDelimited ? findShapeIssue(row, header) : null;
    for (const issue of shapeIssue ? [shapeIssue] : cellIssues) {
      issues.push({ sheet: label, row: row.rowNumber, ...issue });
    }
    return { ...row, values: { ...blankValues, ...values } };
  });
  return { label, header, records, issues };
}

/** A separator too many or too few moves every later value into the wrong column. */
function findShapeIssue({ cells }, { names }) {
  if (cells.length === names.length) return null;
  const fix =
    cells.length > names.length
      ? 'Put quotation marks around a value that contains the separator'
      : 'Add the missing separators';
  return {
    value: cells.map((cell) => cell.text).join(','),
    message: `The row's cell count is ${cells.length}, but the header's is ${names.length}. ${fix}`,
  };
}

function parseRow({ cells }, { names, columns }, options) {
  const values = {};
  const cellIssues = [];
  cells.forEach((cell, index) => {
    const column = columns[index];
    const isBlank = cell.text === '' && !cell.error;
    // The header already reports a column with an unknown name.
    if (isBlank || column?.isGenerated || (!column && names[index])) return;
    try {
      assertReadable(cell, column);
      values[column.name] = column.parse(cell, options);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const columnLabel = names[index] || String(index + 1);
      cellIssues.push({ column: columnLabel, value: cell.text, message: error.message });
    }
  });
  return { values, cellIssues };
}

function assertReadable(cell, column) {
  if (cell.error) throw new CellError(cell.error);
  if (!column) throw new CellError('The value is in a column that has no header');
  if (SPREADSHEET_ERROR.test(cell.text)) {
    throw new CellError('The cell holds a spreadsheet error. Fix its formula or retype it');
  }
  if (SCIENTIFIC_NOTATION.test(cell.text)) {
    throw new CellError('Scientific notation may have lost digits. Write the value out in full');
  }
  if (cell.text.length > MAX_CELL_LENGTH) {
    throw new CellError(
      `The cell has ${cell.text.length} characters; the limit is ${MAX_CELL_LENGTH}`,
    );
  }
}
