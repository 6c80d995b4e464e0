import { screen } from '@testing-library/react-native';
import {
  buildFavorite,
  buildOffering,
  buildPlace,
  buildRestriction,
  buildStop,
  buildTrip,
} from '../../../test/builders';
import { launchApp, openTab, pressButton, pressControl } from '../support/launchApp';
import { BEACH, buildVisit, KAI, LANI, NOA, openItinerary } from '../support/itinerarySteps';

const members = [
  { ...NOA, ageYears: 73, heightCm: 183, weightKg: 118, mobility: 'wheelchair' },
  { ...LANI, pregnant: true },
  KAI,
];
const memberIds = members.map(({ id }) => id);

// Every member fails a rule, so the screens show the details that the shared text must omit.
const catalog = {
  places: [buildPlace(), { ...BEACH, lat: 22.2, lng: -159.5 }],
  offerings: [buildOffering()],
  restrictions: [
    buildRestriction({ minAge: 7, maxWeightKg: 100, noPregnancy: true, mobilityRequired: 'full' }),
  ],
};

function launchWithPlan() {
  const stops = [
    buildVisit(BEACH, { memberIds }),
    buildStop({ memberIds }),
    buildVisit(BEACH, { id: 'next-day', date: '2030-06-02' }),
  ];
  return launchApp({ catalog, members, stops, trip: buildTrip(), favorites: [buildFavorite()] });
}

function getSharedText(services) {
  return services.sharing.shareText.mock.lastCall[0];
}

test('shares a place as its name, region, description and map link only', async () => {
  const services = await launchWithPlan();
  await openTab('Saved');
  await pressButton(/Reef Cruise/);

  await pressButton('Share');

  expect(getSharedText(services).split('\n')).toEqual([
    'Reef Cruise',
    'Water · South Shore, Kauaʻi',
    'A slow cruise along the reef.',
    'https://www.google.com/maps/search/?api=1&query=21.9,-159.47',
  ]);
});

test('shares the stops of the selected day in time order, with map links', async () => {
  const services = await launchWithPlan();
  await openItinerary();

  await pressButton('Share this day');

  expect(getSharedText(services).split(/\n+/)).toEqual([
    'Kauaʻi · Saturday, June 1',
    '9:00 am – 11:00 am · Reef Cruise · Leeward Sails',
    'This stop has changed. Check it before you go.',
    'https://www.google.com/maps/search/?api=1&query=21.9,-159.47',
    'Any time · Shell Beach',
    'https://www.google.com/maps/search/?api=1&query=22.2,-159.5',
  ]);
});

test('shares no name, age, measurement or health detail with a day', async () => {
  const services = await launchWithPlan();
  await openItinerary();
  expect(screen.getByText(/Lani is pregnant/)).toBeOnTheScreen();

  await pressButton('Share this day');

  expect(getSharedText(services)).not.toMatch(/Noa|Lani|Kai|73|183|118|pregnan|wheelchair|weight/i);
});

test('offers nothing to share on a day without stops', async () => {
  await launchWithPlan();
  await openItinerary();

  await pressControl('tab', /June 3/);

  expect(screen.queryByRole('button', { name: 'Share this day' })).not.toBeOnTheScreen();
});

test('says so when the share sheet fails', async () => {
  const services = await launchWithPlan();
  services.sharing.shareText.mockRejectedValue(new Error('No share target'));
  await openItinerary();

  await pressButton('Share this day');

  expect(screen.getByText('Couldn’t share that.')).toBeOnTheScreen();
});
