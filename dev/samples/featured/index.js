import { AIR_TOURS } from './airTours.js';
import { BOAT_TOURS } from './boatTours.js';
import { LAND_TOURS } from './landTours.js';
import { RESTAURANTS } from './restaurants.js';
import { RIVER_TOURS } from './riverTours.js';

/** Fictional businesses with stable ids, as listings (see convertListing). */
export const FEATURED_LISTINGS = [
  ...[...BOAT_TOURS, ...AIR_TOURS, ...RIVER_TOURS, ...LAND_TOURS].map((tour) => ({
    kind: 'activity',
    ...tour,
  })),
  ...RESTAURANTS.map((restaurant) => ({ kind: 'food', ...restaurant })),
];
