import { fireEvent, screen } from '@testing-library/react-native';
import { buildClosure, buildFoodPlace, buildOpeningHours } from '../../../test/builders';
import { advanceMinutes, listShownNames, openPlace } from '../support/guideSteps';
import { launchApp, openTab, pressButton, pressControl, runAndFlush } from '../support/launchApp';

// The default clock reads Thursday, January 10, 2030, at noon in Hawaii.
const FRIDAY_HOURS = [
  buildOpeningHours({ daysOfWeek: [5], opensAt: '11:00', closesAt: '14:00' }),
  buildOpeningHours({ daysOfWeek: [5], opensAt: '17:00', closesAt: '01:00' }),
];

async function openFood({ now, ...catalog } = {}) {
  const services = await launchApp({ catalog: { places: [buildFoodPlace()], ...catalog }, now });
  await openTab('Food');
  return services;
}

function pressChip(name) {
  return pressControl('checkbox', name);
}

// Testing Library's role query does not recognize Android's native switch.
function switchOpenNowOn() {
  return runAndFlush(() => fireEvent(screen.getByLabelText('Open now'), 'valueChange', true));
}

describe('the chips', () => {
  const places = [
    buildFoodPlace({ id: 'wok', name: 'Wok Stop', category: 'Thai', region: 'north' }),
    buildFoodPlace({ id: 'ono', name: 'ʻOno Grill', region: 'north', priceLevel: 4 }),
    buildFoodPlace({ id: 'basil', name: 'Basil House', category: 'Thai', priceLevel: 1 }),
    buildFoodPlace({ id: 'gone', name: 'Gone Café', status: 'permanentlyClosed' }),
  ];

  beforeEach(() => openFood({ places }));

  test('start with every listed place, in the curator’s order', () => {
    expect(listShownNames(places)).toEqual(['Wok Stop', 'ʻOno Grill', 'Basil House']);
    expect(screen.getByText('3 places to eat')).toBeOnTheScreen();
  });

  test.each([
    ['Thai', ['Wok Stop', 'Basil House']],
    ['North Shore', ['Wok Stop', 'ʻOno Grill']],
    ['Price level 4 of 4', ['ʻOno Grill']],
  ])('filter by %s', async (chipName, expectedNames) => {
    await pressChip(chipName);

    expect(listShownNames(places)).toEqual(expectedNames);
  });

  test('combine', async () => {
    await pressChip('Thai');
    await pressChip('North Shore');

    expect(listShownNames(places)).toEqual(['Wok Stop']);
    expect(screen.getByText('1 place to eat')).toBeOnTheScreen();
  });

  test('switch off on a second tap', async () => {
    await pressChip('North Shore');
    await pressChip('North Shore');

    expect(listShownNames(places)).toHaveLength(3);
  });

  test('can be cleared when nothing matches', async () => {
    await pressChip('Thai');
    await pressChip('Price level 4 of 4');

    await pressButton('Clear filters');

    expect(listShownNames(places)).toHaveLength(3);
  });
});

