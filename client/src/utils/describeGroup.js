import { formatTripDates } from './formatDates';
import { formatCount, formatPeopleCount } from './formatNumbers';
import { joinDetails } from './formatText';

/** Returns '4 people · Jun 1 – 7', or the part that is known. */
export function describeGroupAndTrip(members, trip) {
  return joinDetails([
    members.length > 0 && formatPeopleCount(members.length),
    trip && formatTripDates(trip),
  ]);
}

/** Returns '214 things you can all do'. */
export function describeMatchCount(matchCount, members) {
  return `${formatCount(matchCount, 'thing')} you can ${members.length > 1 ? 'all ' : ''}do`;
}
