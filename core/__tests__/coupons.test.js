import {
  expiresBeforeTrip,
  isCouponUsable,
  listOfferingCoupons,
  listActiveCoupons,
  listPlaceCoupons,
} from '@kakou/core';
import {
  buildCatalogIndex,
  buildCoupon,
  buildOffering,
  buildPlace,
  buildTrip,
} from '../../test/builders/index.js';

const today = '2030-05-01';
const catalogIndex = buildCatalogIndex({
  places: [
    buildPlace(),
    buildPlace({ id: 'other' }),
    buildPlace({ id: 'closed', status: 'permanentlyClosed' }),
  ],
  coupons: [
    buildCoupon({ id: 'unlimited' }),
    buildCoupon({ id: 'expired', expiresOn: '2030-04-30' }),
    buildCoupon({ id: 'june', placeId: 'other', expiresOn: '2030-06-30' }),
    buildCoupon({ id: 'today', expiresOn: today }),
    buildCoupon({ id: 'unlisted', placeId: 'closed' }),
  ],
});

test('lists the unexpired coupons of listed places by expiry, with no expiry last', () => {
  expect(listActiveCoupons(catalogIndex, today).map(({ id }) => id)).toEqual([
    'today',
    'june',
    'unlimited',
  ]);
});

test('lists the unexpired coupons of one place', () => {
  const coupons = listPlaceCoupons(catalogIndex, { placeId: 'place-1', today });

  expect(coupons.map(({ id }) => id)).toEqual(['today', 'unlimited']);
});

test.each([
  ['2030-05-31', true],
  ['2030-06-01', false],
  [null, false],
])('a coupon through %s expires before a trip from June 1: %s', (expiresOn, expected) => {
  expect(expiresBeforeTrip(buildCoupon({ expiresOn }), buildTrip())).toBe(expected);
});

test('no coupon expires before a missing trip', () => {
  expect(expiresBeforeTrip(buildCoupon({ expiresOn: today }), null)).toBe(false);
});

test.each([
  ['online', true],
  ['print', false],
])('a %s coupon that expires before the trip is usable: %s', (source, expected) => {
  const coupon = buildCoupon({ source, expiresOn: '2030-05-31' });

  expect(isCouponUsable(coupon, { today, trip: buildTrip() })).toBe(expected);
});

test('an offering can use the unexpired coupons of its place', () => {
  const coupons = listOfferingCoupons(catalogIndex, {
    offering: buildOffering(),
    today,
    trip: null,
  });

  expect(coupons.map(({ id }) => id)).toEqual(['unlimited', 'today']);
});
