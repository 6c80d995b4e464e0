import { createDay, listDays } from './dates.js';
import { isInSeason } from './schedule.js';
import { isPastTrip } from './trip.js';

const FREE_CATEGORIES = ['hikes', 'beaches', 'free'];

/** Returns the lowest `adultPrice` among `options`; null if none has an offering. */
export function getLowestPrice(options) {
  let lowestPrice = null;
  for (const { offering } of options) {
    if (offering && (lowestPrice === null || Number(offering.adultPrice) < Number(lowestPrice))) {
      lowestPrice = offering.adultPrice;
    }
  }
  return lowestPrice;
}

/** A place without a known price is free only when nothing suggests a charge. */
export function isFreeActivity(place, options) {
  if (place.kind !== 'activity') return false;
  const lowestPrice = getLowestPrice(options);
  if (lowestPrice !== null) return Number(lowestPrice) === 0;
  return !place.bookingUrl && !place.hasEntryFee && FREE_CATEGORIES.includes(place.category);
}

/** An option without a Restriction row is unchecked, so it does not count as accessible. */
export function isWheelchairAccessible(options) {
  return options.some((option) => option.hasRestrictionRow && !option.limits.mobilityRequired);
}

/** Returns `{ rating, reviewCount }`, the mean weighted by review count; null without reviews. */
export function summarizeRankings(catalogIndex, placeId) {
  let reviewCount = 0;
  let ratingSum = 0;
  for (const ranking of catalogIndex.getRankings(placeId)) {
    reviewCount += ranking.reviewCount;
    ratingSum += ranking.rating * ranking.reviewCount;
  }
  return reviewCount > 0 ? { rating: ratingSum / reviewCount, reviewCount } : null;
}

/** Returns the days on which advisories matter: the trip's, or today if no trip lies ahead. */
export function listVisitDays({ trip, today }) {
  return trip && !isPastTrip(trip, today) ? listDays(trip) : [createDay(today)];
}

export function listAdvisoriesInSeason(catalogIndex, { placeId, days }) {
  return catalogIndex
    .getAdvisories(placeId)
    .filter((advisory) => days.some((day) => isInSeason(advisory, day)));
}

export function listHazardsInSeason(catalogIndex, { placeId, days }) {
  return listAdvisoriesInSeason(catalogIndex, { placeId, days }).filter(
    (advisory) => advisory.kind === 'hazard',
  );
}
