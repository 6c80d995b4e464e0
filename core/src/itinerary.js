import { createDay, listDays } from './dates.js';
import { evaluateStop } from './itineraryStop.js';
import { sumAmounts } from './money.js';
import { compareStrings } from './text.js';

const MINUTE_MS = 60_000;
// Sorts after every HH:mm.
const UNTIMED_SORT_KEY = '24:00';

function compareByTime(first, second) {
  return compareStrings(first.time ?? UNTIMED_SORT_KEY, second.time ?? UNTIMED_SORT_KEY);
}

/** Returns `{ day, isInTrip, stops }` for each day of `trip` and each other date with a stop. */
function groupStopsByDay(stops, trip) {
  const tripDays = trip ? listDays(trip) : [];
  const groupsByDate = new Map(
    tripDays.map((day) => [day.date, { day, isInTrip: true, stops: [] }]),
  );
  for (const stop of stops) {
    if (!groupsByDate.has(stop.date)) {
      groupsByDate.set(stop.date, { day: createDay(stop.date), isInTrip: false, stops: [] });
    }
    groupsByDate.get(stop.date).stops.push(stop);
  }
  return [...groupsByDate.keys()].sort().map((date) => groupsByDate.get(date));
}

function createInterval(evaluation) {
  const { stop, offering } = evaluation;
  // UTC serves as a clock without daylight saving time, like Hawaii's.
  const startMs = Date.parse(`${stop.date}T${stop.time}:00Z`);
  // A stop without a duration takes one minute, so that equal start times overlap.
  return { evaluation, startMs, endMs: startMs + (offering?.durationMin || 1) * MINUTE_MS };
}

/** Adds a warning to both stops of each overlapping pair. `evaluations` are in time order. */
function addOverlapWarnings(evaluations) {
  const intervals = evaluations.filter(({ stop }) => stop.time).map(createInterval);
  intervals.forEach(({ evaluation, endMs }, index) => {
    for (let nextIndex = index + 1; intervals[nextIndex]?.startMs < endMs; nextIndex += 1) {
      const other = intervals[nextIndex].evaluation;
      if (evaluation.participants.some((member) => other.participants.includes(member))) {
        evaluation.warnings.push({ type: 'overlap', otherStop: other.stop });
        other.warnings.push({ type: 'overlap', otherStop: evaluation.stop });
      }
    }
  });
}

function summarizeCosts(evaluations) {
  const costs = evaluations.map(({ cost }) => cost).filter((cost) => cost !== null);
  return { total: sumAmounts(costs), unknownCostCount: evaluations.length - costs.length };
}

/**
 * Returns `{ days, total, unknownCostCount, changedStopCount }` for the stored `stops`, none of
 * which is dropped. A day has the same three figures, `date`, `isInTrip` and `stops`; these (see
 * evaluateStop) are in time order, untimed ones last. With a null `trip`, no stop is outside it.
 */
export function evaluateItinerary(catalogIndex, { stops, members, trip, today }) {
  const days = groupStopsByDay(stops, trip).map(({ day, isInTrip, stops: dayStops }) => {
    const isOutsideTrip = Boolean(trip) && !isInTrip;
    const evaluations = [];
    for (const stop of dayStops.sort(compareByTime)) {
      evaluations.push(
        evaluateStop(catalogIndex, {
          stop,
          day,
          members,
          isOutsideTrip,
          today,
          earlierStops: evaluations,
        }),
      );
    }
    const changedStopCount = evaluations.filter(({ changes }) => changes.length > 0).length;
    return {
      date: day.date,
      isInTrip,
      stops: evaluations,
      changedStopCount,
      ...summarizeCosts(evaluations),
    };
  });

  addOverlapWarnings(days.flatMap((day) => day.stops));
  return {
    days,
    total: sumAmounts(days.map((day) => day.total)),
    unknownCostCount: days.reduce((count, day) => count + day.unknownCostCount, 0),
    changedStopCount: days.reduce((count, day) => count + day.changedStopCount, 0),
  };
}
