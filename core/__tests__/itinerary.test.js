import {
  buildAdvisory,
  buildCoupon,
  buildFoodPlace,
  buildMember,
  buildOffering,
  buildPlace,
} from '../../test/builders/index.js';
import {
  buildPlaceStop,
  buildStop,
  evaluateOneStop,
  evaluatePlan,
  listPlanStops,
} from './support/itinerary.js';

describe('days', () => {
  test('are every trip day plus each other date with a stop, in order', () => {
    const stops = [buildStop({ date: '2030-07-04' }), buildStop({ date: '2030-05-20' })];

    expect(evaluatePlan({ stops }).days.map(({ date, isInTrip }) => [date, isInTrip])).toEqual([
      ['2030-05-20', false],
      ['2030-06-01', true],
      ['2030-06-02', true],
      ['2030-06-03', true],
      ['2030-07-04', false],
    ]);
  });

  test('are the dates with stops when there is no trip', () => {
    expect(evaluatePlan({ trip: null }).days).toMatchObject([
      { date: '2030-06-02', isInTrip: false },
    ]);
  });

  test('are empty without a trip or a stop', () => {
    expect(evaluatePlan({ trip: null, stops: [] })).toEqual({
      days: [],
      total: '0.00',
      unknownCostCount: 0,
      changedStopCount: 0,
    });
  });

  test('hold their stops in time order, untimed ones last', () => {
    const stops = [null, '23:59', '00:00'].map((time) => buildStop({ time }));

    expect(listPlanStops({ stops }).map(({ stop }) => stop.time)).toEqual(['00:00', '23:59', null]);
  });
});

test.each([
  ['09:00', 135, '11:15'],
  ['23:00', 90, '00:30'],
  ['09:00', 0, null],
  [null, 60, null],
])('a stop at %s for %i minutes ends at %s', (time, durationMin, expected) => {
  const catalog = { offerings: [buildOffering({ durationMin })] };

  expect(evaluateOneStop({ stop: buildStop({ time }), catalog }).endTime).toBe(expected);
});

describe('the cost of a stop', () => {
  test('counts its participants only', () => {
    const members = ['a', 'b', 'c'].map((id) => buildMember({ id }));

    expect(evaluateOneStop({ stop: buildStop({ memberIds: ['a', 'c'] }), members }).cost).toBe(
      '200.00',
    );
  });

  test.each([
    ['a beach', '0.00', buildPlace({ category: 'beaches' })],
    ['a park with an unlisted fee', null, buildPlace({ category: 'hikes', hasEntryFee: true })],
    ['a restaurant', null, buildFoodPlace()],
  ])('at %s is %j', (_, expected, place) => {
    const catalog = { places: [place], offerings: [] };

    expect(evaluateOneStop({ stop: buildPlaceStop(), catalog }).cost).toBe(expected);
  });

  test('is unknown for an offering without participants', () => {
    expect(evaluateOneStop({ members: [] }).cost).toBeNull();
  });

  test.each([
    ['print', '2030-06-02', '2030-05-01', '90.00'],
    ['print', '2030-06-01', '2030-05-01', '100.00'],
    ['print', '2030-06-02', '2030-06-03', '90.00'],
    ['online', '2030-05-01', '2030-05-01', '90.00'],
    ['online', '2030-04-30', '2030-05-01', '100.00'],
  ])(
    'on June 2, with a 10%% %s coupon through %s, reads on %s as %s',
    (source, expiresOn, today, expected) => {
      const coupons = [buildCoupon({ source, expiresOn, percentOff: '10' })];

      const stop = buildStop({ plannedTotal: null });

      expect(evaluateOneStop({ catalog: { coupons }, stop, today }).cost).toBe(expected);
    },
  );
});

describe('warnings', () => {
  const members = [buildMember(), buildMember({ id: 'member-2' })];

  function listOverlapIds(stops, catalog) {
    return listPlanStops({ stops, members, catalog }).map(({ warnings }) =>
      warnings.map(({ otherStop }) => otherStop.id),
    );
  }

  test('name the other stop on both sides of an overlap', () => {
    const stops = [buildStop({ id: 'a' }), buildStop({ id: 'b', time: '10:59' })];

    expect(listOverlapIds(stops)).toEqual([['b'], ['a']]);
  });

  test.each([
    ['starts as the first ends', { time: '11:00' }],
    ['has other participants', { memberIds: ['member-2'] }],
    ['has no time', { time: null }],
    ['is on the next day', { date: '2030-06-03' }],
  ])('report no overlap with a stop that %s', (_, fields) => {
    expect(listOverlapIds([buildStop(), buildStop(fields)])).toEqual([[], []]);
  });

  test('report stops without a duration that start together', () => {
    const stops = [buildPlaceStop({ id: 'a' }), buildPlaceStop({ id: 'b' })];

    expect(listOverlapIds(stops, { offerings: [] })).toEqual([['b'], ['a']]);
  });

  test('report an overlap that crosses midnight', () => {
    const stops = [
      buildStop({ id: 'a', time: '23:00' }),
      buildStop({ id: 'b', date: '2030-06-03', time: '00:30' }),
    ];

    expect(listOverlapIds(stops)).toEqual([['b'], ['a']]);
  });

  test('include the hazards and reservations in season on the date of the stop', () => {
    const advisories = [
      buildAdvisory({ title: 'Surf', seasonEnd: '06-02' }),
      buildAdvisory({ title: 'Jellyfish', seasonStart: '06-03' }),
      buildAdvisory({ title: 'Permit', kind: 'reservation' }),
      buildAdvisory({ title: 'Gravel', kind: 'access' }),
    ];

    expect(evaluateOneStop({ catalog: { advisories } }).warnings).toMatchObject([
      { type: 'hazard', advisory: { title: 'Surf' } },
      { type: 'reservation', advisory: { title: 'Permit' } },
    ]);
  });

  test('do not count as changes', () => {
    expect(evaluatePlan({ catalog: { advisories: [buildAdvisory()] } }).changedStopCount).toBe(0);
  });
});
