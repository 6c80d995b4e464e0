const MILES_PER_RADIAN = 3958.8;
const FEET_PER_MILE = 5280;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export function calculateDistanceMiles(from, to) {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * MILES_PER_RADIAN * Math.asin(Math.sqrt(latitudeTerm + scale * longitudeTerm));
}

export function sortByDistance(places, position) {
  // A typed array sorts without a comparator, which is slow without a JIT. Each key holds the
  // distance in whole feet, with the place's index as its remainder.
  const keys = Float64Array.from(
    places,
    (place, index) =>
      Math.round(calculateDistanceMiles(position, place) * FEET_PER_MILE) * places.length + index,
  );
  return Array.from(keys.sort(), (key) => places[key % places.length]);
}
