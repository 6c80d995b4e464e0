import { screen } from '@testing-library/react-native';
import {
  buildFavorite,
  buildFoodPlace,
  buildMember,
  buildOffering,
  buildPlace,
  buildTrip,
} from '../../../test/builders';
import { launchApp, openTab, pressButton, renderApp, restartApp } from '../support/launchApp';
import { openActivity, pickTripDates } from '../support/familySteps';

async function reopenInAirplaneMode() {
  const services = await launchApp({
    catalog: {
      places: [buildPlace(), buildFoodPlace({ id: 'diner' })],
      offerings: [buildOffering()],
    },
  });
  screen.unmount();
  services.connectivity.setConnected(false);
  await renderApp(services);
  return services;
}

test.each([
  ['Activities', 'Reef Cruise'],
  ['Food', 'Corner Diner'],
])('check 9: the %s list loads offline, with the offline banner', async (tabName, placeName) => {
  await reopenInAirplaneMode();

  await openTab(tabName);

  expect(screen.getByText(placeName)).toBeOnTheScreen();
  expect(screen.getByText('Offline – data from Jan 8, 2030')).toBeOnTheScreen();
});

test('check 9: Book shows "Needs connection" offline', async () => {
  const services = await reopenInAirplaneMode();
  await openActivity();

  await pressButton('Book');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(services.links.openWebPage).not.toHaveBeenCalled();
});

test('check 10: Navigate hands the coordinates of a dirt-road place to the map app', async () => {
  const coordinates = { lat: 22.0796, lng: -159.7648 };
  const services = await launchApp({
    catalog: { places: [buildPlace({ name: 'Dune Beach', roadType: 'dirt', ...coordinates })] },
  });
  await openActivity('Dune Beach');

  await pressButton('Navigate');
  await pressButton('Start voice navigation');

  expect(services.links.startNavigation.mock.calls).toEqual([[coordinates]]);
});

describe('a stored group, trip and favorite', () => {
  function launchWithVisitorData() {
    return launchApp({ members: [buildMember()], trip: buildTrip(), favorites: [buildFavorite()] });
  }

  async function deleteAllData() {
    await pressButton('My Data');
    await pressButton('Delete all my data');
  }

  test('check 11: "Delete all my data" empties the group, trip and favorites', async () => {
    const services = await launchWithVisitorData();

    await deleteAllData();
    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Add trip dates' })).toBeOnTheScreen();
    await pressButton('Family Search');
    expect(screen.getByText('Add at least one person')).toBeOnTheScreen();
    await pressButton('Back');
    await openTab('Saved');
    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('check 11: "Delete all my data" leaves the trial time unchanged', async () => {
    const services = await launchWithVisitorData();
    services.clock.advanceHours(10);

    await deleteAllData();
    await restartApp(services);
    await pressButton('Your pass and data');

    expect(screen.getByText('14 h left')).toBeOnTheScreen();
  });

  test('check 11: "Delete all my data" keeps a pass without a query to the store', async () => {
    const services = await launchWithVisitorData();
    await pressButton('Your pass and data');
    await pressButton(/^Buy 30-day pass/);
    services.billing.setStoreStatus('failing');

    await deleteAllData();
    await restartApp(services);
    await pressButton('Your pass and data');

    expect(screen.getByText('30 days left')).toBeOnTheScreen();
  });
});

test('check 12: an end date before the start date blocks saving, with a message', async () => {
  const services = await launchApp();
  await pressButton('Add trip dates');

  await pickTripDates('2030-06-03', '2030-06-02');
  await pressButton('Save dates');

  expect(screen.getByText('The end date can’t be before the start date.')).toBeOnTheScreen();
  await restartApp(services);
  expect(screen.getByRole('button', { name: 'Add trip dates' })).toBeOnTheScreen();
});
