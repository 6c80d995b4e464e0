import { z } from 'zod';
import { ACTIVITY_CATEGORY_NAMES, REGION_NAMES } from './constants.js';
import {
  ageSchema,
  createDecimalSchema,
  dateSchema,
  dateTimeSchema,
  httpsUrlSchema,
  idSchema,
  labelSchema,
  makeOptional,
  moneySchema,
  monthDaySchema,
  percentSchema,
  relativeUrlSchema,
  textSchema,
  timeSchema,
  weekdaysSchema,
} from './fieldSchemas.js';

const ACTIVITY_CATEGORIES = Object.keys(ACTIVITY_CATEGORY_NAMES);
const VIDEO_ID_PATTERNS = { youtube: /^[\w-]{1,64}$/, vimeo: /^\d{1,20}$/ };

const seasonFields = {
  seasonStart: makeOptional(monthDaySchema),
  seasonEnd: makeOptional(monthDaySchema),
};

function requireOrder(lowerField, upperField) {
  return z.refine(
    (row) =>
      row[lowerField] === null || row[upperField] === null || row[lowerField] <= row[upperField],
    { path: [upperField], error: `expected a value that is not less than ${lowerField}` },
  );
}

const placeSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['activity', 'food']),
    name: labelSchema,
    category: labelSchema,
    region: z.enum(Object.keys(REGION_NAMES)),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    description: textSchema,
    tips: textSchema,
    priceLevel: makeOptional(z.int().min(1).max(4)),
    bookingUrl: makeOptional(httpsUrlSchema),
    phoneLess: z.boolean(),
    status: z.enum(['open', 'temporarilyClosed', 'permanentlyClosed']),
    updatedAt: dateTimeSchema,
    artwork: makeOptional(idSchema),
    phone: makeOptional(z.string().regex(/^\+?[\d ().-]{7,25}$/, 'expected a phone number')),
    hasEntryFee: makeOptional(z.boolean()),
    roadType: makeOptional(z.enum(['paved', 'dirt', 'fourWheelDrive'])),
    directions: makeOptional(textSchema),
    sourceUrl: makeOptional(httpsUrlSchema),
    verifiedOn: makeOptional(dateSchema),
  })
  .refine((place) => place.kind === 'food' || ACTIVITY_CATEGORIES.includes(place.category), {
    path: ['category'],
    error: `expected one of ${ACTIVITY_CATEGORIES.join(', ')} for an activity`,
  });

const offeringSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  providerName: labelSchema,
  adultPrice: moneySchema,
  childPrice: makeOptional(moneySchema),
  childMaxAge: makeOptional(ageSchema),
  durationMin: z.int().min(0).max(20_160),
  departureTimes: z.array(timeSchema),
  daysOfWeek: weekdaysSchema,
  ...seasonFields,
  bookingUrl: httpsUrlSchema,
  bookingFee: makeOptional(moneySchema),
  taxPercent: makeOptional(percentSchema),
  dayPassId: makeOptional(idSchema),
});

const restrictionSchema = z
  .object({
    placeId: idSchema,
    offeringId: makeOptional(idSchema),
    minAge: makeOptional(ageSchema),
    maxAge: makeOptional(ageSchema),
    minHeightCm: makeOptional(z.number().min(0).max(300)),
    minWeightKg: makeOptional(z.number().min(0).max(1000)),
    maxWeightKg: makeOptional(z.number().min(0).max(1000)),
    noPregnancy: z.boolean(),
    mobilityRequired: z.enum(['full', 'limited', 'any']),
  })
  .check(requireOrder('minAge', 'maxAge'), requireOrder('minWeightKg', 'maxWeightKg'));

const closureSchema = z
  .object({
    placeId: idSchema,
    offeringId: makeOptional(idSchema),
    from: dateSchema,
    to: makeOptional(dateSchema),
    reason: textSchema,
  })
  .check(requireOrder('from', 'to'));

const couponSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  offeringId: makeOptional(idSchema),
  description: textSchema,
  percentOff: makeOptional(percentSchema),
  amountOff: makeOptional(moneySchema),
  code: makeOptional(labelSchema),
  source: z.enum(['print', 'online']),
  expiresOn: makeOptional(dateSchema),
});

const rankingSchema = z.object({
  placeId: idSchema,
  site: labelSchema,
  rating: createDecimalSchema(5).transform(Number),
  reviewCount: z.int().min(0),
  url: httpsUrlSchema,
});

const videoSchema = z
  .object({
    placeId: idSchema,
    host: z.enum(Object.keys(VIDEO_ID_PATTERNS)),
    videoId: z.string(),
    title: labelSchema,
  })
  .refine((video) => VIDEO_ID_PATTERNS[video.host].test(video.videoId), {
    path: ['videoId'],
    error: 'expected the id that the host gives the video, not its URL',
  });

export const ROW_SCHEMAS = {
  places: placeSchema,
  offerings: offeringSchema,
  restrictions: restrictionSchema,
  closures: closureSchema,
  coupons: couponSchema,
  rankings: rankingSchema,
  videos: videoSchema,
  photos: z.object({
    placeId: idSchema,
    url: relativeUrlSchema,
    thumbnailUrl: relativeUrlSchema,
    credit: labelSchema,
  }),
  priceBands: z.object({ offeringId: idSchema, maxAge: ageSchema, price: moneySchema }),
  openingHours: z.object({
    placeId: idSchema,
    daysOfWeek: weekdaysSchema,
    opensAt: timeSchema,
    closesAt: timeSchema,
  }),
  advisories: z.object({
    placeId: idSchema,
    kind: z.enum(['hazard', 'reservation', 'access']),
    title: labelSchema,
    text: textSchema,
    ...seasonFields,
  }),
  tips: z.object({ id: idSchema, topic: labelSchema, title: labelSchema, text: textSchema }),
};

export const OPTIONAL_COLLECTIONS = ['photos', 'priceBands', 'openingHours', 'advisories', 'tips'];

export const metaSchema = z.object({ version: z.int().min(0), publishedAt: dateTimeSchema });
