import { CellError } from '../errors.js';
import { normalizeName } from '../normalizeName.js';

const CONTROL_CHARACTER = /[^\P{Control}\n\t]/u;
const SPREADSHEET_PRECISION = 15;

export function parseText({ text, type }) {
  if (type === 'date') {
    throw new CellError('The spreadsheet turned this text into a date. Format the column as text');
  }
  if (type === 'number' && text.length > SPREADSHEET_PRECISION) {
    throw new CellError(
      'The spreadsheet turned this text into a rounded number. Format the column as text',
    );
  }
  const normalizedText = text.replace(/\r\n?/g, '\n').normalize('NFC');
  if (CONTROL_CHARACTER.test(normalizedText) || normalizedText.includes('\uFFFD')) {
    throw new CellError('The text contains a control character or a damaged character. Retype it');
  }
  return normalizedText;
}

/** A workbook cell may show "Book here" and carry the address as its link. */
export function parseUrl(cell) {
  return cell.hyperlink && !/^https?:/i.test(cell.text) ? cell.hyperlink : parseText(cell);
}

export function parseBoolean({ text }) {
  if (/^(yes|y|true|1|x)$/i.test(text)) return true;
  if (/^(no|n|false|0)$/i.test(text)) return false;
  throw new CellError('Expected yes or no');
}

/** Maps `Temporarily closed` to `temporarilyClosed`. The schema judges any other text. */
export function parseChoice(cell, choices) {
  const key = normalizeName(cell.text);
  return choices.find((choice) => normalizeName(choice) === key) ?? parseText(cell);
}
