import { convertPoundsToKg } from '@kakou/core';
import {
  buildClosure,
  buildCoupon,
  buildFoodPlace,
  buildOffering,
  buildPlace,
  buildPriceBand,
  buildRestriction,
} from '../../test/builders/index.js';
import { buildPlaceStop, buildStop, evaluatePlan } from './support/itinerary.js';
import { SIX_MEMBERS } from './support/sixMembers.js';

const everyone = SIX_MEMBERS.map((member) => member.id);
const trip = { startDate: '2027-12-27', endDate: '2028-01-02' };

function buildTour(id, fields) {
  return buildOffering({ id, placeId: id, ...fields });
}

const catalog = {
  places: [
    ...['luau', 'park', 'raft', 'train'].map((id) => buildPlace({ id, category: 'tours' })),
    buildPlace({ id: 'beach', category: 'beaches' }),
    buildFoodPlace({ id: 'diner' }),
  ],
  offerings: [
    buildTour('luau', { adultPrice: '88', departureTimes: ['17:00'] }),
    buildTour('park', { adultPrice: '5', childPrice: '0', childMaxAge: 3, bookingFee: '10' }),
    buildTour('raft', {
      adultPrice: '179.95',
      childPrice: '139.95',
      childMaxAge: 15,
      taxPercent: '4.712',
      seasonStart: '11-15',
      seasonEnd: '03-31',
    }),
    buildTour('train', { adultPrice: '21.50', childPrice: '15.25', childMaxAge: 12 }),
  ],
  priceBands: [
    buildPriceBand({ offeringId: 'luau', maxAge: 13, price: '30' }),
    buildPriceBand({ offeringId: 'luau', maxAge: 6, price: '19' }),
    buildPriceBand({ offeringId: 'luau', maxAge: 2, price: '0' }),
  ],
  restrictions: [
    buildRestriction({
      placeId: 'raft',
      minAge: 5,
      maxWeightKg: convertPoundsToKg(275),
      noPregnancy: true,
      mobilityRequired: 'limited',
    }),
  ],
  coupons: [
    buildCoupon({ id: 'raft', placeId: 'raft', percentOff: '10', expiresOn: '2027-12-01' }),
    buildCoupon({
      id: 'train',
      placeId: 'train',
      amountOff: '5',
      source: 'print',
      expiresOn: '2027-12-31',
    }),
  ],
};

function buildTourStop(id, fields) {
  return buildStop({ id, placeId: id, offeringId: id, memberIds: everyone, ...fields });
}

const stops = [
  // 4 × 88 + 19 + 0
  buildTourStop('luau', { date: '2027-12-27', time: '17:00', plannedTotal: '371.00' }),
  // 5 × 5 + 0 + 10
  buildTourStop('park', { date: '2027-12-27', plannedTotal: '35.00' }),
  // (179.95 + 2 × 139.95) × 0.9 × 1.04712 = 433.3663188
  buildTourStop('raft', {
    date: '2027-12-29',
    memberIds: ['adult', 'teen', 'child'],
    plannedTotal: '433.37',
  }),
  buildPlaceStop({
    placeId: 'beach',
    date: '2027-12-29',
    memberIds: ['grandparent', 'pregnant', 'infant'],
    plannedTotal: '0.00',
  }),
  buildPlaceStop({ placeId: 'diner', date: '2027-12-29', time: '18:00', memberIds: everyone }),
  // 4 × 21.50 + 2 × 15.25 − 5
  buildTourStop('train', { date: '2027-12-31', plannedTotal: '111.50' }),
  // The print coupon has expired by then.
  buildTourStop('train', { date: '2028-01-02', plannedTotal: '116.50' }),
];

function evaluateWeek(overrides) {
  return evaluatePlan({
    catalog,
    stops,
    members: SIX_MEMBERS,
    trip,
    today: '2027-11-15',
    ...overrides,
  });
}

describe('a week for six over the new year', () => {
  test('has a total for each day', () => {
    expect(
      evaluateWeek().days.map(({ date, total, unknownCostCount }) => [
        date,
        total,
        unknownCostCount,
      ]),
    ).toEqual([
      ['2027-12-27', '406.00', 0],
      ['2027-12-28', '0.00', 0],
      ['2027-12-29', '433.37', 1],
      ['2027-12-30', '0.00', 0],
      ['2027-12-31', '111.50', 0],
      ['2028-01-01', '0.00', 0],
      ['2028-01-02', '116.50', 0],
    ]);
  });

  test('costs $1,067.37 plus one meal, with nothing to review', () => {
    expect(evaluateWeek()).toMatchObject({
      total: '1067.37',
      unknownCostCount: 1,
      changedStopCount: 0,
    });
  });

  test('has no overlap where the group splits in two', () => {
    expect(evaluateWeek().days[2].stops.flatMap(({ warnings }) => warnings)).toEqual([]);
  });

  test('names the three who cannot join the raft tour', () => {
    const raftStop = { ...stops[2], memberIds: everyone };

    const [{ failures }] = evaluateWeek({ stops: [raftStop] }).days[2].stops[0].changes;

    expect(failures.map(({ member, rule }) => [member.id, rule])).toEqual([
      ['infant', 'minAge'],
      ['pregnant', 'pregnancy'],
      ['grandparent', 'mobility'],
    ]);
  });

  test('flags only the stop that a new closure affects', () => {
    const closures = [buildClosure({ placeId: 'train', from: '2028-01-01', to: null })];

    const { days, changedStopCount } = evaluateWeek({ catalog: { ...catalog, closures } });

    expect(changedStopCount).toBe(1);
    expect(days[6].stops[0].changes).toMatchObject([{ type: 'closure' }]);
  });
});
