import { filterOpenPlaces } from './openingHours.js';
import { isFreeActivity } from './placeSummary.js';

/**
 * Applies the Activities chips to `places`; a null filter keeps everything. The category `free`
 * selects by price. `optionsByPlaceId` (see filterActivities) limits the prices considered.
 */
export function selectActivities(catalogIndex, { places, optionsByPlaceId, category, region }) {
  return places.filter((place) => {
    if (region && place.region !== region) return false;
    if (category !== 'free') return !category || place.category === category;
    return isFreeActivity(
      place,
      optionsByPlaceId?.get(place.id) ?? catalogIndex.getOptions(place.id),
    );
  });
}

/** Applies the Food chips; a null filter keeps everything. `openAt` is a Date. */
export function selectFoodPlaces(catalogIndex, { cuisine, region, priceLevel, openAt }) {
  const cuisineKey = cuisine?.toLowerCase();
  const places = catalogIndex.foodPlaces.filter(
    (place) =>
      (!region || place.region === region) &&
      (!priceLevel || place.priceLevel === priceLevel) &&
      (!cuisineKey || place.category.toLowerCase() === cuisineKey),
  );
  return openAt ? filterOpenPlaces(catalogIndex, { places, now: openAt }) : places;
}

/** Returns each cuisine once, whatever its letter case, the most common first. */
export function listCuisines(catalogIndex) {
  const entriesByKey = new Map();
  for (const { category } of catalogIndex.foodPlaces) {
    const entry = entriesByKey.get(category.toLowerCase()) ?? { cuisine: category, placeCount: 0 };
    entry.placeCount += 1;
    entriesByKey.set(category.toLowerCase(), entry);
  }
  return [...entriesByKey.values()]
    .sort((first, second) => second.placeCount - first.placeCount)
    .map(({ cuisine }) => cuisine);
}
