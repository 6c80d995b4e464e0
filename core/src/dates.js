import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// Hawaii is UTC−10 all year.
const HAWAII_OFFSET_MS = -10 * 60 * 60 * 1000;

function getHawaiiIsoString(now) {
  return new Date(now.getTime() + HAWAII_OFFSET_MS).toISOString();
}

/** Returns the date in Hawaii at the instant `now`, as YYYY-MM-DD. */
export function getHawaiiDate(now) {
  return getHawaiiIsoString(now).slice(0, 10);
}

/** Returns the time in Hawaii at the instant `now`, as HH:mm. */
export function getHawaiiTime(now) {
  return getHawaiiIsoString(now).slice(11, 16);
}

/** Converts YYYY-MM-DD to a Date at the start of that day in the device's time zone. */
export function toLocalDate(date) {
  return parseISO(date);
}

/** Converts a Date to YYYY-MM-DD, as read in the device's time zone. */
export function toDateString(localDate) {
  return formatISO(localDate, { representation: 'date' });
}

/** Tells whether `value` is an existing date as YYYY-MM-DD. */
export function isValidDate(value) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && !Number.isNaN(toLocalDate(value).getTime());
}

export function shiftDate(date, dayCount) {
  return toDateString(addDays(toLocalDate(date), dayCount));
}

/** Returns the number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

function convertToDay(localDate) {
  const date = toDateString(localDate);
  return { date, monthDay: date.slice(5), weekday: localDate.getDay() };
}

/**
 * Returns `{ date, monthDay, weekday }`. Schedule rules take these records, so that no date
 * arithmetic runs once per offering.
 */
export function createDay(date) {
  return convertToDay(toLocalDate(date));
}

/** Returns one day record (see createDay) per date from `startDate` to `endDate`, inclusive. */
export function listDays({ startDate, endDate }) {
  const firstDate = toLocalDate(startDate);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => convertToDay(addDays(firstDate, index)));
}

/** Converts HH:mm to minutes since midnight. */
export function convertTimeToMinutes(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts minutes since midnight to HH:mm, wrapping at 24 hours. */
export function convertMinutesToTime(minutes) {
  const hour = Math.floor(minutes / 60) % 24;
  return `${String(hour).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;
}
