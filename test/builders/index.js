import { createCatalogIndex, parseCatalog } from '@kakou/core';

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

function createBuilder(defaults) {
  return (overrides) => ({ ...defaults, ...overrides });
}

const placeId = 'place-1';
const offeringId = 'offering-1';

export const buildPlace = createBuilder({
  id: placeId,
  kind: 'activity',
  name: 'Reef Cruise',
  category: 'water',
  region: 'south',
  lat: 21.9,
  lng: -159.47,
  description: 'A slow cruise along the reef.',
  tips: 'Sit on the left for the best view.',
  phoneLess: false,
  status: 'open',
  updatedAt: '2030-01-08T20:00:00.000Z',
});

export const buildFoodPlace = createBuilder(
  buildPlace({ kind: 'food', name: 'Corner Diner', category: 'Hawaiian', priceLevel: 2 }),
);

export const buildOffering = createBuilder({
  id: offeringId,
  placeId,
  providerName: 'Leeward Sails',
  adultPrice: '100',
  durationMin: 120,
  departureTimes: ['09:00'],
  daysOfWeek: EVERY_WEEKDAY,
  bookingUrl: 'https://example.com/book',
});

export const buildRestriction = createBuilder({
  placeId,
  noPregnancy: false,
  mobilityRequired: 'any',
});

export const buildClosure = createBuilder({
  placeId,
  from: '2030-06-01',
  to: '2030-06-30',
  reason: 'Dock repairs',
});

export const buildCoupon = createBuilder({
  id: 'coupon-1',
  placeId,
  description: 'Book direct and save',
  source: 'online',
});

export const buildRanking = createBuilder({
  placeId,
  site: 'Island Reviews',
  rating: 4.5,
  reviewCount: 100,
  url: 'https://example.com/reviews',
});

export const buildVideo = createBuilder({
  placeId,
  host: 'youtube',
  videoId: 'abcdefghijk',
  title: 'A morning on the reef',
});

export const buildPhoto = createBuilder({
  placeId,
  url: '/photos/reef.webp',
  thumbnailUrl: '/photos/reef-small.webp',
  credit: 'Kākou',
});

export const buildPriceBand = createBuilder({ offeringId, maxAge: 12, price: '50' });

export const buildOpeningHours = createBuilder({
  placeId,
  daysOfWeek: EVERY_WEEKDAY,
  opensAt: '11:00',
  closesAt: '21:00',
});

export const buildAdvisory = createBuilder({
  placeId,
  kind: 'hazard',
  title: 'Strong currents',
  text: 'Stay out of the water in high surf.',
});

export const buildTip = createBuilder({
  id: 'tip-1',
  topic: 'Driving',
  title: 'One-lane bridges',
  text: 'Let five to seven cars cross, then take your turn.',
});

export const buildMember = createBuilder({
  id: 'member-1',
  nickname: 'Noa',
  ageYears: 40,
  heightCm: 170,
  weightKg: 70,
  pregnant: false,
  mobility: 'full',
});

export const buildTrip = createBuilder({ startDate: '2030-06-01', endDate: '2030-06-03' });

/** Returns an unparsed catalog. By default it has one place, which the other builders refer to. */
export const buildCatalog = createBuilder({
  meta: { version: 1, publishedAt: '2030-01-08T20:00:00.000Z' },
  places: [buildPlace()],
  offerings: [],
  restrictions: [],
  closures: [],
  coupons: [],
  rankings: [],
  videos: [],
});

export function buildCatalogIndex(overrides) {
  return createCatalogIndex(parseCatalog(buildCatalog(overrides)));
}

export const buildFavorite = createBuilder({
  placeId,
  placeName: 'Reef Cruise',
  note: '',
  savedAt: '2030-01-09T20:00:00.000Z',
});

export const buildStop = createBuilder({
  id: 'stop-1',
  placeId,
  placeName: 'Reef Cruise',
  offeringId,
  providerName: 'Leeward Sails',
  date: '2030-06-01',
  time: '09:00',
  memberIds: ['member-1'],
  plannedTotal: '100.00',
});
