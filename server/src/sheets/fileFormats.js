import { extname } from 'node:path';

const DELIMITED_EXTENSIONS = ['.csv', '.tsv'];
const SHEET_EXTENSIONS = [...DELIMITED_EXTENSIONS, '.txt', '.xlsx', '.xls', '.ods', '.numbers'];

function getExtension(path) {
  return extname(path).toLowerCase();
}

export function isWorkbookPath(path) {
  return getExtension(path) === '.xlsx';
}

export function isDelimitedPath(path) {
  return DELIMITED_EXTENSIONS.includes(getExtension(path));
}

/** True for any format that a spreadsheet saves, supported or not. */
export function hasSheetExtension(path) {
  return SHEET_EXTENSIONS.includes(getExtension(path));
}
