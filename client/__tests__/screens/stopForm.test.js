import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildClosure,
  buildFavorite,
  buildOffering,
  buildOpeningHours,
  buildRestriction,
  buildStop,
  buildTrip,
} from '../../../test/builders';
import { VISITOR_DATABASE_FILE } from '../../src/storage/visitorDatabase';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  runAndFlush,
} from '../support/launchApp';
import { KAI, LANI, listTexts, NOA, openItinerary, toggleMember } from '../support/itinerarySteps';

const DAY_PATTERN = /^\w{3}, Jun \d$/;
const TIME_PATTERN = /^(Any time|\d+:\d\d [ap]m)$/;
const RAFT = buildOffering({
  id: 'raft',
  providerName: 'Rapid Rafts',
  adultPrice: '150',
  daysOfWeek: [1],
  departureTimes: ['13:00'],
});

/** The trip runs from Saturday, June 1 to Monday, June 3. */
async function openPlace({ catalog, ...options } = {}) {
  const services = await launchApp({
    catalog: { offerings: [buildOffering()], ...catalog },
    members: [NOA, LANI, KAI],
    trip: buildTrip(),
    favorites: [buildFavorite()],
    ...options,
  });
  await openTab('Saved');
  await pressButton(/Reef Cruise/);
  return services;
}

async function openStopForm(options) {
  const services = await openPlace(options);
  await pressButton('Add to trip');
  return services;
}

describe('days and times', () => {
  test.each([
    ['the weekdays on which it runs', { offerings: [buildOffering({ daysOfWeek: [1, 6] })] }],
    [
      'days outside a closure',
      { closures: [buildClosure({ from: '2030-06-02', to: '2030-06-02' })] },
    ],
    [
      'days in season',
      { offerings: [buildOffering({ seasonStart: '06-03', seasonEnd: '06-01' })] },
    ],
  ])('lists only %s', async (_description, catalog) => {
    await openStopForm({ catalog });

    expect(listTexts(DAY_PATTERN)).toEqual(['Sat, Jun 1', 'Mon, Jun 3']);
  });

  test('lists only the departure times of a tour, earliest first', async () => {
    const offerings = [buildOffering({ departureTimes: ['14:30', '08:00'] })];

    await openStopForm({ catalog: { offerings } });

    expect(listTexts(TIME_PATTERN)).toEqual(['8:00 am', '2:30 pm']);
  });

  test('lists only times within the opening hours of a place', async () => {
    const openingHours = [buildOpeningHours({ opensAt: '11:00', closesAt: '12:00' })];

    await openStopForm({ catalog: { offerings: [], openingHours } });

    expect(listTexts(TIME_PATTERN)).toEqual(['Any time', '11:00 am', '11:30 am']);
  });

  test('cannot add a place that runs on no day of the trip', async () => {
    await openStopForm({ catalog: { closures: [buildClosure()] } });

    expect(screen.getByText('Not on your dates')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add to Jun/ })).not.toBeOnTheScreen();
  });

  test('starts on today during the trip', async () => {
    await openStopForm({ now: '2030-06-02T20:00:00Z' });

    expect(screen.getByRole('radio', { name: 'Sun, Jun 2' })).toBeChecked();
  });

  test('leaves out the days of the trip that have passed', async () => {
    await openStopForm({ now: '2030-06-02T20:00:00Z' });

    expect(listTexts(DAY_PATTERN)).toEqual(['Sun, Jun 2', 'Mon, Jun 3']);
  });

  test('asks before Back discards a choice', async () => {
    const { dialogs } = await openStopForm();
    dialogs.confirm.mockResolvedValue(false);
    await pressControl('radio', 'Mon, Jun 3');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Mon, Jun 3' })).toBeChecked();
  });

  test('warns of an overlap before the stop is added', async () => {
    await openStopForm({ stops: [buildStop()] });

    expect(screen.getByText('Already in your trip at this time')).toBeOnTheScreen();
  });
});

