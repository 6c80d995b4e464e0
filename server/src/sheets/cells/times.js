import { CellError } from '../errors.js';

const TIME = /^(?<hour>\d{1,2})(?::(?<minute>[0-5]\d)(?::00)?)?\s*(?:(?<meridiem>[ap])\.?m?\.?)?$/i;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);

// Excel saves 07:30 as 7:30, so a bare hour is read on the 24-hour clock. The exceptions are the
// hours at which the afternoon is at least as likely: a 2:00 departure, a 9:00 closing.
const LAST_AMBIGUOUS_START_HOUR = 5;
const LAST_AMBIGUOUS_CLOSING_HOUR = 9;
const LAST_AMBIGUOUS_HOUR = 11;

export function parseStartTime({ text }) {
  return parseTime(text, LAST_AMBIGUOUS_START_HOUR);
}

export function parseClosingTime({ text }) {
  return parseTime(text, LAST_AMBIGUOUS_CLOSING_HOUR);
}

export function parseTimeList({ text }) {
  const items = text
    .split(/[,;|\n&]|\band\b/)
    .map((item) => item.trim())
    .filter(Boolean);
  // In "6:00, 8:00 PM" the last PM may cover both times.
  const hasMeridiem = items.some((item) => TIME.exec(item)?.groups.meridiem);
  const lastAmbiguousHour = hasMeridiem ? LAST_AMBIGUOUS_HOUR : LAST_AMBIGUOUS_START_HOUR;
  return items.map((item) => parseTime(item, lastAmbiguousHour));
}

/** Finds hours like 17:00 to 10:00, where a closing time without its PM would last all night. */
export function findClosingTimeIssues(openingHours) {
  return openingHours.flatMap(({ opensAt, closesAt }, rowIndex) => {
    const closesNextMorning = closesAt <= opensAt && closesAt >= '10:00' && closesAt < '13:00';
    if (!closesNextMorning) return [];
    const message = `This would close at ${formatTime(closesAt)} the next day. Check AM and PM`;
    return { path: ['openingHours', rowIndex, 'closesAt'], message };
  });
}

function parseTime(text, lastAmbiguousHour) {
  const namedTime = NAMED_TIMES.get(text.toLowerCase());
  if (namedTime) return namedTime;

  const { hour, minute, meridiem } = TIME.exec(text)?.groups ?? {};
  const isValid = meridiem ? hour >= 1 && hour <= 12 : minute && (hour <= 23 || text === '24:00');
  if (!isValid) throw new CellError('Expected a time, such as 7:30 AM or 19:30');
  if (!meridiem && !hour.startsWith('0') && hour <= lastAmbiguousHour) {
    throw new CellError(`${text} may be morning or afternoon. Add AM or PM`);
  }

  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = meridiem ? (hour % 12) + afternoonOffset : hour % 24;
  return `${String(hourOfDay).padStart(2, '0')}:${minute ?? '00'}`;
}

/** Formats `19:30` as `7:30 PM`, which keeps its meaning when a spreadsheet saves it again. */
export function formatTime(time) {
  const [hour, minute] = time.split(':');
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}
