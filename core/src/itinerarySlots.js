import { convertMinutesToTime, listDays } from './dates.js';
import {
  createMoment,
  findOpenPeriod,
  isWithinPeriod,
  listOpeningPeriods,
} from './openingHours.js';
import { findClosure, findScheduleConflict, isRunningOn } from './schedule.js';

const HALF_HOURS = Array.from({ length: 48 }, (_, index) => convertMinutesToTime(index * 30));

function listTimes(catalogIndex, { placeId, offering, day }) {
  if (offering?.departureTimes.length > 0) return [...new Set(offering.departureTimes)].sort();
  if (catalogIndex.getOpeningHours(placeId).length === 0) return null;
  const periods = listOpeningPeriods(catalogIndex, placeId, day);
  return HALF_HOURS.filter((time) => periods.some((period) => isWithinPeriod(period, time)));
}

/**
 * Returns `{ date, times }` for each day of `trip` on which a stop can be planned. `times` holds
 * the departure times; without any, the whole and half hours from opening until closing or
 * midnight; without opening hours either, it is null for "any time".
 */
export function listStopSlots(catalogIndex, { placeId, offeringId = null, trip }) {
  if (!trip || !catalogIndex.getPlace(placeId)) return [];
  const option = catalogIndex.getOption(placeId, offeringId);
  const { offering } = option;
  if (offeringId && !offering) return [];

  return listDays(trip)
    .filter((day) => isRunningOn(option, day))
    .map((day) => ({ date: day.date, times: listTimes(catalogIndex, { placeId, offering, day }) }))
    .filter(({ times }) => times === null || times.length > 0);
}

function findOpeningChange(catalogIndex, { stop: { placeId, time }, day }) {
  if (catalogIndex.getOpeningHours(placeId).length === 0) return null;
  const periods = listOpeningPeriods(catalogIndex, placeId, day);
  if (periods.some((period) => !time || isWithinPeriod(period, time))) return null;
  // An early time can still fall in a period that opened the evening before.
  if (time && findOpenPeriod(catalogIndex, placeId, createMoment(day.date, time))) return null;
  return periods.length > 0 ? { type: 'timeRemoved' } : { type: 'weekday', weekday: day.weekday };
}

/** Returns the change that makes the date or time of `stop` unavailable, or null. */
export function findSlotChange(catalogIndex, { stop, option, day }) {
  const type = findScheduleConflict(option, day);
  if (type === 'season') return { type };
  if (type === 'weekday') return { type, weekday: day.weekday };
  if (type === 'closure') return { type, closure: findClosure(option.closures, day.date) };

  const departureTimes = option.offering?.departureTimes ?? [];
  if (departureTimes.length === 0) return findOpeningChange(catalogIndex, { stop, day });
  return !stop.time || departureTimes.includes(stop.time) ? null : { type: 'timeRemoved' };
}
