import { buildFavorite, buildMember, buildStop } from '../../builders/index.js';

export const TRIP = { startDate: '2027-12-27', endDate: '2028-01-02' };

export const FAMILY = {
  trip: TRIP,
  members: [
    buildMember({ id: 'mom', nickname: 'Mom', ageYears: 38, heightCm: 168, weightKg: 64 }),
    buildMember({ id: 'dad', nickname: 'Dad', ageYears: 40, heightCm: 183, weightKg: 88 }),
    buildMember({ id: 'lani', nickname: 'Lani', ageYears: 11, heightCm: 144, weightKg: 37 }),
    buildMember({ id: 'kai', nickname: 'Kai', ageYears: 5, heightCm: null, weightKg: 19 }),
  ],
};

export const LARGE_FAMILY = {
  trip: TRIP,
  members: [
    buildMember({
      id: 'tutu',
      nickname: 'Tūtū Wahine Kealohilani-Smythe',
      ageYears: 72,
      mobility: 'wheelchair',
    }),
    buildMember({ id: 'mom', nickname: 'Mom', ageYears: 34, pregnant: true }),
    buildMember({ id: 'dad', nickname: 'Dad', ageYears: 41, weightKg: 117.93 }),
    buildMember({ id: 'lani', nickname: 'Lani', ageYears: 15 }),
    buildMember({ id: 'kai', nickname: 'Kai', ageYears: 5, heightCm: null, weightKg: 19 }),
    buildMember({ id: 'pua', nickname: 'Pua', ageYears: 0, heightCm: null, weightKg: null }),
  ],
};

export const FAVORITES = [
  buildFavorite({
    placeId: 'na-pali-snorkel-sail',
    note: 'Morning boat. Bring the ginger chews for Kai.',
  }),
  buildFavorite({ placeId: 'harbor-poke-counter', placeName: 'Harbor Poke Counter' }),
  buildFavorite({ placeId: 'gone', placeName: 'Old Mill Noodle House', note: 'bring cash' }),
  buildFavorite({
    placeId: 'plantation-railway-day',
    note: 'Ask whether the 10:30 train has a ramp. '.repeat(12).trim(),
  }),
];

const memberIds = FAMILY.members.map(({ id }) => id);
const visit = { offeringId: null, providerName: null, memberIds, date: TRIP.startDate };
const sail = {
  placeId: 'na-pali-snorkel-sail',
  placeName: 'Nā Pali snorkel sail',
  offeringId: 'na-pali-snorkel-sail-koa-wind-charters',
  providerName: 'Koa Wind Charters',
  time: '07:15',
  plannedTotal: '554.40',
};

export const STOPS = [
  buildStop({ ...visit, ...sail, id: 'sail' }),
  buildStop({
    ...visit,
    id: 'lunch',
    placeId: 'harbor-poke-counter',
    placeName: 'Harbor Poke Counter',
    time: '12:00',
    plannedTotal: null,
  }),
  buildStop({
    ...visit,
    id: 'horn',
    placeId: 'spouting-horn',
    placeName: 'Spouting Horn',
    time: null,
    plannedTotal: '0.00',
  }),
];

export const CHANGED_STOPS = [
  buildStop({ ...visit, ...sail, id: 'repriced', plannedTotal: '520.00' }),
  buildStop({
    ...visit,
    id: 'gone',
    placeId: 'gone',
    placeName: 'Old Mill Noodle House',
    time: '18:00',
    plannedTotal: null,
  }),
  buildStop({ ...visit, ...sail, id: 'tuesday', date: '2027-12-28' }),
];
