import { calculateGroupTotal, compareOfferings, sumAmounts } from '@kakou/core';
import {
  buildCatalogIndex,
  buildCoupon,
  buildMember,
  buildOffering,
  buildPriceBand,
  buildRestriction,
  buildTrip,
} from '../../test/builders/index.js';

const today = '2030-05-01';
const SIX_AGES = [72, 41, 34, 15, 5, 0];

function buildMembers(ages) {
  return ages.map((ageYears, index) => buildMember({ id: `member-${index}`, ageYears }));
}

function getQuote({ offering, ages = [40], coupons = [], priceBands = [], trip }) {
  const catalogIndex = buildCatalogIndex({
    offerings: [buildOffering(offering), buildOffering({ id: 'offering-2' })],
    coupons: coupons.map((coupon, index) => buildCoupon({ id: `coupon-${index}`, ...coupon })),
    priceBands: priceBands.map(buildPriceBand),
  });
  const members = buildMembers(ages);
  return calculateGroupTotal(catalogIndex, { offeringId: 'offering-1', members, today, trip });
}

describe('fares', () => {
  test('two adults at $100, a child at $50 and a 10% coupon cost $225.00', () => {
    const quote = getQuote({
      offering: { childPrice: '50', childMaxAge: 12 },
      ages: [40, 38, 8],
      coupons: [{ percentOff: '10' }],
    });

    expect(quote).toMatchObject({
      total: '225.00',
      fares: '250.00',
      fareLines: [
        { price: '100', count: 2 },
        { price: '50', count: 1 },
      ],
    });
  });

  test('each member pays the youngest band that covers their age', () => {
    const priceBands = [
      { maxAge: 13, price: '30' },
      { maxAge: 2, price: '0' },
      { maxAge: 6, price: '19' },
    ];

    expect(getQuote({ offering: { adultPrice: '88' }, priceBands, ages: SIX_AGES }).total).toBe(
      '371.00',
    );
  });

  test('bookingFee is charged once', () => {
    const offering = { adultPrice: '5', childPrice: '0', childMaxAge: 3, bookingFee: '10' };

    expect(getQuote({ offering, ages: SIX_AGES }).total).toBe('35.00');
  });

  test.each([
    [12, '50.00'],
    [13, '100.00'],
  ])('with childMaxAge 12, age %i pays %s', (age, expected) => {
    expect(getQuote({ offering: { childPrice: '50', childMaxAge: 12 }, ages: [age] }).total).toBe(
      expected,
    );
  });

  test.each([{ childPrice: '50' }, { childMaxAge: 12 }])(
    'a child pays adultPrice with only %j',
    (offering) => {
      expect(getQuote({ offering, ages: [5] }).total).toBe('100.00');
    },
  );

  test('childPrice is one band among the price bands', () => {
    const offering = { childPrice: '50', childMaxAge: 12 };
    const priceBands = [
      { maxAge: 2, price: '0' },
      { maxAge: 17, price: '80' },
    ];

    expect(getQuote({ offering, priceBands, ages: [1, 8, 15] }).total).toBe('130.00');
  });

  test('an unknown offeringId throws an error that names it', () => {
    const booking = { offeringId: 'missing', members: [], today };

    expect(() => calculateGroupTotal(buildCatalogIndex(), booking)).toThrow('"missing"');
  });
});

