import { screen } from '@testing-library/react-native';
import { buildFoodPlace, buildPlace } from '../../../test/builders';
import { listShownNames } from '../support/guideSteps';
import { launchApp, openTab, pressButton, pressControl, runAndFlush } from '../support/launchApp';

// All on one meridian, where a degree of latitude is 69.1 miles.
const places = [
  buildPlace({ id: 'far', name: 'Anini Reef', lat: 22.2 }),
  buildPlace({ id: 'near', name: 'Wailua Paddle', lat: 21.92 }),
  buildFoodPlace({ id: 'far-food', name: 'Basil House', lat: 22.2 }),
  buildFoodPlace({ id: 'near-food', name: 'Wok Stop', lat: 21.92 }),
];
const IN_THE_SOUTH = { status: 'found', position: { lat: 21.9, lng: -159.47 } };
const IN_THE_NORTH = { status: 'found', position: { lat: 22.21, lng: -159.47 } };
const BY_NAME = ['Anini Reef', 'Wailua Paddle'];
const BY_DISTANCE = ['Wailua Paddle', 'Anini Reef'];

function pressNearMe() {
  return pressControl('switch', 'Near me');
}

async function startNearMe(locationResult, tabName = 'Activities') {
  const services = await launchApp({ catalog: { places } });
  services.location.getPosition.mockResolvedValue(locationResult);
  await openTab(tabName);
  await pressNearMe();
  return services;
}

function createDeferredResult() {
  let resolveResult;
  const promise = new Promise((resolve) => {
    resolveResult = resolve;
  });
  return { promise, resolveResult };
}

test('does not ask for the location before "Near me" is tapped', async () => {
  const { appState, location } = await launchApp({ catalog: { places } });

  await openTab('Activities');
  await openTab('Food');
  await runAndFlush(appState.emitForeground);

  expect(location.getPosition).not.toHaveBeenCalled();
});

test.each([
  ['Activities', BY_DISTANCE],
  ['Food', ['Wok Stop', 'Basil House']],
])('sorts %s nearest first', async (tabName, expectedNames) => {
  await startNearMe(IN_THE_SOUTH, tabName);

  expect(listShownNames(places)).toEqual(expectedNames);
});

test('shows the distance on each row', async () => {
  await startNearMe(IN_THE_SOUTH);

  expect(screen.getByRole('button', { name: /Wailua Paddle/ })).toHaveTextContent(/1\.4 mi/);
  expect(screen.getByRole('button', { name: /Anini Reef/ })).toHaveTextContent(/21 mi/);
});

test('sorts by name, without distances, after a second tap', async () => {
  await startNearMe(IN_THE_SOUTH);

  await pressNearMe();

  expect(listShownNames(places)).toEqual(BY_NAME);
  expect(screen.queryByText(/\d mi\b/)).not.toBeOnTheScreen();
});

test('ignores a position that arrives after it was switched off', async () => {
  const { promise, resolveResult } = createDeferredResult();
  await startNearMe(promise);
  await pressNearMe();

  await runAndFlush(() => resolveResult(IN_THE_SOUTH));

  expect(listShownNames(places)).toEqual(BY_NAME);
});

test('does not keep the old distances after a drive with the app in the background', async () => {
  const { appState, clock, location } = await startNearMe(IN_THE_SOUTH);
  location.getPosition.mockResolvedValue(IN_THE_NORTH);
  clock.advanceHours(2);

  await runAndFlush(appState.emitForeground);

  expect(screen.queryByText(/1\.4 mi/)).not.toBeOnTheScreen();
});

test.each([
  ['denied', /isn’t allowed to use your location/],
  ['disabled', /Location is switched off/],
  ['timeout', /couldn’t find your location in time/],
])('sorts by name and says why for the status "%s"', async (status, expectedReason) => {
  await startNearMe({ status });

  expect(listShownNames(places)).toEqual(BY_NAME);
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Near me' })).not.toBeChecked();
});

test('opens Settings after a denied permission', async () => {
  const { links } = await startNearMe({ status: 'denied' });

  await pressButton('Open Settings');

  expect(links.openSettings).toHaveBeenCalledTimes(1);
});

test('drops the notice when the permission was granted in Settings', async () => {
  const { appState, location } = await startNearMe({ status: 'denied' });
  await pressButton('Open Settings');
  location.getPosition.mockResolvedValue(IN_THE_SOUTH);

  await runAndFlush(appState.emitForeground);

  expect(screen.queryByText(/isn’t allowed to use your location/)).not.toBeOnTheScreen();
});

test('sorts by distance when "Try again" finds the position', async () => {
  const { location } = await startNearMe({ status: 'timeout' });
  location.getPosition.mockResolvedValue(IN_THE_SOUTH);

  await pressButton('Try again');

  expect(listShownNames(places)).toEqual(BY_DISTANCE);
});
