import { createDay, getHawaiiDate, MONTH_NAMES, WEEKDAY_NAMES } from '@kakou/core';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const HOUR_FRACTIONS = { 0: '', 15: '¼', 30: '½', 45: '¾' };

function getMonthName(monthDay) {
  return MONTH_NAMES[Number(monthDay.slice(0, 2)) - 1];
}

/** '06-03' → 'Jun 3' */
function formatMonthDay(monthDay) {
  return `${getMonthName(monthDay).slice(0, 3)} ${Number(monthDay.slice(3))}`;
}

/** '2027-06-03' → 'Jun 3' */
export function formatShortDate(date) {
  return formatMonthDay(date.slice(5));
}

/** '2027-06-03' → 'Jun 3, 2027' */
export function formatDate(date) {
  return `${formatShortDate(date)}, ${date.slice(0, 4)}`;
}

/** Formats an ISO datetime as its date in Hawaii: 'Jun 3, 2027'. */
export function formatHawaiiDate(dateTime) {
  return formatDate(getHawaiiDate(new Date(dateTime)));
}

/** '2027-12-27' → 'Monday, December 27' */
export function formatLongDate(date) {
  const { weekday, monthDay } = createDay(date);
  return `${WEEKDAY_NAMES[weekday]}, ${getMonthName(monthDay)} ${Number(monthDay.slice(3))}`;
}

export function formatShortWeekday(weekday) {
  return WEEKDAY_NAMES[weekday].slice(0, 3);
}

/** Returns 'Jun 1 – 7' or 'Dec 27 – Jan 2'. */
export function formatTripDates({ startDate, endDate }) {
  if (startDate === endDate) return formatShortDate(startDate);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const endText = isSameMonth ? Number(endDate.slice(8)) : formatShortDate(endDate);
  return `${formatShortDate(startDate)} – ${endText}`;
}

/** Returns 'Nov 15 – Mar 31', or null for a row without a season. */
export function formatSeason({ seasonStart, seasonEnd }) {
  if (!seasonStart && !seasonEnd) return null;
  return `${formatMonthDay(seasonStart ?? '01-01')} – ${formatMonthDay(seasonEnd ?? '12-31')}`;
}

/** '14:00' → '2:00 pm' */
export function formatTime(time) {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** '21:00' → '9 pm'; '21:30' → '9:30 pm' */
export function formatShortTime(time) {
  return time === '00:00' ? 'midnight' : formatTime(time).replace(':00', '');
}

/** Returns '45 min', '5½ h' or '1 h 10 min'. */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes in HOUR_FRACTIONS
    ? `${hours}${HOUR_FRACTIONS[minutes]} h`
    : `${hours} h ${minutes} min`;
}

/** Returns 'Daily', 'Mon–Sat' or 'Mon, Wed, Fri'. */
export function formatWeekdays(daysOfWeek) {
  const weekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => daysOfWeek.includes(weekday));
  if (weekdays.length === 0) return 'No regular days';
  if (weekdays.length === 7) return 'Daily';

  const names = weekdays.map(formatShortWeekday);
  const span =
    WEEKDAYS_FROM_MONDAY.indexOf(weekdays.at(-1)) - WEEKDAYS_FROM_MONDAY.indexOf(weekdays[0]);
  const isUnbrokenRun = span === weekdays.length - 1 && weekdays.length > 2;
  return isUnbrokenRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
