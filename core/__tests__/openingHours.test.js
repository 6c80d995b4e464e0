import { getOpeningStatus } from '@kakou/core';
import {
  buildCatalogIndex,
  buildClosure,
  buildFoodPlace,
  buildOffering,
  buildOpeningHours,
} from '../../test/builders/index.js';

const FRIDAY = '2030-06-07';
const SATURDAY = '2030-06-08';
const fridayHours = [
  { daysOfWeek: [5], opensAt: '17:00', closesAt: '01:00' },
  { daysOfWeek: [5], opensAt: '11:00', closesAt: '14:00' },
];

function getStatus(date, time, { hours = fridayHours, ...catalog } = {}) {
  const catalogIndex = buildCatalogIndex({
    places: [buildFoodPlace()],
    openingHours: hours.map(buildOpeningHours),
    ...catalog,
  });
  const now = new Date(`${date}T${time}:00-10:00`);
  return getOpeningStatus(catalogIndex, { placeId: 'place-1', now });
}

test.each([
  [FRIDAY, '00:30', false],
  [FRIDAY, '10:59', false],
  [FRIDAY, '11:00', true],
  [FRIDAY, '14:00', false],
  [FRIDAY, '15:00', false],
  [FRIDAY, '23:59', true],
  [SATURDAY, '00:30', true],
  [SATURDAY, '01:00', false],
  [SATURDAY, '18:00', false],
])('with Friday hours 11:00–14:00 and 17:00–01:00, %s %s is open: %s', (date, time, expected) => {
  expect(getStatus(date, time).isOpen).toBe(expected);
});

test('a place without hours is neither open nor closed', () => {
  expect(getStatus(FRIDAY, '12:00', { hours: [] })).toBeNull();
});

test('an open place reports its closing time', () => {
  expect(getStatus(FRIDAY, '18:00')).toEqual({ isOpen: true, closesAt: '01:00' });
});

test('adjoining periods close at the end of the last one', () => {
  const hours = [
    { opensAt: '07:00', closesAt: '11:00' },
    { opensAt: '11:00', closesAt: '15:00' },
  ];

  expect(getStatus(FRIDAY, '08:00', { hours }).closesAt).toBe('15:00');
});

test('a place open around the clock has no closing time', () => {
  const hours = [{ opensAt: '00:00', closesAt: '00:00' }];

  expect(getStatus(FRIDAY, '08:00', { hours })).toEqual({ isOpen: true, closesAt: null });
});

test.each([
  [FRIDAY, '08:00', 0, '11:00'],
  [FRIDAY, '15:00', 0, '17:00'],
  [SATURDAY, '12:00', 6, '11:00'],
])('on %s at %s the next opening is in %i days at %s', (date, time, dayOffset, opensAt) => {
  expect(getStatus(date, time).nextOpening).toEqual({ dayOffset, weekday: 5, time: opensAt });
});

test('a weekly period that has ended opens again in seven days', () => {
  expect(getStatus(FRIDAY, '15:00', { hours: [fridayHours[1]] }).nextOpening.dayOffset).toBe(7);
});

test('a closure cancels a period that opens on its day, also after midnight', () => {
  const closures = [buildClosure({ from: FRIDAY, to: FRIDAY })];

  expect(getStatus(SATURDAY, '00:30', { closures }).isOpen).toBe(false);
});

test('a closure does not end a period that opened the day before', () => {
  const closures = [buildClosure({ from: SATURDAY, to: SATURDAY })];

  expect(getStatus(SATURDAY, '00:30', { closures }).isOpen).toBe(true);
});

test('a closure with no end leaves no next opening', () => {
  const closures = [buildClosure({ to: null })];

  expect(getStatus(FRIDAY, '12:00', { closures })).toEqual({ isOpen: false, nextOpening: null });
});

test('the closure of one offering leaves the place open', () => {
  const catalog = {
    offerings: [buildOffering()],
    closures: [buildClosure({ offeringId: 'offering-1' })],
  };

  expect(getStatus(FRIDAY, '12:00', catalog).isOpen).toBe(true);
});

test('a temporarily closed place is never open', () => {
  const places = [buildFoodPlace({ status: 'temporarilyClosed' })];

  expect(getStatus(FRIDAY, '12:00', { places })).toEqual({ isOpen: false, nextOpening: null });
});
