import { selectApplicableRows } from './catalogIndex.js';
import { createDay, getHawaiiDate, getHawaiiTime, listDays, shiftDate } from './dates.js';
import { findClosure } from './schedule.js';
import { compareStrings } from './text.js';

const LOOKAHEAD_DAYS = 7;

/** Returns the opening periods that start on `day`, earliest first. A closure cancels them. */
export function listOpeningPeriods(catalogIndex, placeId, day) {
  const placeClosures = selectApplicableRows(catalogIndex.getClosures(placeId), null);
  if (findClosure(placeClosures, day.date)) return [];
  return catalogIndex
    .getOpeningHours(placeId)
    .filter((period) => period.daysOfWeek.includes(day.weekday))
    .sort((first, second) => compareStrings(first.opensAt, second.opensAt));
}

function endsNextDay(period) {
  return period.closesAt <= period.opensAt;
}

/** Tells whether `period` contains the HH:mm `time` on the day on which it opens. */
export function isWithinPeriod(period, time) {
  return period.opensAt <= time && (endsNextDay(period) || time < period.closesAt);
}

/** Returns the record that findOpenPeriod takes, for the HH:mm `time` on `date`. */
export function createMoment(date, time) {
  return { time, day: createDay(date), previousDay: createDay(shiftDate(date, -1)) };
}

function createHawaiiMoment(now) {
  return createMoment(getHawaiiDate(now), getHawaiiTime(now));
}

/** Returns `{ period, day }` for the opening period that contains the moment, or null. */
export function findOpenPeriod(catalogIndex, placeId, { time, day, previousDay }) {
  const period = listOpeningPeriods(catalogIndex, placeId, day).find((row) =>
    isWithinPeriod(row, time),
  );
  if (period) return { period, day };
  const overnightPeriod = listOpeningPeriods(catalogIndex, placeId, previousDay).find(
    (row) => endsNextDay(row) && time < row.closesAt,
  );
  return overnightPeriod ? { period: overnightPeriod, day: previousDay } : null;
}

/** Follows adjoining periods; returns null if the place stays open for the next 24 hours. */
function findClosingTime(catalogIndex, placeId, moment, openPeriod) {
  const maxClosingTime = `${shiftDate(moment.day.date, 1)} ${moment.time}`;
  let { period, day } = openPeriod;
  for (;;) {
    const closingDate = endsNextDay(period) ? shiftDate(day.date, 1) : day.date;
    if (`${closingDate} ${period.closesAt}` > maxClosingTime) return null;
    const next = findOpenPeriod(catalogIndex, placeId, createMoment(closingDate, period.closesAt));
    if (!next) return period.closesAt;
    ({ period, day } = next);
  }
}

function findNextOpening(catalogIndex, placeId, { time, day: today }) {
  const days = listDays({ startDate: today.date, endDate: shiftDate(today.date, LOOKAHEAD_DAYS) });
  for (const [dayOffset, day] of days.entries()) {
    const period = listOpeningPeriods(catalogIndex, placeId, day).find(
      (row) => dayOffset > 0 || row.opensAt > time,
    );
    if (period) return { dayOffset, weekday: day.weekday, time: period.opensAt };
  }
  return null;
}

/**
 * Returns null for a place without hours. Otherwise `{ isOpen: true, closesAt }` (null when open
 * around the clock) or `{ isOpen: false, nextOpening }` (`{ dayOffset, weekday, time }`, or null
 * when none falls within a week). Times are Hawaii time.
 */
export function getOpeningStatus(catalogIndex, { placeId, now }) {
  if (catalogIndex.getOpeningHours(placeId).length === 0) return null;
  if (catalogIndex.getPlace(placeId)?.status !== 'open') {
    return { isOpen: false, nextOpening: null };
  }

  const moment = createHawaiiMoment(now);
  const openPeriod = findOpenPeriod(catalogIndex, placeId, moment);
  return openPeriod
    ? { isOpen: true, closesAt: findClosingTime(catalogIndex, placeId, moment, openPeriod) }
    : { isOpen: false, nextOpening: findNextOpening(catalogIndex, placeId, moment) };
}

export function filterOpenPlaces(catalogIndex, { places, now }) {
  const moment = createHawaiiMoment(now);
  return places.filter(
    (place) => place.status === 'open' && findOpenPeriod(catalogIndex, place.id, moment),
  );
}
