import { CellError } from '../errors.js';
import { MAX_SIGNIFICANT_DIGITS } from '../limits.js';
import { normalizeName } from '../normalizeName.js';

const INVALID_CHARACTER = /[^\P{Control}\n\t]|[\uFFFD-\uFFFF]/u;
// Excel's legacy CSV encoding saves Poʻipū as Po?ip?. A word with a slash or a dot may be a URL.
const LOST_OKINA = /(?<!\S)[^\s/.]*\?\p{Letter}/u;
// The ʻokina, ū and curly quotation marks of a UTF-8 file that Excel opened as Windows-1252.
const MISDECODED_CHARACTER = /Ê»|Å«|â€/;

export function parseText({ text, type }) {
  if (type === 'date') {
    throw new CellError('The spreadsheet turned this text into a date. Format the column as text');
  }
  if (type === 'number' && text.length > MAX_SIGNIFICANT_DIGITS) {
    throw new CellError(
      'The spreadsheet turned this text into a rounded number. Format the column as text',
    );
  }
  const normalizedText = text.replace(/\r\n?/g, '\n').normalize('NFC');
  assertUndamaged(normalizedText);
  return normalizedText;
}

function assertUndamaged(text) {
  if (MISDECODED_CHARACTER.test(text)) {
    throw new CellError(
      'The file was opened in the wrong encoding, which garbled its ʻokina and kahakō. Start again from an export',
    );
  }
  if (LOST_OKINA.test(text)) {
    throw new CellError(
      'A question mark before a letter may be a lost ʻokina or kahakō. Retype it, and save as "CSV UTF-8"',
    );
  }
  if (INVALID_CHARACTER.test(text)) {
    throw new CellError('The text contains a control character or a damaged character. Retype it');
  }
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

/** Maps `Temporarily closed` to `temporarilyClosed`. The schema validates any other text. */
export function parseChoice(cell, choices) {
  const key = normalizeName(cell.text);
  return choices.find((choice) => normalizeName(choice) === key) ?? parseText(cell);
}
