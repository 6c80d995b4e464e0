import { EVERY_DAY, MONDAY_TO_FRIDAY, MONDAY_TO_SATURDAY, TAX_PERCENT } from '../presets.js';
import { SITE_WORDS } from '../vocabulary/nameWords.js';
import { SITE_NOUNS } from '../vocabulary/towns.js';
import { generateCoupon, generateDetails } from './generateDetails.js';
import { generateLocation } from './generateLocation.js';
import { pickBoolean, pickInteger, pickItem, pickItems } from './random.js';

const WEEKDAY_PATTERNS = [
  EVERY_DAY,
  EVERY_DAY,
  MONDAY_TO_SATURDAY,
  MONDAY_TO_FRIDAY,
  [1, 3, 5],
  [2, 4, 6],
  [0, 6],
];
const CHILD_MAX_AGE = 12;
const CHILD_PRICE_RATIO = 0.7;

const REMOTE_ACCESS = {
  roadType: 'dirt',
  phoneLess: true,
  directions:
    'Where the pavement ends, go through the ranch gate and follow the red dirt road for a mile. Park by the water tank.',
};

function generateOffering(activityType, firstWord) {
  const adultPrice = pickInteger(...activityType.priceRange);
  const restriction = pickItem(activityType.restrictions);
  const hasChildPrice = (restriction.minAge ?? 0) < CHILD_MAX_AGE && pickBoolean(0.7);
  return {
    providerName: `${firstWord} ${pickItem(activityType.providerNouns)}`,
    adultPrice,
    childPrice: hasChildPrice ? Math.round(adultPrice * CHILD_PRICE_RATIO) : null,
    childMaxAge: hasChildPrice ? CHILD_MAX_AGE : null,
    durationMin: pickItem(activityType.durationsMin),
    departureTimes: pickItems(activityType.departureTimes, pickInteger(1, 3)).sort(),
    daysOfWeek: pickItem(WEEKDAY_PATTERNS),
    taxPercent: pickBoolean(0.3) ? TAX_PERCENT : null,
    ...activityType.season,
    restriction,
  };
}

function generatePaidFields(activityType) {
  const providerWords = pickItems(SITE_WORDS, pickItem([1, 1, 1, 1, 1, 2, 2, 3]));
  return {
    offerings: providerWords.map((firstWord) => generateOffering(activityType, firstWord)),
    coupons: pickBoolean(0.12) ? [generateCoupon([5, 10, 15])] : [],
  };
}

function generateFreeFields(activityType) {
  return { hasEntryFee: false, restriction: pickItem(activityType.restrictions) };
}

export function listActivityNames(firstWord, { terrain, titles }) {
  return SITE_NOUNS[terrain].flatMap((siteNoun) =>
    titles.map((title) => `${firstWord} ${siteNoun} ${title}`),
  );
}

export function generateActivity(activityType, name) {
  const { category, terrain, titles, descriptions, priceRange } = activityType;
  const { townName, ...location } = generateLocation(terrain);
  const description = descriptions[titles.findIndex((title) => name.endsWith(title))];
  const isRemote = terrain === 'upland' && pickBoolean(0.3);
  return {
    kind: 'activity',
    category,
    description: `${description} ${priceRange ? 'Check-in is' : 'You will find it'} near ${townName}.`,
    ...location,
    ...(isRemote && REMOTE_ACCESS),
    ...generateDetails(activityType, name),
    ...(priceRange ? generatePaidFields(activityType) : generateFreeFields(activityType)),
  };
}
