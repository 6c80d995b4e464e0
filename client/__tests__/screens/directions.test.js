import { fireEvent, screen } from '@testing-library/react-native';
import { buildAdvisory, buildPlace } from '../../../test/builders';
import { openPlace, setConnected } from '../support/guideSteps';
import { launchApp, pressButton, runAndFlush } from '../support/launchApp';

const COORDINATES = { lat: 22.07951, lng: -159.76482 };
const DIRECTIONS = 'Turn left at the monkeypod tree.';

async function openDirections(placeOverrides, catalog) {
  const places = [buildPlace({ ...COORDINATES, ...placeOverrides })];
  const services = await launchApp({ catalog: { places, ...catalog } });
  await openPlace('Activities', 'Reef Cruise');
  await pressButton('Navigate');
  return services;
}

function queryMap() {
  return screen.queryByText('Map at 22.07951, -159.76482');
}

function queryDrawing() {
  return screen.queryByRole('img', { name: 'Reef Cruise on a drawing of Kauaʻi' });
}

function emitMapEvent(eventName) {
  return runAndFlush(() => fireEvent(queryMap(), eventName));
}

describe('the map', () => {
  test('is covered by the drawing while it loads', async () => {
    await openDirections();

    expect(queryDrawing()).toBeOnTheScreen();
  });

  test('shows the pin once it has loaded', async () => {
    await openDirections();

    await emitMapEvent('load');

    expect(queryMap()).toBeOnTheScreen();
    expect(queryDrawing()).not.toBeOnTheScreen();
  });

  test('gives way to the drawing, the coordinates and the button when it fails', async () => {
    await openDirections();

    await emitMapEvent('error');

    expect(queryMap()).not.toBeOnTheScreen();
    expect(queryDrawing()).toBeOnTheScreen();
    expect(screen.getByText(/22\.07951, -159\.76482/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start voice navigation' })).toBeEnabled();
  });
});

describe('the driving notes', () => {
  test.each([
    ['Paved road', { roadType: 'paved' }],
    ['Dirt road', { roadType: 'dirt' }],
    ['Four-wheel drive only', { roadType: 'fourWheelDrive' }],
    ['No cell signal there', { phoneLess: true }],
    ['Temporarily closed', { status: 'temporarilyClosed' }],
    [DIRECTIONS, { directions: DIRECTIONS }],
  ])('show "%s"', async (expectedText, placeOverrides) => {
    await openDirections(placeOverrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('show a hazard', async () => {
    await openDirections({}, { advisories: [buildAdvisory()] });

    expect(screen.getByText('Strong currents')).toBeOnTheScreen();
  });

  test('omit what the catalog does not state', async () => {
    await openDirections();

    expect(screen.queryByText(/road|No cell signal|Getting there/)).not.toBeOnTheScreen();
  });
});

describe('"Start voice navigation"', () => {
  test('starts a route to the coordinates', async () => {
    const { links } = await openDirections();

    await pressButton('Start voice navigation');

    expect(links.startNavigation).toHaveBeenCalledWith(COORDINATES);
  });

  test('shows a toast when no maps app opens', async () => {
    const { links } = await openDirections();
    links.startNavigation.mockRejectedValue(new Error('No app handles the URL'));

    await pressButton('Start voice navigation');

    expect(screen.getByText('Couldn’t open a maps app.')).toBeOnTheScreen();
  });
});

describe('while offline', () => {
  test('shows "Needs connection", the coordinates and the written directions', async () => {
    await setConnected(await openDirections({ directions: DIRECTIONS }), false);

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByText(/22\.07951, -159\.76482/)).toBeOnTheScreen();
    expect(screen.getByText(DIRECTIONS)).toBeOnTheScreen();
  });

  test('shows the drawing instead of the map', async () => {
    await setConnected(await openDirections(), false);

    expect(queryMap()).not.toBeOnTheScreen();
    expect(queryDrawing()).toBeOnTheScreen();
  });

  test('"Open maps anyway" starts the route', async () => {
    const services = await openDirections();
    await setConnected(services, false);

    await pressButton('Open maps anyway');

    expect(services.links.startNavigation).toHaveBeenCalledWith(COORDINATES);
  });
});
