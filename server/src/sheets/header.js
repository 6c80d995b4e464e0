import { MAX_CSV_COLUMN_COUNT } from './limits.js';
import { normalizeName } from './normalizeName.js';

export const HEADER_SEARCH_ROW_COUNT = 20;
const MAX_TITLE_CELL_COUNT = 2;

export function countKnownColumns(names, definition) {
  return new Set(
    names
      .slice(0, MAX_CSV_COLUMN_COUNT)
      .map((name) => findColumn(name, definition))
      .filter(Boolean),
  ).size;
}

function findColumn(name, definition) {
  return definition.columnsByKey.get(normalizeName(name));
}

/**
 * Finds the header below any title rows. `columns` has one entry per header cell: the column
 * definition, or undefined. `columns` is null when the rows cannot be read at all.
 */
export function readHeader({ label, rows }, definition) {
  const scores = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => countKnownColumns(getTexts(row), definition));
  const bestScore = Math.max(...scores);
  if (bestScore === 0) {
    const message = `No header row found. Expected the columns ${listColumns(definition)}`;
    return { columns: null, issues: [{ sheet: label, row: rows[0].rowNumber, message }] };
  }

  const headerIndex = scores.indexOf(bestScore);
  const headerRow = rows[headerIndex];
  const names = getTexts(headerRow);
  const columns = names.map((name) => findColumn(name, definition));
  const issues = [
    ...findRowsAboveHeader(rows.slice(0, headerIndex), bestScore),
    ...findNameIssues(names, columns, definition).map((issue) => ({
      row: headerRow.rowNumber,
      ...issue,
    })),
  ];

  return {
    headerRowNumber: headerRow.rowNumber,
    names,
    columns,
    dataRows: rows.slice(headerIndex + 1),
    issues: issues.map((issue) => ({ sheet: label, ...issue })),
  };
}

/** Sorting a sheet together with its header moves data above it, where it would be lost. */
function findRowsAboveHeader(rows, columnCount) {
  const maxCellCount = Math.min(MAX_TITLE_CELL_COUNT, Math.max(1, columnCount - 1));
  return rows
    .map((row) => ({ row: row.rowNumber, texts: getTexts(row).filter(Boolean) }))
    .filter(({ texts }) => texts.length > maxCellCount)
    .map(({ row, texts }) => ({
      row,
      value: texts.join(', '),
      message: 'This row is above the header but has too many cells for a title. Move or delete it',
    }));
}

function findNameIssues(names, columns, definition) {
  return names.flatMap((name, index) => {
    if (name === '') return [];
    if (!columns[index]) {
      return { column: name, message: `Unknown column. Expected ${listColumns(definition)}` };
    }
    if (columns.indexOf(columns[index]) < index) {
      return { column: name, message: `Duplicate column: ${columns[index].name} appears twice` };
    }
    return [];
  });
}

function getTexts(row) {
  return row.cells.map((cell) => cell.text);
}

function listColumns(definition) {
  return definition.columns.map((column) => column.name).join(', ');
}
