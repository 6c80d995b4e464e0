import {
  getLowestPrice,
  isFreeActivity,
  isWheelchairAccessible,
  listHazardsInSeason,
  listVisitDays,
  summarizeRankings,
} from '@kakou/core';
import {
  buildAdvisory,
  buildCatalogIndex,
  buildFoodPlace,
  buildOffering,
  buildPlace,
  buildRanking,
  buildRestriction,
  buildTrip,
} from '../../test/builders/index.js';

const placeId = 'place-1';

function getOptions(catalog) {
  return buildCatalogIndex(catalog).getOptions(placeId);
}

function buildPricedOfferings(prices) {
  return prices.map((adultPrice, index) => buildOffering({ id: `offering-${index}`, adultPrice }));
}

test.each([
  [['100', '95.50', '1000'], '95.50'],
  [[], null],
])('the lowest of the prices %j is %j', (prices, expected) => {
  expect(getLowestPrice(getOptions({ offerings: buildPricedOfferings(prices) }))).toBe(expected);
});

test.each([
  [{ category: 'hikes' }, [], true],
  [{ category: 'beaches' }, [], true],
  [{ category: 'free' }, [], true],
  [{ category: 'tours' }, ['20', '0.00'], true],
  [{ category: 'tours' }, [], false],
  [{ category: 'free' }, ['5'], false],
  [{ category: 'hikes', hasEntryFee: true }, [], false],
  [{ category: 'hikes', bookingUrl: 'https://example.com' }, [], false],
])('an activity with %j and the prices %j is free: %s', (fields, prices, expected) => {
  const options = getOptions({ offerings: buildPricedOfferings(prices) });

  expect(isFreeActivity(buildPlace(fields), options)).toBe(expected);
});

test('a food place is never a free activity', () => {
  expect(isFreeActivity(buildFoodPlace({ category: 'free' }), getOptions())).toBe(false);
});

test.each([
  [['any'], true],
  [['any', 'limited'], false],
  [[], false],
])('a place whose rows require %j is wheelchair accessible: %s', (levels, expected) => {
  const restrictions = levels.map((mobilityRequired) => buildRestriction({ mobilityRequired }));

  expect(isWheelchairAccessible(getOptions({ restrictions }))).toBe(expected);
});

test('the ranking summary is weighted by review count', () => {
  const rankings = [
    buildRanking({ rating: 5, reviewCount: 300 }),
    buildRanking({ rating: 3, reviewCount: 100 }),
  ];

  expect(summarizeRankings(buildCatalogIndex({ rankings }), placeId)).toEqual({
    rating: 4.5,
    reviewCount: 400,
  });
});

test('there is no ranking summary without reviews', () => {
  const rankings = [buildRanking({ reviewCount: 0 })];

  expect(summarizeRankings(buildCatalogIndex({ rankings }), placeId)).toBeNull();
});

describe('a winter hazard', () => {
  const catalogIndex = buildCatalogIndex({
    advisories: [
      buildAdvisory({ seasonStart: '10-01', seasonEnd: '04-30' }),
      buildAdvisory({ kind: 'reservation' }),
    ],
  });

  test.each([
    ['shows in winter without a trip', '2030-01-15', null, 1],
    ['is hidden in summer without a trip', '2030-07-15', null, 0],
    ['is hidden for a summer trip planned in winter', '2030-01-15', buildTrip(), 0],
    [
      'shows when one trip day is in season',
      '2030-01-15',
      buildTrip({ startDate: '2030-04-30' }),
      1,
    ],
    ['shows in winter after a summer trip has ended', '2030-12-15', buildTrip(), 1],
  ])('%s', (_, today, trip, expectedCount) => {
    const days = listVisitDays({ trip, today });

    expect(listHazardsInSeason(catalogIndex, { placeId, days })).toHaveLength(expectedCount);
  });
});
