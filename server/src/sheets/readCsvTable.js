import { basename } from 'node:path';
import Papa from 'papaparse';
import { unescapeCsvText } from './csvEscape.js';
import { SheetError } from './errors.js';
import { countKnownColumns, HEADER_SEARCH_ROW_COUNT } from './header.js';
import { MAX_CSV_COLUMN_COUNT, MAX_CSV_LINE_COUNT } from './limits.js';
import { readLimitedFile } from './readLimitedFile.js';

const DELIMITERS = [',', ';', '\t', '|'];

/** Reads a CSV file as `{ label, rows }`. A row is `{ rowNumber, cells }`; blank rows are left out. */
export async function readCsvTable(path, definition) {
  const label = basename(path);
  const text = decodeUtf8(await readLimitedFile(path), label).replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(text, definition);
  const { data, errors } = Papa.parse(text, {
    delimiter,
    newline: '\n',
    // One line over the limit, and the empty one after a final line break.
    preview: MAX_CSV_LINE_COUNT + 2,
  });
  const issue = findFileIssue(text, data, errors);
  if (issue) throw new SheetError([{ sheet: label, ...issue }]);

  const rows = [];
  data.forEach((values, index) => {
    if (values.every((value) => value.trim() === '')) return;
    rows.push({ rowNumber: index + 1, cells: values.map(createCell) });
  });
  return { label, rows, isDelimited: true };
}

function findFileIssue(text, data, errors) {
  if (text.trim() === '') {
    return {
      message: 'The file is empty, as after a failed save. Add the header row or delete it',
    };
  }
  if (errors.length > 0) {
    const message = `${errors[0].message}. Inside a quoted cell, write a quotation mark twice`;
    return { row: errors[0].row + 1, message };
  }
  if (data.length > MAX_CSV_LINE_COUNT + 1) {
    return { message: `The file has more than ${MAX_CSV_LINE_COUNT} lines` };
  }
  const wideRowIndex = data.findIndex((values) => values.length > MAX_CSV_COLUMN_COUNT);
  if (wideRowIndex === -1) return null;
  return { row: wideRowIndex + 1, message: `The row has more than ${MAX_CSV_COLUMN_COUNT} cells` };
}

function decodeUtf8(bytes, label) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const message = 'The file is not UTF-8 text. Save it as "CSV UTF-8"';
    throw new SheetError([{ sheet: label, message }]);
  }
}

/** Returns the delimiter that yields the most known column names. Title rows skew frequency counts. */
function selectDelimiter(text, definition) {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      skipEmptyLines: true,
    });
    return Math.max(0, ...data.map((values) => countKnownColumns(values, definition)));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function createCell(value) {
  // ="0123" is how exports keep Excel from converting a value.
  const text = value.trim().replace(/^="([^"]*)"$/, '$1');
  return { type: 'text', text: unescapeCsvText(text).trim() };
}
