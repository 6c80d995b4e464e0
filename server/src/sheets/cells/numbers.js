import Decimal from 'decimal.js';
import { CellError } from '../errors.js';

const PLAIN_NUMBER = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const THOUSANDS_FORMATS = [
  { pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/, separator: /,/g },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+,\d+$/, separator: /\./g },
  { pattern: /^[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d+)?$/, separator: /[\s'’]/g },
];
const DOT_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;

/** Reads a number that never reaches 1,000, where a comma can only be a decimal separator. */
function parseSmallDecimal(text) {
  const { sign, digits } = splitSign(text);
  if (!PLAIN_NUMBER.test(digits)) throw new CellError('Expected a plain number');
  return new Decimal(sign + digits.replace(',', '.'));
}

/** Reads a number with at most two decimals, where `1,250` can only be a thousand and more. */
export function parseGroupedDecimal(text, cellType) {
  const { sign, digits } = splitSign(text);
  if (cellType !== 'number' && DOT_BEFORE_THREE_DIGITS.test(digits)) {
    throw new CellError(
      `The point may separate thousands or decimals. Write ${digits.replace('.', '')} or ${new Decimal(digits).toFixed(2)}`,
    );
  }
  const format = THOUSANDS_FORMATS.find(({ pattern }) => pattern.test(digits));
  return parseSmallDecimal(sign + (format ? digits.replace(format.separator, '') : digits));
}

function splitSign(text) {
  const [, sign, digits] = /^([-−–+]?)(.*)$/s.exec(text.trim());
  return { sign: sign === '' || sign === '+' ? '' : '-', digits };
}

export function parseNumber({ text }) {
  return parseSmallDecimal(text).toNumber();
}

export function parseCount({ text, type }) {
  return parseGroupedDecimal(text, type).toNumber();
}

export function parseMoney({ text, type }) {
  if (/^free$/i.test(text)) return '0.00';
  const digits = text.replace(/^(US\$|USD|\$)|(USD|\$)$/i, '');
  if (/[\p{Letter}\p{Currency_Symbol}%]/u.test(digits)) {
    throw new CellError('Expected one amount in US dollars, such as $129.50');
  }
  const amount = parseGroupedDecimal(digits, type);
  if (amount.decimalPlaces() > 2) throw new CellError('An amount has at most two decimals');
  return amount.toFixed(2);
}

export function parsePercent({ text }) {
  const percent = parseSmallDecimal(text.replace(/%$/, ''));
  if (!text.endsWith('%') && percent.gt(0) && percent.lte(1)) {
    throw new CellError(
      `This may be a fraction or a percentage. Write ${percent.times(100)}% or ${percent}%`,
    );
  }
  return percent.toFixed();
}

export function parsePriceLevel(cell) {
  return /^\$+$/.test(cell.text) ? cell.text.length : parseNumber(cell);
}

export function parseLatitude({ text }) {
  return parseSmallDecimal(text.replace(/°?\s*N?$/i, '')).toNumber();
}

export function parseLongitude({ text }) {
  // An accounting format shows a negative number in parentheses.
  const signedText = text.replace(/^\((.*)\)$/, '-$1');
  const degrees = parseSmallDecimal(signedText.replace(/°?\s*W?$/i, '')).toNumber();
  if (degrees <= 0) return degrees;
  if (/W$/i.test(text)) return -degrees;
  throw new CellError(`The longitude lacks its minus sign: Kauaʻi lies west. Write -${degrees}`);
}
