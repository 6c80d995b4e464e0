import { screen } from '@testing-library/react-native';
import {
  buildAdvisory,
  buildCoupon,
  buildFoodPlace,
  buildMember,
  buildOffering,
  buildPlace,
  buildPriceBand,
  buildStop,
  buildTrip,
} from '../../../test/builders';
import { launchApp, openTab, pressButton, pressControl } from '../support/launchApp';
import {
  BEACH,
  buildVisit,
  KAI,
  LANI,
  listTexts,
  NOA,
  openItinerary,
} from '../support/itinerarySteps';

const DINER = buildFoodPlace({ id: 'diner' });

function launchWithStops(stops, { catalog, ...options } = {}) {
  return launchApp({
    catalog: { places: [buildPlace(), BEACH, DINER], offerings: [buildOffering()], ...catalog },
    members: [NOA, LANI, KAI],
    trip: buildTrip(),
    stops,
    ...options,
  });
}

async function openPlan(stops, options) {
  await launchWithStops(stops, options);
  await openItinerary();
}

describe('opening the itinerary', () => {
  test('Home summarizes the stops and their total', async () => {
    await launchWithStops([buildStop(), buildVisit(BEACH)]);

    expect(screen.getByText('2 stops · $100.00')).toBeOnTheScreen();
  });

  test('Saved opens it, with one tab per day of the trip', async () => {
    await launchWithStops([buildStop()]);
    await openTab('Saved');

    await openItinerary();

    expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
      'Saturday, June 1, 1 stop',
      'Sunday, June 2, 0 stops',
      'Monday, June 3, 0 stops',
    ]);
  });

  test('asks for dates when there is no trip', async () => {
    await openPlan([], { trip: null });

    await pressButton('Add trip dates');

    expect(screen.getByRole('heading', { name: 'Trip Dates' })).toBeOnTheScreen();
  });

  test('leads from an empty day to Activities', async () => {
    await openPlan([]);

    await pressButton('Find something to do');

    expect(screen.getByRole('tab', { name: 'Activities' })).toBeSelected();
  });

  test('starts on the first day with a stop before the trip', async () => {
    await openPlan([buildStop({ date: '2030-06-03' })]);

    expect(screen.getByRole('tab', { name: /June 3/ })).toBeSelected();
  });

  test('starts on today in Hawaii during the trip', async () => {
    await openPlan([buildStop()], { now: '2030-06-03T09:00:00Z' });

    expect(screen.getByRole('tab', { name: /June 2/ })).toBeSelected();
  });
});

describe('a day', () => {
  test('lists its stops in time order, untimed ones last', async () => {
    await openPlan([
      buildVisit(BEACH),
      buildVisit(DINER, { time: '18:00', plannedTotal: null }),
      buildStop(),
    ]);

    expect(listTexts(/^(Reef Cruise|Shell Beach|Corner Diner)$/)).toEqual([
      'Reef Cruise',
      'Corner Diner',
      'Shell Beach',
    ]);
  });

  test('shows who goes on a stop and what it costs for them', async () => {
    await openPlan([buildStop({ memberIds: [NOA.id, KAI.id], plannedTotal: '200.00' })]);

    expect(screen.getByRole('img', { name: 'Going: Noa and Kai' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Leeward Sails/ })).toHaveTextContent(/\$200\.00/);
  });

  test('shows an unknown price as unknown, never as $0 or Free', async () => {
    await openPlan([buildVisit(DINER, { plannedTotal: null })]);

    expect(screen.getByText('Price unknown')).toBeOnTheScreen();
    expect(screen.queryByText(/\$0|Free/)).not.toBeOnTheScreen();
  });

  test('counts an unknown price beside the total', async () => {
    await openPlan([buildStop(), buildVisit(DINER, { plannedTotal: null })]);

    expect(screen.getByText('2 stops · Day total $100.00 + 1 unknown price')).toBeOnTheScreen();
  });
});

