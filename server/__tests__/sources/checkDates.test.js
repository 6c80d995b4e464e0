import { parseCatalog } from '@kakou/core';
import { buildCatalog, buildCoupon, buildPlace } from '../../../test/builders/index.js';
import { findExpiringCoupons, findOverduePlaces } from '../../src/sources/checkDates.js';

const period = { today: '2030-06-15', dayCount: 14 };

test.each([
  ['2030-06-14', 0],
  ['2030-06-15', 1],
  ['2030-06-29', 1],
  ['2030-06-30', 0],
  [null, 0],
])('on June 15, a coupon with expiresOn %s gives %i results', (expiresOn, expectedCount) => {
  const catalog = parseCatalog(buildCatalog({ coupons: [buildCoupon({ expiresOn })] }));

  expect(findExpiringCoupons(catalog, period)).toHaveLength(expectedCount);
});

test.each([
  ['2030-06-01', 0],
  ['2030-05-31', 1],
  [null, 1],
])('on June 15, a place with verifiedOn %s gives %i results', (verifiedOn, expectedCount) => {
  const catalog = parseCatalog(buildCatalog({ places: [buildPlace({ verifiedOn })] }));

  expect(findOverduePlaces(catalog, period)).toHaveLength(expectedCount);
});

test('lists the longest overdue place first', () => {
  const places = [
    buildPlace({ id: 'recent', verifiedOn: '2030-01-01' }),
    buildPlace({ id: 'old', verifiedOn: '2028-01-01' }),
  ];

  const overduePlaces = findOverduePlaces(parseCatalog(buildCatalog({ places })), period);

  expect(overduePlaces.map((place) => place.id)).toEqual(['old', 'recent']);
});

test('does not list a permanently closed place as overdue', () => {
  const places = [buildPlace({ status: 'permanentlyClosed' })];

  expect(findOverduePlaces(parseCatalog(buildCatalog({ places })), period)).toEqual([]);
});
