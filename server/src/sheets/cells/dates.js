import { MONTH_NAMES } from '@kakou/core';
import { isExists } from 'date-fns/isExists';
import { CellError } from '../errors.js';
import { findNameIndex } from './findNameIndex.js';

const MIN_YEAR = 1990;
const MAX_YEAR = 2099;
const LEAP_YEAR = 2000;

const MIDNIGHT_SUFFIX = /[T\s](0?0:00(:00(\.0+)?)?Z?|12:00(:00)?\sAM)$/i;
const WEEKDAY_PREFIX = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*,?\s+/i;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/i;
const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/;
const MONTH_NAME_FIRST = /^(?<month>[a-z]+)\.?[\s-](?<day>\d{1,2}),?[\s-](?<year>\d{4}|\d{2})$/i;
const MONTH_NAME_SECOND = /^(?<day>\d{1,2})[\s-](?<month>[a-z]+)[.,]?[\s-](?<year>\d{4}|\d{2})$/i;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
const SEASON_FORMATS = [
  /^(?<month>\d{2})-(?<day>\d{2})$/,
  /^(?<month>[a-z]+)\.?\s(?<day>\d{1,2})$/i,
  /^(?<day>\d{1,2})\s(?<month>[a-z]+)$/i,
];
// How Excel saves a cell that it converted to a date: 1-Dec, Mar-31.
const CONVERTED_SEASON = /^(\d{1,2}-[a-z]{3}|[a-z]{3}-\d{2})$|\d{4}|\d[-/.]\d+[-/.]\d/i;

export function parseDate({ text }, { dateOrder }) {
  if (/^\d{5}$/.test(text)) {
    throw new CellError("This is a spreadsheet's day number. Format the cell as a date");
  }
  const dateText = text
    .replace(MIDNIGHT_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '');
  const parts =
    matchFirst([YEAR_FIRST, MONTH_NAME_FIRST, MONTH_NAME_SECOND], dateText) ??
    matchYearLast(dateText, dateOrder);
  if (!parts) throw new CellError('Expected a date, such as 2027-06-01 or Jun 1, 2027');

  const year = Number(parts.year.padStart(4, '20'));
  if (year < MIN_YEAR || year > MAX_YEAR) {
    throw new CellError(`Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`);
  }
  return `${year}-${resolveMonthDay(year, parts)}`;
}

function matchYearLast(text, dateOrder) {
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return undefined;

  const isAmbiguous = first <= 12 && second <= 12 && Number(first) !== Number(second);
  // With a two-digit year, 27-06-01 may also start with the year.
  if ((isAmbiguous || year.length === 2) && !dateOrder) {
    throw new CellError(
      'The order of day and month is ambiguous. Write the month as a word, or pass --date-order mdy or dmy',
    );
  }
  const isDayFirst = dateOrder ? dateOrder === 'dmy' : first > 12;
  return isDayFirst ? { year, month: second, day: first } : { year, month: first, day: second };
}

export function parseSeasonBound({ text, type }) {
  // The spreadsheet applied its own locale, so a typed 12-01 may have become January 12.
  if (type === 'date' || CONVERTED_SEASON.test(text)) {
    throw new CellError(
      'The spreadsheet turned this season into a date, which may have swapped day and month. Write it like Dec 1st, or format the column as text',
    );
  }
  const parts = matchFirst(SEASON_FORMATS, text.replace(ORDINAL_SUFFIX, ''));
  if (!parts) throw new CellError('Expected a month and day, such as Dec 1st or 12-01 (MM-DD)');
  return resolveMonthDay(LEAP_YEAR, parts);
}

/** Formats `12-01` as `Dec 1st`, which Excel leaves as text. */
export function formatSeasonBound(monthDay) {
  const [month, day] = monthDay.split('-').map(Number);
  const category = new Intl.PluralRules('en-US', { type: 'ordinal' }).select(day);
  const suffix = { one: 'st', two: 'nd', few: 'rd', other: 'th' }[category];
  return `${MONTH_NAMES[month - 1].slice(0, 3)} ${day}${suffix}`;
}

function matchFirst(patterns, text) {
  return patterns.map((pattern) => pattern.exec(text)).find(Boolean)?.groups;
}

function resolveMonthDay(year, parts) {
  const isNumeric = /^\d/.test(parts.month);
  const month = isNumeric ? Number(parts.month) : findNameIndex(MONTH_NAMES, parts.month) + 1;
  const day = Number(parts.day);
  if (!isExists(year, month - 1, day)) {
    throw new CellError(`There is no day ${parts.day} in month ${parts.month}`);
  }
  return [month, day].map((number) => String(number).padStart(2, '0')).join('-');
}
