import { listStopSlots } from '@kakou/core';
import {
  buildCatalogIndex,
  buildClosure,
  buildOffering,
  buildOpeningHours,
  buildTrip,
} from '../../test/builders/index.js';

const SUNDAY = '2030-06-02';

function listSlots(catalog, overrides) {
  const target = { placeId: 'place-1', offeringId: catalog.offerings?.[0].id ?? null };
  return listStopSlots(buildCatalogIndex(catalog), { ...target, trip: buildTrip(), ...overrides });
}

function buildSundayHours(...periods) {
  return periods.map(([opensAt, closesAt]) =>
    buildOpeningHours({ daysOfWeek: [0], opensAt, closesAt }),
  );
}

test('an offering lists the days on which it runs, with its departures in order', () => {
  const offerings = [buildOffering({ daysOfWeek: [0, 3], departureTimes: ['14:00', '07:45'] })];

  expect(listSlots({ offerings })).toEqual([{ date: SUNDAY, times: ['07:45', '14:00'] }]);
});

test('closed and out-of-season days are left out', () => {
  const offerings = [buildOffering({ seasonEnd: '06-02' })];
  const closures = [buildClosure({ offeringId: 'offering-1', to: '2030-06-01' })];

  expect(listSlots({ offerings, closures }).map(({ date }) => date)).toEqual([SUNDAY]);
});

test('a place without hours is available at any time of every day', () => {
  expect(listSlots({}).map(({ times }) => times)).toEqual([null, null, null]);
});

test('a place with hours lists the whole and half hours of its open days', () => {
  const openingHours = buildSundayHours(['17:00', '18:00'], ['11:15', '12:30']);

  expect(listSlots({ openingHours })).toEqual([
    { date: SUNDAY, times: ['11:30', '12:00', '17:00', '17:30'] },
  ]);
});

test('a period past midnight lists its times until midnight', () => {
  expect(listSlots({ openingHours: buildSundayHours(['23:00', '01:00']) })).toEqual([
    { date: SUNDAY, times: ['23:00', '23:30'] },
  ]);
});

test('an offering without departures follows the hours of its place', () => {
  const offerings = [buildOffering({ departureTimes: [] })];
  const openingHours = buildSundayHours(['09:00', '10:00']);

  expect(listSlots({ offerings, openingHours })).toEqual([
    { date: SUNDAY, times: ['09:00', '09:30'] },
  ]);
});

test('departures apply whatever the hours of the place', () => {
  const openingHours = buildSundayHours(['12:00', '13:00']);

  const slots = listSlots({ offerings: [buildOffering()], openingHours });

  expect(slots.map(({ times }) => times)).toEqual([['09:00'], ['09:00'], ['09:00']]);
});

test.each([{ trip: null }, { placeId: 'missing' }, { offeringId: 'missing' }])(
  'there are no slots with %j',
  (overrides) => {
    expect(listSlots({ offerings: [buildOffering()] }, overrides)).toEqual([]);
  },
);