describe('operators', () => {
  const catalog = { offerings: [RAFT, buildOffering()] };

  test('starts on the best one for the group', async () => {
    await openStopForm({ catalog });

    expect(screen.getByRole('radio', { name: /Leeward Sails/ })).toBeChecked();
  });

  test('the days, times and total follow the chosen one', async () => {
    await openStopForm({ catalog });

    await pressControl('radio', /Rapid Rafts/);

    expect(listTexts(DAY_PATTERN)).toEqual(['Mon, Jun 3']);
    expect(listTexts(TIME_PATTERN)).toEqual(['1:00 pm']);
    expect(screen.getByText('$450.00')).toBeOnTheScreen();
  });

  test('Price Compare passes on its offering and the people who go', async () => {
    await openPlace({ catalog });
    await pressButton('Book');
    await toggleMember(LANI);

    await pressButton('Add to trip: Rapid Rafts');

    expect(screen.getByRole('radio', { name: /Rapid Rafts/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Lani is going' })).not.toBeChecked();
  });
});

describe('who goes', () => {
  const catalog = { restrictions: [buildRestriction({ minAge: 7 })] };

  test('starts without the people who cannot go, and says why', async () => {
    await openStopForm({ catalog });

    expect(screen.getByRole('checkbox', { name: 'Kai is going' })).not.toBeChecked();
    expect(screen.getByText('Kai is 5. The minimum age is 7.')).toBeOnTheScreen();
  });

  test('refuses a person who cannot go', async () => {
    await openStopForm({ catalog });
    await toggleMember(KAI);

    await pressButton('Add to Jun 1');

    expect(screen.getByText('Kai can’t go on this one.')).toBeOnTheScreen();
  });

  test('refuses a stop without people', async () => {
    await openStopForm({ members: [NOA] });
    await toggleMember(NOA);

    await pressButton('Add to Jun 1');

    expect(screen.getByText('Choose who goes.')).toBeOnTheScreen();
  });

  test('warns when no adult is going', async () => {
    await openStopForm({ members: [NOA, KAI] });

    await toggleMember(NOA);

    expect(screen.getByText('No adult is going')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a stop added offline keeps its day, time and people across a restart', async () => {
    const offerings = [buildOffering({ departureTimes: ['09:00', '14:00'] })];
    const services = await openStopForm({ catalog: { offerings } });
    await runAndFlush(() => services.connectivity.setConnected(false));
    await toggleMember(LANI);
    await pressControl('radio', 'Sun, Jun 2');
    await pressControl('radio', '2:00 pm');

    await pressButton('Add to Jun 2');
    await restartApp(services);
    await openItinerary();

    expect(screen.getByRole('tab', { name: 'Sunday, June 2, 1 stop' })).toBeSelected();
    expect(screen.getByText('2:00 pm – 4:00 pm')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Going: Noa and Kai' })).toBeOnTheScreen();
  });

  test('"View" opens the day of the new stop', async () => {
    await openStopForm({ stops: [buildStop()] });
    await pressControl('radio', 'Mon, Jun 3');
    await pressButton('Add to Jun 3');

    await pressButton('View');

    expect(screen.getByRole('tab', { name: 'Monday, June 3, 1 stop' })).toBeSelected();
  });

  test('a failed write is shown and keeps the choices', async () => {
    const services = await openStopForm();
    await pressControl('radio', 'Mon, Jun 3');
    services.database.setDiskFull(VISITOR_DATABASE_FILE);

    await pressButton('Add to Jun 3');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to Jun 3' })).toBeEnabled();
  });
});

describe('before there is a trip or a group', () => {
  test('asks for dates, and then lists their days', async () => {
    await openStopForm({ trip: null });

    await pressButton('Add trip dates');
    for (const label of ['Start date', 'End date']) {
      await pressButton(`${label}: Choose a date`);
      fireEvent.changeText(screen.getByLabelText(`${label} picker`), '2030-06-02');
    }
    await pressButton('Save dates');

    expect(listTexts(DAY_PATTERN)).toEqual(['Sun, Jun 2']);
  });

  test('asks for a person, who then goes', async () => {
    await openStopForm({ members: [] });

    await pressButton('Add a person');
    fireEvent.changeText(screen.getByLabelText('Nickname'), 'Noa');
    fireEvent.changeText(screen.getByLabelText('Age'), '40');
    await pressButton('Save person');

    expect(screen.getByRole('checkbox', { name: 'Noa is going' })).toBeChecked();
  });
});
