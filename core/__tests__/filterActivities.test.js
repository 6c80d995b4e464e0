import { filterActivities } from '@kakou/core';
import {
  buildCatalogIndex,
  buildClosure,
  buildFoodPlace,
  buildMember,
  buildOffering,
  buildPlace,
  buildRestriction,
  buildTrip,
} from '../../test/builders/index.js';

const child = buildMember({ id: 'child', ageYears: 5 });

function runFilter({ members = [], trip = null, ...catalog }) {
  return filterActivities(buildCatalogIndex(catalog), { members, trip });
}

function isKept(input) {
  return runFilter(input).places.length === 1;
}

describe('the group filter', () => {
  test('excludes an activity when one member is below minAge', () => {
    const restrictions = [buildRestriction({ minAge: 7 })];

    expect(isKept({ restrictions, members: [buildMember(), child] })).toBe(false);
  });

  test('keeps a restricted activity when there are no members', () => {
    expect(isKept({ restrictions: [buildRestriction({ minAge: 7 })] })).toBe(true);
  });

  test('needs one offering that takes everyone', () => {
    const offerings = [buildOffering({ id: 'adults' }), buildOffering({ id: 'children' })];
    const restrictions = [
      buildRestriction({ offeringId: 'adults', minAge: 18 }),
      buildRestriction({ offeringId: 'children', maxAge: 12 }),
    ];

    expect(isKept({ offerings, restrictions, members: [buildMember(), child] })).toBe(false);
  });

  test('never returns a food place', () => {
    expect(isKept({ places: [buildFoodPlace()] })).toBe(false);
  });

  test('hides a permanently closed place', () => {
    expect(isKept({ places: [buildPlace({ status: 'permanentlyClosed' })] })).toBe(false);
  });

  test('keeps a temporarily closed place that has no closure', () => {
    const places = [buildPlace({ status: 'temporarilyClosed' })];

    expect(isKept({ places, trip: buildTrip() })).toBe(true);
  });
});

describe('the trip filter', () => {
  test.each([
    ['2030-06-01', '2030-06-03', true],
    ['2030-06-02', '2030-06-02', true],
    ['2030-06-03', '2030-06-04', false],
  ])('a Sunday tour during %s to %s is kept: %s', (startDate, endDate, expected) => {
    const offerings = [buildOffering({ daysOfWeek: [0] })];

    expect(isKept({ offerings, trip: { startDate, endDate } })).toBe(expected);
  });

  test.each([
    ['11-15', '03-31', '2027-12-27', '2028-01-02', true],
    ['11-15', '03-31', '2028-03-31', '2028-04-05', true],
    ['11-15', '03-31', '2028-04-01', '2028-04-05', false],
    ['11-15', '03-31', '2027-11-10', '2027-11-15', true],
    ['11-15', '03-31', '2027-11-10', '2027-11-14', false],
    ['05-01', '09-30', '2027-12-27', '2028-01-02', false],
    ['05-01', null, '2027-12-31', '2027-12-31', true],
    ['05-01', null, '2028-01-01', '2028-01-01', false],
    [null, '09-30', '2028-01-01', '2028-01-01', true],
    [null, '09-30', '2027-10-01', '2027-12-31', false],
    ['02-29', '02-29', '2028-02-27', '2028-03-02', true],
    ['02-29', '02-29', '2027-02-27', '2027-03-02', false],
    ['12-01', '02-29', '2027-02-28', '2027-02-28', true],
  ])(
    'the season %s to %s during %s to %s is kept: %s',
    (seasonStart, seasonEnd, startDate, endDate, expected) => {
      const offerings = [buildOffering({ seasonStart, seasonEnd })];

      expect(isKept({ offerings, trip: { startDate, endDate } })).toBe(expected);
    },
  );

  test.each([
    ['2030-06-01', '2030-06-03', false],
    ['2030-06-02', '2030-06-03', true],
    ['2030-06-01', '2030-06-02', true],
    ['2029-01-01', null, false],
    ['2030-06-04', null, true],
  ])('a place closed from %s to %s is kept for June 1 to 3: %s', (from, to, expected) => {
    expect(isKept({ closures: [buildClosure({ from, to })], trip: buildTrip() })).toBe(expected);
  });

  test('excludes a tour that is closed on its only weekday', () => {
    const offerings = [buildOffering({ daysOfWeek: [0] })];
    const closures = [buildClosure({ from: '2030-06-02', to: '2030-06-02' })];

    expect(isKept({ offerings, closures, trip: buildTrip() })).toBe(false);
  });

  test('keeps a place when only one of its operators is closed', () => {
    const offerings = [buildOffering(), buildOffering({ id: 'offering-2' })];
    const closures = [buildClosure({ offeringId: 'offering-1' })];

    expect(isKept({ offerings, closures, trip: buildTrip() })).toBe(true);
  });

  test('keeps a beach without offerings', () => {
    expect(isKept({ places: [buildPlace({ category: 'beaches' })], trip: buildTrip() })).toBe(true);
  });

  test('ignores closures without a trip', () => {
    expect(isKept({ closures: [buildClosure({ from: '2000-01-01', to: null })] })).toBe(true);
  });
});

describe('both filters', () => {
  const splitInput = {
    offerings: [buildOffering({ id: 'x', seasonStart: '12-01' }), buildOffering({ id: 'y' })],
    restrictions: [buildRestriction({ offeringId: 'y', minAge: 7 })],
    members: [child],
    trip: buildTrip(),
  };

  test('exclude an activity when one offering fits and only another runs', () => {
    expect(isKept(splitInput)).toBe(false);
  });

  test('count an excluded activity under each rule that affects it', () => {
    expect(runFilter(splitInput).failureCounts).toEqual({ minAge: 1, tripDates: 1 });
  });

  test('count a rule once per activity, however many members fail it', () => {
    const { failureCounts } = runFilter({
      places: [buildPlace(), buildPlace({ id: 'place-2' })],
      restrictions: ['place-1', 'place-2'].map((placeId) =>
        buildRestriction({ placeId, minAge: 50 }),
      ),
      members: [buildMember(), child],
    });

    expect(failureCounts).toEqual({ minAge: 2 });
  });

  test('count nothing for an activity that is kept', () => {
    expect(runFilter({ ...splitInput, trip: null }).failureCounts).toEqual({});
  });

  test('report only the offerings that matched', () => {
    const { optionsByPlaceId } = runFilter({ ...splitInput, trip: null });

    expect(optionsByPlaceId.get('place-1').map(({ offering }) => offering.id)).toEqual(['x']);
  });
});
