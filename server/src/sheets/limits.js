const MEGABYTE = 1024 * 1024;

// The full guide is about 2 MB of sheets, the longest with about 2,000 rows.
export const MAX_FILE_BYTES = 50 * MEGABYTE;
export const MAX_EXPANDED_WORKBOOK_BYTES = 150 * MEGABYTE;
export const MAX_ROW_COUNT = 100_000;
export const MAX_CELL_LENGTH = 10_000;

// Excel's grid. Blank rows and cells count toward these two.
export const MAX_CSV_LINE_COUNT = 1_048_576;
export const MAX_CSV_COLUMN_COUNT = 16_384;

// A spreadsheet rounds a number to this many digits.
export const MAX_SIGNIFICANT_DIGITS = 15;

export function formatMegabytes(byteCount) {
  return `${Math.ceil(byteCount / MEGABYTE)} MB`;
}
