import { countMissingMeasurements, findPartialMatches } from '@kakou/core';
import {
  buildCatalogIndex,
  buildClosure,
  buildMember,
  buildOffering,
  buildPlace,
  buildRestriction,
  buildTrip,
} from '../../test/builders/index.js';

const adult = buildMember({ id: 'adult' });
const teen = buildMember({ id: 'teen', ageYears: 17, heightCm: null, weightKg: null });
const child = buildMember({ id: 'child', ageYears: 5, heightCm: 125, weightKg: 20 });
const filter = { members: [adult, teen, child], trip: buildTrip() };

function buildRestrictedPlaces(limitsByPlaceId, catalog) {
  const entries = Object.entries(limitsByPlaceId);
  return buildCatalogIndex({
    places: entries.map(([id]) => buildPlace({ id })),
    restrictions: entries.map(([placeId, limits]) => buildRestriction({ placeId, ...limits })),
    ...catalog,
  });
}

function listMatchIds(limitsByPlaceId, catalog) {
  const catalogIndex = buildRestrictedPlaces(limitsByPlaceId, catalog);
  return findPartialMatches(catalogIndex, filter).map(({ place }) => place.id);
}

describe('findPartialMatches', () => {
  test('says who can go and why the others cannot', () => {
    const [match] = findPartialMatches(buildRestrictedPlaces({ raft: { minAge: 7 } }), filter);

    expect(match).toMatchObject({
      eligibleMembers: [adult, teen],
      failures: [{ member: child, rule: 'minAge', limit: 7 }],
      needsMeasurementOnly: false,
    });
  });

  test('leaves out an activity that fits everyone', () => {
    expect(listMatchIds({ beach: {} })).toEqual([]);
  });

  test('leaves out an activity that only minors can do', () => {
    expect(listMatchIds({ camp: { maxAge: 17 } })).toEqual([]);
  });

  test('leaves out an activity that does not run during the trip', () => {
    const closures = [buildClosure({ placeId: 'raft' })];

    expect(listMatchIds({ raft: { minAge: 7 } }, { closures })).toEqual([]);
  });

  test('lists the activity that takes the most members first', () => {
    expect(listMatchIds({ bar: { minAge: 21 }, raft: { minAge: 7 } })).toEqual(['raft', 'bar']);
  });

  test('breaks a tie for the activity that only needs a measurement', () => {
    expect(listMatchIds({ raft: { minAge: 7 }, zip: { minHeightCm: 120 } })).toEqual([
      'zip',
      'raft',
    ]);
  });

  test('picks the offering that takes the most members', () => {
    const catalogIndex = buildCatalogIndex({
      offerings: [buildOffering({ id: 'strict' }), buildOffering({ id: 'lenient' })],
      restrictions: [
        buildRestriction({ offeringId: 'strict', minAge: 21 }),
        buildRestriction({ offeringId: 'lenient', minAge: 7 }),
      ],
    });

    expect(findPartialMatches(catalogIndex, filter)[0].option.offering.id).toBe('lenient');
  });
});

describe('countMissingMeasurements', () => {
  test('counts activities per member and measurement, the largest count first', () => {
    const catalogIndex = buildRestrictedPlaces({
      flight: { maxWeightKg: 110 },
      slide: { minHeightCm: 100 },
      zip: { minHeightCm: 120 },
    });

    expect(countMissingMeasurements(catalogIndex, filter)).toEqual([
      { member: teen, rule: 'heightNeeded', activityCount: 2 },
      { member: teen, rule: 'weightNeeded', activityCount: 1 },
    ]);
  });

  test('ignores an activity that another rule excludes anyway', () => {
    const catalogIndex = buildRestrictedPlaces({ zip: { minHeightCm: 120, minAge: 7 } });

    expect(countMissingMeasurements(catalogIndex, filter)).toEqual([]);
  });
});
