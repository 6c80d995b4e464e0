import { PLACE_CATEGORY_NAMES, REGION_NAMES, WEEKDAY_NAMES } from '@kakou/core';
import { formatSeason, formatShortTime, formatTime, formatWeekdays } from './formatDates';
import { capitalizeText, joinDetails } from './formatText';

export const ROAD_TYPE_NAMES = { paved: 'Paved', dirt: 'Dirt', fourWheelDrive: '4WD only' };

export function getCategoryName(place) {
  if (place.kind === 'food') return capitalizeText(place.category);
  return PLACE_CATEGORY_NAMES.get(place.category);
}

export function describeCategoryAndRegion(place) {
  return joinDetails([getCategoryName(place), REGION_NAMES[place.region]]);
}

export function formatPriceLevel(priceLevel) {
  return '$'.repeat(priceLevel);
}

/** Returns '8:00 am, 2:00 pm · Mon–Sat', with the season if there is one. */
export function describeSchedule(offering) {
  return joinDetails([
    [...offering.departureTimes].sort().map(formatTime).join(', '),
    formatWeekdays(offering.daysOfWeek),
    formatSeason(offering),
  ]);
}

/** Takes the result of getOpeningStatus. */
export function describeOpeningStatus({ isOpen, closesAt, nextOpening }) {
  if (isOpen) return closesAt ? `Open until ${formatShortTime(closesAt)}` : 'Open 24 hours';
  if (!nextOpening) return 'Closed';
  const time = formatShortTime(nextOpening.time);
  if (nextOpening.dayOffset === 0) return `Opens ${time}`;
  const weekdayName = WEEKDAY_NAMES[nextOpening.weekday];
  return `Opens ${nextOpening.dayOffset === 7 ? 'next ' : ''}${weekdayName} ${time}`;
}

export function createMapUrl({ lat, lng }) {
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}
