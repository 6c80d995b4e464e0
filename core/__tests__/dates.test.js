import {
  getHawaiiDate,
  getHawaiiTime,
  isPastTrip,
  listDays,
  shiftDate,
  validateTrip,
} from '@kakou/core';
import { buildTrip } from '../../test/builders/index.js';

test.each([
  ['2028-01-01T09:59:59Z', '2027-12-31', '23:59'],
  ['2028-01-01T10:00:00Z', '2028-01-01', '00:00'],
  ['2028-07-01T10:00:00Z', '2028-07-01', '00:00'],
])('%s is %s %s in Hawaii', (instant, date, time) => {
  const now = new Date(instant);

  expect([getHawaiiDate(now), getHawaiiTime(now)]).toEqual([date, time]);
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-01-01', -1, '2027-12-31'],
])('%s shifted by %i days is %s', (date, dayCount, expected) => {
  expect(shiftDate(date, dayCount)).toBe(expected);
});

test('lists both ends of a trip, with Sunday as weekday 0', () => {
  expect(listDays({ startDate: '2030-06-01', endDate: '2030-06-02' })).toEqual([
    { date: '2030-06-01', monthDay: '06-01', weekday: 6 },
    { date: '2030-06-02', monthDay: '06-02', weekday: 0 },
  ]);
});

describe('validateTrip', () => {
  test.each([
    ['one day', '2030-06-01', '2030-06-01'],
    ['60 days', '2027-01-01', '2027-03-01'],
    ['dates in the past', '2001-06-01', '2001-06-05'],
  ])('accepts a trip of %s', (_, startDate, endDate) => {
    expect(validateTrip({ startDate, endDate })).toEqual({});
  });

  test('rejects an end before the start', () => {
    expect(validateTrip(buildTrip({ endDate: '2030-05-31' }))).toEqual({
      endDate: 'The end date can’t be before the start date.',
    });
  });

  test('counts a leap day toward the 60 days', () => {
    expect(validateTrip({ startDate: '2028-01-01', endDate: '2028-03-01' })).toEqual({
      endDate: 'A trip can be at most 60 days. This one is 61.',
    });
  });

  test.each([null, '', '2030-02-30', '06/01/2030'])(
    'asks for the dates when both are %j',
    (date) => {
      expect(validateTrip({ startDate: date, endDate: date })).toEqual({
        startDate: 'Choose the day you arrive.',
        endDate: 'Choose the day you leave.',
      });
    },
  );
});

test.each([
  ['2030-06-03', false],
  ['2030-06-04', true],
])('on %s a trip to June 3 is past: %s', (today, expected) => {
  expect(isPastTrip(buildTrip(), today)).toBe(expected);
});
