import { WEEKDAY_NAMES } from '@kakou/core';
import { CellError } from '../errors.js';
import { findNameIndex } from './findNameIndex.js';

const NAMED_RANGES = new Map([
  ['daily', 'sun-sat'],
  ['everyday', 'sun-sat'],
  ['weekdays', 'mon-fri'],
  ['weekends', 'sat-sun'],
]);
// The s of "Sundays" and "Weds", but not of "FS", and the period of "Mon.".
const DAY_SUFFIX = /((?<=\w{3})s)?\.?$/;
const EXPECTATION = 'Expected days such as Mon-Fri, "Tue, Thu", Daily, or 0 (Sunday) to 6';

export function parseWeekdays({ text }) {
  const ranges = text
    .toLowerCase()
    .replace('every day', 'everyday')
    .replace(/\s+/g, ' ')
    .replace(/ ?[-–—] ?| (to|through|thru) /g, '-')
    .split(/(?: and |[ ,;/&|])+/)
    .filter(Boolean);
  if (ranges.length === 0) throw new CellError(EXPECTATION);
  const days = ranges.flatMap((range) => expandRange(NAMED_RANGES.get(range) ?? range));
  return [...new Set(days)].sort();
}

function expandRange(range) {
  const bounds = range.split('-').map(parseWeekday);
  if (bounds.length > 2) {
    throw new CellError('A hyphen means a range. Separate single days with commas');
  }
  const [first, last = first] = bounds;
  const length = ((last - first + 7) % 7) + 1;
  return Array.from({ length }, (_, offset) => (first + offset) % 7);
}

function parseWeekday(text) {
  if (/^[0-6]$/.test(text)) return Number(text);
  const day = findNameIndex(WEEKDAY_NAMES, text.replace(DAY_SUFFIX, ''));
  if (day === -1) throw new CellError(EXPECTATION);
  return day;
}

export function formatWeekdays(days) {
  if (days.length === WEEKDAY_NAMES.length) return 'Mon-Sun';
  return days.map((day) => WEEKDAY_NAMES[day].slice(0, 3)).join(', ');
}
