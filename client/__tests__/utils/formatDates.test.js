import { execFileSync } from 'node:child_process';
import path from 'node:path';
import {
  formatDate,
  formatDuration,
  formatHawaiiDate,
  formatLongDate,
  formatSeason,
  formatShortTime,
  formatTime,
  formatTripDates,
  formatWeekdays,
} from '../../src/utils/formatDates';

describe('across time zones', () => {
  /** Jest cannot change its own time zone, so `expression` is evaluated in a child process. */
  function evaluateInTimeZone(timeZone, expression) {
    const script = `
      import { toDateString } from '@kakou/core';
      import { formatHawaiiDate, formatLongDate } from './src/utils/formatDates.js';
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      if (timeZone !== process.env.TZ) throw new Error('TZ was ignored: ' + timeZone);
      process.stdout.write(${expression});`;
    return execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }

  test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
    'a trip start picked late in the evening in New York is the same day in %s',
    (timeZone) => {
      const date = evaluateInTimeZone(
        'America/New_York',
        'toDateString(new Date(2027, 11, 27, 23))',
      );

      expect(evaluateInTimeZone(timeZone, `formatLongDate('${date}')`)).toBe('Monday, December 27');
    },
  );

  test('a datetime reads as its date in Hawaii on a phone in Auckland', () => {
    const expression = "formatHawaiiDate('2027-12-27T20:00:00Z')";

    expect(evaluateInTimeZone('Pacific/Auckland', expression)).toBe('Dec 27, 2027');
  });
});

test('formatDate drops the leading zero of the day', () => {
  expect(formatDate('2030-01-02')).toBe('Jan 2, 2030');
});

test('formatLongDate handles a leap day', () => {
  expect(formatLongDate('2028-02-29')).toBe('Tuesday, February 29');
});

test.each([
  ['2028-01-01T09:59:59Z', 'Dec 31, 2027'],
  ['2028-01-01T10:00:00Z', 'Jan 1, 2028'],
])('formatHawaiiDate formats %s as %s', (dateTime, expected) => {
  expect(formatHawaiiDate(dateTime)).toBe(expected);
});

test.each([
  ['2030-06-01', '2030-06-01', 'Jun 1'],
  ['2030-06-01', '2030-06-07', 'Jun 1 – 7'],
  ['2030-06-28', '2030-07-04', 'Jun 28 – Jul 4'],
  ['2027-12-27', '2028-01-02', 'Dec 27 – Jan 2'],
])('formatTripDates formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatTripDates({ startDate, endDate })).toBe(expected);
});

test.each([
  ['11-15', '03-31', 'Nov 15 – Mar 31'],
  ['05-01', null, 'May 1 – Dec 31'],
  [undefined, '09-30', 'Jan 1 – Sep 30'],
  [null, null, null],
])('formatSeason formats %s to %s as %s', (seasonStart, seasonEnd, expected) => {
  expect(formatSeason({ seasonStart, seasonEnd })).toBe(expected);
});

test.each([
  ['00:05', '12:05 am'],
  ['11:59', '11:59 am'],
  ['12:00', '12:00 pm'],
  ['23:30', '11:30 pm'],
])('formatTime formats %s as %s', (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});

test.each([
  ['00:00', 'midnight'],
  ['10:00', '10 am'],
  ['21:30', '9:30 pm'],
])('formatShortTime formats %s as %s', (time, expected) => {
  expect(formatShortTime(time)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [60, '1 h'],
  [70, '1 h 10 min'],
  [75, '1¼ h'],
  [330, '5½ h'],
])('formatDuration formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Daily'],
  [[1, 2, 3, 4, 5, 6], 'Mon–Sat'],
  [[0, 5, 6], 'Fri–Sun'],
  [[0, 6], 'Sat, Sun'],
  [[5, 1, 3], 'Mon, Wed, Fri'],
  [[2, 2], 'Tue'],
  [[], 'No regular days'],
])('formatWeekdays formats %j as %s', (daysOfWeek, expected) => {
  expect(formatWeekdays(daysOfWeek)).toBe(expected);
});
