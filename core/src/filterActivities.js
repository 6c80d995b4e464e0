import { listDays } from './dates.js';
import { findFailures } from './eligibility.js';
import { isRunningOn } from './schedule.js';

/**
 * Returns a function that evaluates each option of a place against `members` and `trip`, as
 * `{ option, failures, runsDuringTrip, isMatch }`. Without a trip, every option runs.
 */
export function createOptionEvaluator(catalogIndex, { members, trip }) {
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
    const matches = evaluations.filter(({ isMatch }) => isMatch);
    if (matches.length > 0) {
      places.push(place);
      optionsByPlaceId.set(
        place.id,
        matches.map(({ option }) => option),
      );
    } else {
      for (const rule of listFailedRules(evaluations)) {
        failureCounts[rule] = (failureCounts[rule] ?? 0) + 1;
      }
    }
  }
  return { places, failureCounts, optionsByPlaceId };
}