describe('the opening status of a row', () => {
  test.each([
    ['Open until 9 pm', '2030-01-10T12:00-10:00', [buildOpeningHours()]],
    ['Opens Thursday 11 am', '2030-01-09T21:00-10:00', [buildOpeningHours()]],
    ['Opens 5 pm', '2030-01-11T15:00-10:00', FRIDAY_HOURS],
    ['Open until 1 am', '2030-01-12T00:30-10:00', FRIDAY_HOURS],
  ])('reads "%s" at %s', async (expectedStatus, now, openingHours) => {
    await openFood({ openingHours, now });

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('uses Hawaii time when the phone reads 11:00 in New York', async () => {
    const openingHours = [buildOpeningHours({ opensAt: '10:00', closesAt: '16:00' })];

    await openFood({ openingHours, now: '2030-12-10T11:00-05:00' });

    expect(screen.getByText('Opens 10 am')).toBeOnTheScreen();
  });

  test('skips the days of a closure', async () => {
    const closures = [buildClosure({ from: '2030-01-10', to: '2030-01-11' })];

    await openFood({ openingHours: [buildOpeningHours()], closures });

    expect(screen.getByText('Opens Saturday 11 am')).toBeOnTheScreen();
  });

  test('gives way to the badge of a temporarily closed place', async () => {
    const places = [buildFoodPlace({ status: 'temporarilyClosed' })];

    await openFood({ places, openingHours: [buildOpeningHours()] });

    expect(screen.getByText('Temporarily closed')).toBeOnTheScreen();
    expect(screen.queryByText(/Open until/)).not.toBeOnTheScreen();
  });

  test('is absent for a place without hours', async () => {
    await openFood();

    expect(screen.getByRole('button', { name: /Corner Diner/ })).not.toHaveTextContent(
      /Open|Closed/,
    );
  });
});

describe('"Open now"', () => {
  test('keeps only the places that are open', async () => {
    const places = [
      buildFoodPlace({ id: 'lunch', name: 'Lunch Wagon' }),
      buildFoodPlace({ id: 'dinner', name: 'Dinner House' }),
      buildFoodPlace({ id: 'unknown', name: 'Roadside Stand' }),
      buildFoodPlace({ id: 'repairs', name: 'Beach Bar', status: 'temporarilyClosed' }),
    ];
    const openingHours = [
      buildOpeningHours({ placeId: 'lunch' }),
      buildOpeningHours({ placeId: 'dinner', opensAt: '17:00' }),
      buildOpeningHours({ placeId: 'repairs' }),
    ];
    await openFood({ places, openingHours });

    await switchOpenNowOn();

    expect(listShownNames(places)).toEqual(['Lunch Wagon']);
  });

  test('drops a place that closes while the list is open', async () => {
    const services = await openFood({
      openingHours: [buildOpeningHours()],
      now: '2030-01-10T20:59-10:00',
    });
    await switchOpenNowOn();
    expect(screen.getByText('Corner Diner')).toBeOnTheScreen();

    await advanceMinutes(services, 1);

    expect(screen.queryByText('Corner Diner')).not.toBeOnTheScreen();
  });
});

describe('the detail of a restaurant', () => {
  async function openRestaurant(placeOverrides, openingHours) {
    const services = await launchApp({
      catalog: { places: [buildFoodPlace(placeOverrides)], openingHours },
    });
    await openPlace('Food', 'Corner Diner');
    return services;
  }

  test('shows the opening status', async () => {
    await openRestaurant({}, FRIDAY_HOURS);

    expect(screen.getByText('Opens Friday 11 am')).toBeOnTheScreen();
  });

  test('shows the hours of the whole week', async () => {
    await openRestaurant({}, FRIDAY_HOURS);

    expect(screen.getByText('11 am – 2 pm, 5 pm – 1 am')).toBeOnTheScreen();
    expect(screen.getAllByText('Closed')).toHaveLength(6);
    expect(screen.getByText('Thursday (today)')).toBeOnTheScreen();
  });

  test('opens the reservation page', async () => {
    const { links } = await openRestaurant({ bookingUrl: 'https://example.com/table' });

    await pressButton('Reserve');

    expect(links.openWebPage).toHaveBeenCalledWith('https://example.com/table');
  });

  test('calls the phone number', async () => {
    const { links } = await openRestaurant({ phone: '(808) 555-0142' });

    await pressButton('Call');

    expect(links.callPhone).toHaveBeenCalledWith('(808) 555-0142');
  });

  test('shows the number when the device cannot call', async () => {
    const { links } = await openRestaurant({ phone: '(808) 555-0142' });
    links.callPhone.mockRejectedValue(new Error('No app handles tel: URLs'));

    await pressButton('Call');

    expect(screen.getByText('Couldn’t call (808) 555-0142.')).toBeOnTheScreen();
  });

  test('hides Reserve, Call and Hours when the catalog lacks them', async () => {
    await openRestaurant();

    expect(screen.getByRole('heading', { name: 'Corner Diner' })).toBeOnTheScreen();
    expect(screen.queryByText(/^(Reserve|Call|Hours)$/)).not.toBeOnTheScreen();
  });
});

test('explains a catalog without places to eat', async () => {
  await launchApp();

  await openTab('Food');

  expect(screen.getByText('No places to eat yet')).toBeOnTheScreen();
});
