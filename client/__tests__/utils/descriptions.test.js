import { buildCoupon, buildMember, buildTrip } from '../../../test/builders';
import { describeCost } from '../../src/utils/describeCost';
import { describeSaving } from '../../src/utils/describeCoupon';
import { describeFailure } from '../../src/utils/describeFailure';
import { describeGroupAndTrip } from '../../src/utils/describeGroup';
import { describeOpeningStatus } from '../../src/utils/describePlace';
import { joinDetails, joinWithAnd } from '../../src/utils/formatText';

test.each([
  [[], ''],
  [['Mom'], 'Mom'],
  [['Mom', 'Dad'], 'Mom and Dad'],
  [['Mom', 'Dad', 'Kai'], 'Mom, Dad and Kai'],
])('joinWithAnd joins %j as "%s"', (names, expected) => {
  expect(joinWithAnd(names)).toBe(expected);
});

test('joinDetails leaves no separator for an absent part', () => {
  expect(joinDetails([null, 'Hikes', false, '', 'North Shore'])).toBe('Hikes · North Shore');
});

test.each([
  [[buildMember()], buildTrip(), '1 person · Jun 1 – 3'],
  [[buildMember()], null, '1 person'],
  [[], buildTrip(), 'Jun 1 – 3'],
  [[], null, ''],
])('describeGroupAndTrip names only what is known: case %#', (members, trip, expected) => {
  expect(describeGroupAndTrip(members, trip)).toBe(expected);
});

describe('describeCost', () => {
  test('counts the unknown prices beside the known sum', () => {
    const text = describeCost({ total: '1234.56', unknownCostCount: 2 });

    expect(text).toBe('$1,234.56 + 2 unknown prices');
  });

  test('gives no amount when no price is known', () => {
    expect(describeCost({ total: '0.00', unknownCostCount: 1 })).toMatch(/^[^$]*unknown/i);
  });
});

describe('describeFailure', () => {
  test('calls the age 0 "under 1"', () => {
    const failure = { member: buildMember({ ageYears: 0 }), rule: 'minAge', limit: 7 };

    expect(describeFailure(failure, 'metric')).toBe('Noa is under 1. The minimum age is 7.');
  });

  test('gives a limit in the chosen units', () => {
    const failure = { member: buildMember(), rule: 'maxWeight', limit: 124.74 };

    expect(describeFailure(failure, 'imperial')).toBe('Noa is over the weight limit of 275 lb.');
  });
});

test.each([
  [{ percentOff: '12.50' }, '12.5% off'],
  [{ amountOff: '25.00' }, '$25 off'],
  [{ percentOff: null, amountOff: null }, 'Special offer'],
])('describeSaving describes %j as %s', (fields, expected) => {
  expect(describeSaving(buildCoupon(fields))).toBe(expected);
});

test.each([
  ['Open until midnight', { isOpen: true, closesAt: '00:00' }],
  ['Open 24 hours', { isOpen: true, closesAt: null }],
  ['Closed', { isOpen: false, nextOpening: null }],
  ['Opens 5 pm', { isOpen: false, nextOpening: { dayOffset: 0, weekday: 5, time: '17:00' } }],
  [
    'Opens Sunday 9 am',
    { isOpen: false, nextOpening: { dayOffset: 2, weekday: 0, time: '09:00' } },
  ],
  [
    'Opens next Friday 9 am',
    { isOpen: false, nextOpening: { dayOffset: 7, weekday: 5, time: '09:00' } },
  ],
])('describeOpeningStatus gives "%s"', (expected, status) => {
  expect(describeOpeningStatus(status)).toBe(expected);
});
