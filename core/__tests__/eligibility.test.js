import { convertInchesToCm, convertPoundsToKg, evaluateOptions } from '@kakou/core';
import {
  buildCatalogIndex,
  buildMember,
  buildOffering,
  buildRestriction,
} from '../../test/builders/index.js';

function evaluatePlace({ members, ...catalog }) {
  return evaluateOptions(buildCatalogIndex(catalog), { placeId: 'place-1', members, trip: null });
}

function listFailedRules(limits, memberFields) {
  const [{ failures }] = evaluatePlace({
    restrictions: [limits].flat().map(buildRestriction),
    members: [buildMember(memberFields)],
  });
  return failures.map((failure) => failure.rule);
}

test.each([
  [{ minAge: 7 }, { ageYears: 7 }],
  [{ minAge: 0 }, { ageYears: 0 }],
  [{ maxAge: 65 }, { ageYears: 65 }],
  [{ minHeightCm: 120 }, { heightCm: 120 }],
  [{ minWeightKg: 30 }, { weightKg: 30 }],
  [{ maxWeightKg: 113 }, { weightKg: 113 }],
  [{ minAge: 7 }, { heightCm: null, weightKg: null }],
  [{ noPregnancy: true }, { pregnant: false }],
  [{ noPregnancy: false }, { pregnant: true }],
  [{ mobilityRequired: 'any' }, { mobility: 'wheelchair' }],
  [{ mobilityRequired: 'any' }, { mobility: 'limited' }],
  [{ mobilityRequired: 'limited' }, { mobility: 'limited' }],
  [{ mobilityRequired: 'limited' }, { mobility: 'full' }],
  [{ mobilityRequired: 'full' }, { mobility: 'full' }],
])('the limit %j admits a member with %j', (limits, memberFields) => {
  expect(listFailedRules(limits, memberFields)).toEqual([]);
});

test.each([
  [{ minAge: 7 }, { ageYears: 6 }, 'minAge'],
  [{ maxAge: 65 }, { ageYears: 66 }, 'maxAge'],
  [{ maxAge: 0 }, { ageYears: 1 }, 'maxAge'],
  [{ minHeightCm: 120 }, { heightCm: 119.99 }, 'minHeight'],
  [{ minHeightCm: 120 }, { heightCm: null }, 'heightNeeded'],
  [{ minHeightCm: 120 }, { heightCm: undefined }, 'heightNeeded'],
  [{ minWeightKg: 30 }, { weightKg: 29.99 }, 'minWeight'],
  [{ maxWeightKg: 113 }, { weightKg: 113.01 }, 'maxWeight'],
  [{ minWeightKg: 30 }, { weightKg: null }, 'weightNeeded'],
  [{ maxWeightKg: 113 }, { weightKg: null }, 'weightNeeded'],
  [{ minWeightKg: 30, maxWeightKg: 113 }, { weightKg: null }, 'weightNeeded'],
  [{ noPregnancy: true }, { pregnant: true }, 'pregnancy'],
  [{ mobilityRequired: 'limited' }, { mobility: 'wheelchair' }, 'mobility'],
  [{ mobilityRequired: 'full' }, { mobility: 'wheelchair' }, 'mobility'],
  [{ mobilityRequired: 'full' }, { mobility: 'limited' }, 'mobility'],
])('the limit %j rejects a member with %j, once, as %s', (limits, memberFields, rule) => {
  expect(listFailedRules(limits, memberFields)).toEqual([rule]);
});

test('a limit of 275 lb admits 275 lb and rejects 276 lb', () => {
  const limits = { maxWeightKg: convertPoundsToKg(275) };

  expect(listFailedRules(limits, { weightKg: convertPoundsToKg(275) })).toEqual([]);
  expect(listFailedRules(limits, { weightKg: convertPoundsToKg(276) })).toEqual(['maxWeight']);
});

test('a limit of 48 in admits 48 in and rejects 47.9 in', () => {
  const limits = { minHeightCm: convertInchesToCm(48) };

  expect(listFailedRules(limits, { heightCm: convertInchesToCm(48) })).toEqual([]);
  expect(listFailedRules(limits, { heightCm: convertInchesToCm(47.9) })).toEqual(['minHeight']);
});

test('every restriction row of a place must pass', () => {
  const rows = [
    { minAge: 12, maxWeightKg: 100 },
    { minAge: 5, maxWeightKg: 50 },
  ];

  expect(listFailedRules(rows, { ageYears: 8, weightKg: 60 })).toEqual(['minAge', 'maxWeight']);
});

test('a failure names the member, the rule and the limit', () => {
  const child = buildMember({ id: 'child', ageYears: 5 });

  const [{ failures }] = evaluatePlace({
    restrictions: [buildRestriction({ minAge: 7 })],
    members: [buildMember(), child],
  });

  expect(failures).toEqual([{ member: child, rule: 'minAge', limit: 7 }]);
});

test.each([
  ['without offeringId applies to every offering', null, [false, false]],
  ['with offeringId applies to that offering alone', 'offering-2', [true, false]],
])('a restriction %s', (_, offeringId, expectedMatches) => {
  const evaluations = evaluatePlace({
    offerings: [buildOffering(), buildOffering({ id: 'offering-2' })],
    restrictions: [buildRestriction({ offeringId, minAge: 7 })],
    members: [buildMember({ ageYears: 5 })],
  });

  expect(evaluations.map(({ isMatch }) => isMatch)).toEqual(expectedMatches);
});
