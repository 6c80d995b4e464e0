import Decimal from 'decimal.js';
import ExcelJS from 'exceljs';
import { MAX_SIGNIFICANT_DIGITS } from './limits.js';

const LAST_EPOCH_YEAR = 1904;
const MINUTE_MS = 60_000;

// The literal parts of a number format: "lb", \l and [$€-407].
const FORMAT_LITERAL = /"([^"]*)"|\\(.)|\[\$([^\]-]*)[^\]]*\]/g;

/**
 * Converts an ExcelJS cell to `{ type, text, hyperlink?, error? }`. `text` keeps what the number
 * format adds to the meaning: 0.1 shown as 10% is `10%`, and 275 shown as 275 lb is `275 lb`.
 */
export function convertWorkbookCell(cell) {
  if (cell.isMerged && cell.master.col !== cell.col) {
    return { type: 'text', text: '', error: 'The cell is merged across columns. Unmerge it' };
  }

  const { type, value, result, numFmt } = cell.master;
  const isFormula = type === ExcelJS.ValueType.Formula;
  if (isFormula && result === undefined) {
    const error = 'The formula has no saved result. Replace it with its value';
    return { type: 'text', text: `=${value.formula ?? ''}`, error };
  }
  return convertValue(isFormula ? result : value, numFmt ?? '');
}

function convertValue(value, numberFormat) {
  if (value === null || value === undefined) return { type: 'text', text: '' };
  if (value instanceof Date) return convertDate(value, numberFormat);
  if (typeof value === 'number') return { type: 'number', text: formatNumber(value, numberFormat) };
  if (typeof value !== 'object') return { type: 'text', text: String(value).trim() };
  if (value.richText) return convertValue(value.richText.map((run) => run.text).join(''));
  if (value.error) return { type: 'text', text: value.error };
  return { ...convertValue(value.text, numberFormat), hyperlink: value.hyperlink };
}

function formatNumber(value, numberFormat) {
  const number = new Decimal(value).toSignificantDigits(MAX_SIGNIFICANT_DIGITS);
  const [positiveFormat] = numberFormat.replace(/[_*]./g, '').split(';');
  const pattern = positiveFormat.replace(FORMAT_LITERAL, '');

  if (pattern.includes('%')) return `${number.times(100).toFixed()}%`;
  if (/^0+$/.test(positiveFormat) && number.isInteger() && number.isPositive()) {
    return number.toFixed().padStart(positiveFormat.length, '0');
  }

  const literals = [...positiveFormat.matchAll(FORMAT_LITERAL)].map((match) =>
    match.slice(1).join(''),
  );
  const symbols = pattern.match(/\p{Currency_Symbol}/gu) ?? [];
  const unit = [...literals, ...symbols].join('').replace(/[\s()-]/g, '');
  if (unit === '$') return `$${number.toFixed()}`;
  return `${number.toFixed()} ${unit}`.trim();
}

/** ExcelJS returns the cell's wall-clock value as a UTC instant. */
function convertDate(value, numberFormat) {
  if (Number.isNaN(value.getTime())) {
    return { type: 'date', text: '#DATE', error: 'The cell is formatted as a date but holds none' };
  }

  const date = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS);
  const [day, time] = date.toISOString().slice(0, -':00.000Z'.length).split('T');
  const isTimeOfDay = date.getUTCFullYear() <= LAST_EPOCH_YEAR && /h/i.test(numberFormat);
  if (!isTimeOfDay) return { type: 'date', text: time === '00:00' ? day : `${day} ${time}` };

  // A typed "2:00" is stored as 2 AM, so the text says only as much as the cell displays.
  const isExplicit = /hh|AM\/PM/i.test(numberFormat);
  return { type: 'date', text: isExplicit ? time : time.replace(/^0/, '') };
}
