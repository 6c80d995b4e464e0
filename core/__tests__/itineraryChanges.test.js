import {
  buildClosure,
  buildFoodPlace,
  buildMember,
  buildOffering,
  buildOpeningHours,
  buildPlace,
  buildRestriction,
  buildTrip,
} from '../../test/builders/index.js';
import { buildPlaceStop, buildStop, evaluateOneStop, evaluatePlan } from './support/itinerary.js';

function listChanges(plan) {
  return evaluateOneStop(plan).changes;
}

test('a stop that still holds has no changes', () => {
  expect(listChanges()).toEqual([]);
});

test('a past stop keeps the cost at which it was planned', () => {
  const stops = [buildStop({ plannedTotal: '90.00' })];

  expect(evaluatePlan({ stops, today: '2030-07-01' }).total).toBe('90.00');
});

test('a stop with several changes counts once', () => {
  const stops = [buildStop(), buildStop({ date: '2030-07-01', time: '10:00' })];

  expect(evaluatePlan({ stops }).changedStopCount).toBe(1);
});

describe('when the catalog changes', () => {
  test.each([
    ['leaves the catalog', { places: [], offerings: [] }],
    ['closes for good', { places: [buildPlace({ status: 'permanentlyClosed' })] }],
  ])('a stop whose place %s stays, at an unknown cost', (_, catalog) => {
    expect(evaluateOneStop({ catalog })).toMatchObject({
      stop: { placeName: 'Reef Cruise' },
      place: null,
      offering: null,
      cost: null,
      changes: [{ type: 'placeRemoved' }],
    });
  });

  test('a removed offering does not read as free', () => {
    const catalog = { places: [buildPlace({ category: 'hikes' })], offerings: [] };

    expect(evaluateOneStop({ catalog })).toMatchObject({
      cost: null,
      changes: [{ type: 'offeringRemoved' }],
    });
  });

  test('an offering that moved to another place counts as removed', () => {
    const places = [buildPlace(), buildPlace({ id: 'place-2' })];
    const offerings = [buildOffering({ placeId: 'place-2' })];

    expect(listChanges({ catalog: { places, offerings } })).toEqual([{ type: 'offeringRemoved' }]);
  });

  test('a stop without an offering needs an operator once its place has one', () => {
    expect(evaluateOneStop({ stop: buildPlaceStop({ plannedTotal: '0.00' }) })).toMatchObject({
      cost: null,
      changes: [{ type: 'operatorNeeded' }],
    });
  });

  test('a closure is reported with its reason', () => {
    expect(listChanges({ catalog: { closures: [buildClosure()] } })).toMatchObject([
      { type: 'closure', closure: { reason: 'Dock repairs' } },
    ]);
  });

  test.each([
    [{ daysOfWeek: [1] }, { type: 'weekday', weekday: 0 }],
    [{ seasonStart: '06-03' }, { type: 'season' }],
    [{ departureTimes: ['09:30'] }, { type: 'timeRemoved' }],
    [{ adultPrice: '110' }, { type: 'priceChanged', previousTotal: '100.00' }],
  ])('an offering with %j reports %j', (fields, expectedChange) => {
    expect(listChanges({ catalog: { offerings: [buildOffering(fields)] } })).toEqual([
      expectedChange,
    ]);
  });

  test.each([
    ['2030-06-02', 1],
    ['2030-06-03', 0],
  ])('on %s a new price for June 2 gives %i changes', (today, expectedCount) => {
    expect(listChanges({ stop: buildStop({ plannedTotal: '80.00' }), today })).toHaveLength(
      expectedCount,
    );
  });

  test('a free place that starts to charge reports a new price', () => {
    const catalog = {
      places: [buildPlace({ category: 'hikes', hasEntryFee: true })],
      offerings: [],
    };

    expect(listChanges({ stop: buildPlaceStop({ plannedTotal: '0.00' }), catalog })).toEqual([
      { type: 'priceChanged', previousTotal: '0.00' },
    ]);
  });

  test.each([
    ['2030-06-01', '18:00', []],
    ['2030-06-01', null, []],
    ['2030-06-02', '00:30', []],
    ['2030-06-01', '12:00', [{ type: 'timeRemoved' }]],
    ['2030-06-02', '18:00', [{ type: 'weekday', weekday: 0 }]],
    ['2030-06-02', null, [{ type: 'weekday', weekday: 0 }]],
  ])('with Saturday hours 17:00–01:00, a meal on %s at %s reports %j', (date, time, expected) => {
    const catalog = {
      places: [buildFoodPlace()],
      offerings: [],
      openingHours: [buildOpeningHours({ daysOfWeek: [6], opensAt: '17:00', closesAt: '01:00' })],
    };

    expect(listChanges({ stop: buildPlaceStop({ date, time }), catalog })).toEqual(expected);
  });
});

describe('when the dates change', () => {
  test('a stop on another date is outside the trip', () => {
    expect(listChanges({ trip: buildTrip({ endDate: '2030-06-01' }) })).toEqual([
      { type: 'outsideTrip' },
    ]);
  });

  test('no stop is outside a cleared trip', () => {
    expect(listChanges({ trip: null })).toEqual([]);
  });
});

describe('when the group changes', () => {
  test('deleted participants are counted', () => {
    const stop = buildStop({ memberIds: ['member-1', 'a', 'b'], plannedTotal: '300.00' });

    expect(listChanges({ stop })).toEqual([
      { type: 'memberRemoved', count: 2 },
      { type: 'priceChanged', previousTotal: '300.00' },
    ]);
  });

  test('a stop that loses everyone has no participants', () => {
    expect(listChanges({ members: [] })).toEqual([
      { type: 'memberRemoved', count: 1 },
      { type: 'noParticipants' },
    ]);
  });

  test('a stop with only minors has a warning, and no change', () => {
    expect(evaluateOneStop({ members: [buildMember({ ageYears: 17 })] })).toMatchObject({
      changes: [],
      warnings: [{ type: 'noAdult' }],
    });
  });

  test('a participant who fails a rule is named', () => {
    const member = buildMember({ pregnant: true });
    const catalog = { restrictions: [buildRestriction({ noPregnancy: true })] };

    expect(listChanges({ members: [member], catalog })).toEqual([
      { type: 'ineligible', failures: [{ member, rule: 'pregnancy', limit: true }] },
    ]);
  });

  test('a member who stays behind fails no rule', () => {
    const members = [buildMember(), buildMember({ id: 'child', ageYears: 5 })];

    expect(
      listChanges({ members, catalog: { restrictions: [buildRestriction({ minAge: 7 })] } }),
    ).toEqual([]);
  });
});
