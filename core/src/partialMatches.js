import { isMeasurementNeeded } from './eligibility.js';
import { createOptionEvaluator } from './filterActivities.js';
import { isAdult } from './members.js';

/**
 * Lists the activities that filterActivities excludes, as `{ place, evaluations }`. `evaluations`
 * holds the options that run during `trip`.
 */
function listExcludedActivities(catalogIndex, { members, trip }) {
  const evaluatePlace = createOptionEvaluator(catalogIndex, { members, trip });
  return catalogIndex.activities
    .map((place) => ({
      place,
      evaluations: evaluatePlace(place.id).filter(({ runsDuringTrip }) => runsDuringTrip),
    }))
    .filter(({ evaluations }) => !evaluations.some(({ isMatch }) => isMatch));
}

function createPartialMatch({ place, option, failures, members }) {
  return {
    place,
    option,
    failures,
    eligibleMembers: members.filter((member) =>
      failures.every((failure) => failure.member !== member),
    ),
    needsMeasurementOnly: failures.every(isMeasurementNeeded),
  };
}

function compareByCloseness(first, second) {
  return (
    second.eligibleMembers.length - first.eligibleMembers.length ||
    Number(second.needsMeasurementOnly) - Number(first.needsMeasurementOnly)
  );
}

/**
 * Lists the activities that run during `trip` and fit only some of `members`, at least one of
 * them an adult, as `{ place, option, eligibleMembers, failures, needsMeasurementOnly }`.
 * Those that take the most members come first.
 */
export function findPartialMatches(catalogIndex, { members, trip }) {
  const partialMatches = [];
  for (const { place, evaluations } of listExcludedActivities(catalogIndex, { members, trip })) {
    const [closestMatch] = evaluations
      .map(({ option, failures }) => createPartialMatch({ place, option, failures, members }))
      .filter(({ eligibleMembers }) => eligibleMembers.some(isAdult))
      .sort(compareByCloseness);
    if (closestMatch) partialMatches.push(closestMatch);
  }
  return partialMatches.sort(compareByCloseness);
}

/**
 * Lists the excluded activities that could match once missing measurements are entered, as
 * `{ member, rule, activityCount }` per member and measurement, the largest count first.
 */
export function countMissingMeasurements(catalogIndex, { members, trip }) {
  const entriesByKey = new Map();
  for (const { evaluations } of listExcludedActivities(catalogIndex, { members, trip })) {
    const candidate = evaluations.find(({ failures }) => failures.every(isMeasurementNeeded));
    for (const { member, rule } of candidate?.failures ?? []) {
      const key = `${member.id} ${rule}`;
      const activityCount = (entriesByKey.get(key)?.activityCount ?? 0) + 1;
      entriesByKey.set(key, { member, rule, activityCount });
    }
  }
  return [...entriesByKey.values()].sort(
    (first, second) => second.activityCount - first.activityCount,
  );
}
