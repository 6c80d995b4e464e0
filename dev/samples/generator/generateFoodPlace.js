import { EVERY_DAY, MONDAY_TO_SATURDAY } from '../presets.js';
import { createExampleUrl } from '../slugs.js';
import { generateCoupon, generateDetails } from './generateDetails.js';
import { generateLocation } from './generateLocation.js';
import { pickBoolean, pickItem } from './random.js';

const WEEKDAY_PATTERNS = [
  EVERY_DAY,
  EVERY_DAY,
  MONDAY_TO_SATURDAY,
  [2, 3, 4, 5, 6],
  [0, 3, 4, 5, 6],
];
const MIN_RESERVATION_PRICE_LEVEL = 3;

const LOCATION_PHRASES = [
  'It is on the main road through',
  'It shares a gravel lot on the edge of',
  'Look for the painted sign as you come into',
  'It is in an old storefront in',
  'It is down a quiet side street in',
];

export function listFoodPlaceNames(firstWord, cuisine) {
  return cuisine.nameSuffixes.map((suffix) => `${firstWord} ${suffix}`);
}

export function generateFoodPlace(cuisine, name) {
  const { townName, ...location } = generateLocation(pickBoolean(0.9) ? 'town' : 'upland');
  const priceLevel = pickItem(cuisine.priceLevels);
  const daysOfWeek = pickItem(WEEKDAY_PATTERNS);
  const periods = pickBoolean(0.95) ? pickItem(cuisine.schedules) : [];
  return {
    kind: 'food',
    category: cuisine.name,
    description: `${pickItem(cuisine.descriptions)} ${pickItem(LOCATION_PHRASES)} ${townName}.`,
    priceLevel,
    bookingUrl:
      priceLevel >= MIN_RESERVATION_PRICE_LEVEL ? createExampleUrl(name, 'reserve') : null,
    ...location,
    ...generateDetails(cuisine, name),
    openingHours: periods.map((period) => ({ daysOfWeek, ...period })),
    coupons: pickBoolean(0.06) ? [generateCoupon([2, 3, 5])] : [],
  };
}