describe('a week for six across the new year', () => {
  const members = [72, 41, 34, 15, 5, 0].map((ageYears) =>
    buildMember({ id: `age-${ageYears}`, nickname: `Age ${ageYears}`, ageYears }),
  );
  const memberIds = members.map(({ id }) => id);
  const luauKey = { placeId: 'luau', offeringId: 'luau-dinner' };
  const catalog = {
    places: [buildPlace(), BEACH, buildPlace({ id: 'luau', name: 'Lūʻau' })],
    offerings: [
      buildOffering({ adultPrice: '129.50', bookingFee: '10', taxPercent: '4.712' }),
      buildOffering({ id: 'luau-dinner', placeId: 'luau', adultPrice: '88' }),
    ],
    priceBands: [
      buildPriceBand({ offeringId: 'luau-dinner', maxAge: 13, price: '30' }),
      buildPriceBand({ offeringId: 'luau-dinner', maxAge: 6, price: '19' }),
      buildPriceBand({ offeringId: 'luau-dinner', maxAge: 2, price: '0' }),
    ],
    coupons: [buildCoupon({ percentOff: '10', code: 'REEF10' })],
  };
  // Cruise: (3 × 129.50 × 0.9 + 10) × 1.04712 = 376.596708. Lūʻau: 4 × 88 + 19 = 371.
  const stops = [
    buildStop({ date: '2030-12-27', memberIds: memberIds.slice(1, 4), plannedTotal: '376.60' }),
    buildVisit(BEACH, { date: '2030-12-27', memberIds }),
    buildStop({ id: 'stop-2', ...luauKey, date: '2031-01-02', memberIds, plannedTotal: '371.00' }),
  ];
  const trip = { startDate: '2030-12-27', endDate: '2031-01-02' };

  test('totals each day for the people on its stops', async () => {
    await openPlan(stops, { catalog, members, trip });
    expect(screen.getByText('2 stops · Day total $376.60')).toBeOnTheScreen();

    await pressControl('tab', /Thursday, January 2/);

    expect(screen.getByText('1 stop · Day total $371.00')).toBeOnTheScreen();
  });

  test('totals the whole trip', async () => {
    await openPlan(stops, { catalog, members, trip });

    expect(screen.getByText('$747.60')).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  test('both of two overlapping stops name the other', async () => {
    await openPlan([buildStop(), buildVisit(BEACH, { time: '10:00' })]);

    expect(listTexts(/^Overlaps/)).toEqual([
      'Overlaps with Shell Beach',
      'Overlaps with Reef Cruise',
    ]);
  });

  test.each([
    ['starts when the other ends', { time: '11:00' }],
    ['is for other people', { time: '10:00', memberIds: [LANI.id] }],
  ])('a stop that %s does not overlap', async (_description, overrides) => {
    await openPlan([buildStop(), buildVisit(BEACH, overrides)]);

    expect(screen.getByText('Shell Beach')).toBeOnTheScreen();
    expect(listTexts(/^Overlaps/)).toEqual([]);
  });

  test('a hazard shows only on the days of its season', async () => {
    const advisories = [buildAdvisory({ seasonStart: '10-01', seasonEnd: '06-01' })];
    const stops = [buildStop(), buildStop({ id: 'stop-2', date: '2030-06-02' })];
    await openPlan(stops, { catalog: { advisories } });
    expect(screen.getByText('Strong currents')).toBeOnTheScreen();

    await pressControl('tab', /June 2/);

    expect(screen.queryByText('Strong currents')).not.toBeOnTheScreen();
  });

  test('a stop says that it needs a reservation', async () => {
    const advisories = [buildAdvisory({ kind: 'reservation', title: 'Reserve parking' })];

    await openPlan([buildStop()], { catalog: { advisories } });

    expect(screen.getByText('Reserve parking')).toBeOnTheScreen();
  });

  test('a stop for children alone says that no adult is going', async () => {
    await openPlan([buildStop({ memberIds: [KAI.id] })]);

    expect(screen.getByText('No adult is going')).toBeOnTheScreen();
  });

  test('a stop for children alone does not count as changed on Home', async () => {
    await launchWithStops([buildStop({ memberIds: [KAI.id] })]);

    expect(screen.getByText('1 stop · $100.00')).toBeOnTheScreen();
    expect(screen.queryByText(/needs a look/)).not.toBeOnTheScreen();
  });
});
