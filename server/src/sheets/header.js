import { MAX_CSV_COLUMN_COUNT } from './limits.js';
import { normalizeName } from './normalizeName.js';

export const HEADER_SEARCH_ROW_COUNT = 20;
const MAX_TITLE_CELL_COUNT = 2;
// A row of these sheets is complete with two cells, so its cell count does not tell it from a title.
const SHORTEST_ROW_COLUMNS = {
  closures: ['placeId', 'from'],
  restrictions: ['placeId', 'mobilityRequired'],
};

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
    ...findRowsAboveHeader(rows.slice(0, headerIndex), {
      columns,
      columnCount: bestScore,
      definition,
    }),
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

function isShortestDataRow(row, columns, definition) {
  const filledNames = getTexts(row).map((text, index) => text && columns[index]?.name);
  return SHORTEST_ROW_COLUMNS[definition.name]?.every((name) => filledNames.includes(name));
}

/** Sorting a sheet together with its header moves data above it, where it would be lost. */
function findRowsAboveHeader(rows, { columns, columnCount, definition }) {
  const maxCellCount = Math.min(MAX_TITLE_CELL_COUNT, Math.max(1, columnCount - 1));
  return rows
    .map((row) => ({ row, texts: getTexts(row).filter(Boolean) }))
    .filter(
      ({ row, texts }) =>
        texts.length > maxCellCount || isShortestDataRow(row, columns, definition),
    )
    .map(({ row, texts }) => ({
      row: row.rowNumber,
      value: texts.join(', '),
      message: 'This row is above the header but looks like data, not a title. Move or delete it',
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