describe('coupons', () => {
  test.each([
    [[40], '85.00', 'coupon-1'],
    [[40, 40], '180.00', 'coupon-0'],
  ])('for ages %j only the larger of 10%% and $15 applies', (ages, total, id) => {
    const coupons = [{ percentOff: '10' }, { amountOff: '15' }];

    expect(getQuote({ ages, coupons })).toMatchObject({ total, coupon: { id } });
  });

  test('a coupon with both fields gives the larger saving', () => {
    expect(getQuote({ coupons: [{ percentOff: '10', amountOff: '15' }] }).total).toBe('85.00');
  });

  test.each([{ amountOff: '500' }, { percentOff: '100' }])(
    '%j never reduces bookingFee',
    (coupon) => {
      expect(getQuote({ offering: { bookingFee: '10' }, coupons: [coupon] }).total).toBe('10.00');
    },
  );

  test('a coupon that saves nothing is not applied', () => {
    expect(getQuote({ coupons: [{ description: 'Free photo' }] }).coupon).toBeNull();
  });

  test('a coupon for another offering is not applied', () => {
    expect(getQuote({ coupons: [{ offeringId: 'offering-2', percentOff: '10' }] }).total).toBe(
      '100.00',
    );
  });

  test.each([
    ['online', '2030-04-30', null, '100.00'],
    ['online', '2030-05-01', null, '90.00'],
    ['print', '2030-05-01', null, '90.00'],
    ['print', null, '2030-06-01', '90.00'],
    ['online', '2030-05-31', '2030-06-01', '90.00'],
    ['print', '2030-05-31', '2030-06-01', '100.00'],
    ['print', '2030-06-01', '2030-06-01', '90.00'],
    ['print', '2030-04-30', '2030-04-28', '100.00'],
  ])(
    'on May 1, a 10%% %s coupon through %s with a trip from %s gives %s',
    (source, expiresOn, startDate, expected) => {
      const trip = startDate && buildTrip({ startDate });

      expect(getQuote({ coupons: [{ source, expiresOn, percentOff: '10' }], trip }).total).toBe(
        expected,
      );
    },
  );
});

describe('rounding', () => {
  test('tax applies after the saving and the fee', () => {
    const offering = { bookingFee: '10', taxPercent: '4.712' };

    expect(getQuote({ offering, coupons: [{ amountOff: '20' }] }).total).toBe('94.24');
  });

  test('half a cent rounds up, where floating point rounds down', () => {
    const quote = getQuote({ offering: { adultPrice: '2.01' }, coupons: [{ percentOff: '50' }] });

    expect(quote.total).toBe('1.01');
  });

  test('the total is rounded once', () => {
    const offering = { adultPrice: '2.01', taxPercent: '100' };

    expect(getQuote({ offering, coupons: [{ percentOff: '50' }] }).total).toBe('2.01');
  });

  test.each([
    [[], '0.00'],
    [['0.1', '0.2'], '0.30'],
  ])('the sum of %j is %s', (amounts, expected) => {
    expect(sumAmounts(amounts)).toBe(expected);
  });
});

describe('compareOfferings', () => {
  const offerings = [
    buildOffering({ id: 'family', adultPrice: '100', childPrice: '10', childMaxAge: 12 }),
    buildOffering({ id: 'flat', adultPrice: '90' }),
  ];

  function runComparison({ ages = [40, 5], trip = null, ...catalog } = {}) {
    const catalogIndex = buildCatalogIndex({ offerings, ...catalog });
    const members = buildMembers(ages);
    return compareOfferings(catalogIndex, { placeId: 'place-1', members, today, trip });
  }

  function listBestIds(input) {
    return runComparison(input)
      .filter(({ isBest }) => isBest)
      .map(({ offering }) => offering.id);
  }

  test('sorts by adult price as a number', () => {
    expect(runComparison().map(({ offering }) => offering.id)).toEqual(['flat', 'family']);
  });

  test('marks the lowest group total as best', () => {
    expect(listBestIds()).toEqual(['family']);
  });

  test('never marks an offering that excludes a member', () => {
    const restrictions = [buildRestriction({ offeringId: 'family', minAge: 7 })];

    expect(listBestIds({ restrictions })).toEqual(['flat']);
  });

  test('never marks an offering that does not run during the trip', () => {
    const winterOfferings = [buildOffering({ seasonStart: '12-01' })];

    expect(listBestIds({ offerings: winterOfferings, trip: buildTrip() })).toEqual([]);
  });

  test('gives no quote without members', () => {
    expect(runComparison({ ages: [] })[0]).toMatchObject({ quote: null, isBest: false });
  });

  test('is empty for a place without offerings', () => {
    expect(runComparison({ offerings: [] })).toEqual([]);
  });
});
