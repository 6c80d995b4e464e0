import { MAX_TRIP_DAYS } from './constants.js';
import { countDaysBetween, isValidDate } from './dates.js';

export function countTripDays({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns the visitor's error message for each invalid field; an empty object if `trip` is valid. */
export function validateTrip(trip) {
  const errors = {};
  if (!isValidDate(trip.startDate)) errors.startDate = 'Choose the day you arrive.';
  if (!isValidDate(trip.endDate)) errors.endDate = 'Choose the day you leave.';
  if (errors.startDate || errors.endDate) return errors;

  const dayCount = countTripDays(trip);
  if (dayCount < 1) return { endDate: 'The end date can’t be before the start date.' };
  if (dayCount > MAX_TRIP_DAYS) {
    return { endDate: `A trip can be at most ${MAX_TRIP_DAYS} days. This one is ${dayCount}.` };
  }
  return {};
}

export function isPastTrip(trip, today) {
  return trip.endDate < today;
}
