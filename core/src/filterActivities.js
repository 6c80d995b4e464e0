import { ADULT_AGE } from './constants.js';
import { listDays } from './dates.js';
import { findFailures, isMeasurementNeeded } from './eligibility.js';
import { isRunningOn } from './schedule.js';

/**
 * Returns a function that evaluates each option of a place against `members` and `trip`, as
 * `{ option, failures, runsDuringTrip, isMatch }`. Without a trip, every option runs.
 */
function createOptionEvaluator(catalogIndex, { members, trip }) {
  const tripDays = trip ? listDays(trip) : null;
  return (placeId) =>
    catalogIndex.getOptions(placeId).map((option) => {
      const failures = findFailures(option.limits, members);
      const runsDuringTrip = !tripDays || tripDays.some((day) => isRunningOn(option, day));
      return { option, failures, runsDuringTrip, isMatch: runsDuringTrip && failures.length === 0 };
    });
}

/** Evaluates the options of one place; see createOptionEvaluator. */
export function evaluateOptions(catalogIndex, { placeId, members, trip }) {
  return createOptionEvaluator(catalogIndex, { members, trip })(placeId);
}

function listFailedRules(evaluations) {
  const rules = new Set();
  for (const { failures, runsDuringTrip } of evaluations) {
    for (const failure of failures) rules.add(failure.rule);
    if (!runsDuringTrip) rules.add('tripDates');
  }
  return rules;
}

/**
 * Keeps each activity with an option that fits all `members` and runs on a day of `trip`.
 * `failureCounts` maps a rule to the number of excluded activities that it affects.
 * `optionsByPlaceId` holds the options that matched.
 */
export function filterActivities(catalogIndex, { members, trip }) {
  const evaluatePlace = createOptionEvaluator(catalogIndex, { members, trip });
  const places = [];
  const failureCounts = {};
  const optionsByPlaceId = new Map();

  for (const place of catalogIndex.activities) {
    const evaluations = evaluatePlace(place.id);
    const options = evaluations.filter(({ isMatch }) => isMatch).map(({ option }) => option);
    if (options.length > 0) {
      places.push(place);
      optionsByPlaceId.set(place.id, options);
    } else {
      for (const rule of listFailedRules(evaluations)) {
        failureCounts[rule] = (failureCounts[rule] ?? 0) + 1;
      }
    }
  }
  return { places, failureCounts, optionsByPlaceId };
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
  const evaluatePlace = createOptionEvaluator(catalogIndex, { members, trip });
  const partialMatches = [];

  for (const place of catalogIndex.activities) {
    const evaluations = evaluatePlace(place.id).filter(({ runsDuringTrip }) => runsDuringTrip);
    if (evaluations.some(({ isMatch }) => isMatch)) continue;
    const [closestMatch] = evaluations
      .map(({ option, failures }) => ({
        place,
        option,
        failures,
        eligibleMembers: members.filter((member) => failures.every((f) => f.member !== member)),
        needsMeasurementOnly: failures.every(isMeasurementNeeded),
      }))
      .filter(({ eligibleMembers }) => eligibleMembers.some(isAdult))
      .sort(compareByCloseness);
    if (closestMatch) partialMatches.push(closestMatch);
  }
  return partialMatches.sort(compareByCloseness);
}

export function isAdult(member) {
  return member.ageYears >= ADULT_AGE;
}

/**
 * Lists the excluded activities that could match once missing measurements are entered, as
 * `{ member, rule, activityCount }` per member and measurement, the largest count first.
 */
export function countMissingMeasurements(catalogIndex, { members, trip }) {
  const evaluatePlace = createOptionEvaluator(catalogIndex, { members, trip });
  const entriesByKey = new Map();

  for (const place of catalogIndex.activities) {
    const evaluations = evaluatePlace(place.id).filter(({ runsDuringTrip }) => runsDuringTrip);
    if (evaluations.some(({ isMatch }) => isMatch)) continue;
    const candidate = evaluations.find(({ failures }) => failures.every(isMeasurementNeeded));
    for (const { member, rule } of candidate?.failures ?? []) {
      const key = `${member.id} ${rule}`;
      const activityCount = (entriesByKey.get(key)?.activityCount ?? 0) + 1;
      entriesByKey.set(key, { member, rule, activityCount });
    }
  }
  return [...entriesByKey.values()].sort((a, b) => b.activityCount - a.activityCount);
}
