import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCoupon,
  buildFavorite,
  buildFoodPlace,
  buildOffering,
  buildPlace,
  buildRanking,
  buildVideo,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openPlace, publishUpdate, setConnected } from '../support/guideSteps';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAndFlush,
} from '../support/launchApp';

const BANNER = 'Offline – data from Jan 8, 2030';

const catalog = {
  places: [
    buildPlace(),
    buildFoodPlace({ id: 'diner', bookingUrl: 'https://example.com/table', phone: '808-555-0142' }),
  ],
  offerings: [buildOffering()],
  coupons: [buildCoupon()],
  rankings: [buildRanking()],
  videos: [buildVideo()],
};

describe('a launch without a connection', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({ catalog, favorites: [buildFavorite()] });
    await setConnected(services, false);
    await restartApp(services);
  });

  test.each([
    ['Activities', 'Reef Cruise'],
    ['Food', 'Corner Diner'],
    ['Deals', 'Book direct and save'],
    ['Saved', 'Reef Cruise'],
  ])('shows %s under the banner', async (tabName, expectedText) => {
    await openTab(tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  test('searches under the banner', async () => {
    await pressButton('Search the guide');
    await runAndFlush(() => fireEvent.changeText(screen.getByRole('searchbox'), 'hawaiian'));

    expect(screen.getByText('Corner Diner')).toBeOnTheScreen();
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  test('answers Reserve with "Needs connection"', async () => {
    await openPlace('Food', 'Corner Diner');

    await pressButton('Reserve');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(services.links.openWebPage).not.toHaveBeenCalled();
  });

  test('answers a review link with "Needs connection"', async () => {
    await openPlace('Activities', 'Reef Cruise');
    const initialCount = screen.queryAllByText('Needs connection').length;

    await pressControl('link', /Island Reviews/);

    expect(screen.getAllByText('Needs connection')).toHaveLength(initialCount + 1);
    expect(services.links.openWebPage).not.toHaveBeenCalled();
  });

  test('still places a call', async () => {
    await openPlace('Food', 'Corner Diner');

    await pressButton('Call');

    expect(services.links.callPhone).toHaveBeenCalledWith('808-555-0142');
  });

  test('hides the banner when the connection returns', async () => {
    await setConnected(services, true);

    expect(screen.queryByText(BANNER)).not.toBeOnTheScreen();
  });

  test('downloads a newer catalog when the connection returns', async () => {
    publishUpdate(services, catalog);

    await setConnected(services, true);

    expect(screen.getByText('Guide updated Jan 10, 2030')).toBeOnTheScreen();
  });
});

test('checks again when the connection returned during a request that then fails', async () => {
  const services = await launchApp();
  let rejectRequest;
  services.catalogApi.fetchMeta.mockReturnValueOnce(
    new Promise((resolve, reject) => {
      rejectRequest = reject;
    }),
  );
  await restartApp(services);
  await setConnected(services, false);
  await setConnected(services, true);

  await runAndFlush(() => rejectRequest(new Error('The request timed out')));

  expect(screen.queryByText(BANNER)).not.toBeOnTheScreen();
});

describe('when only the content server is down', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({ catalog });
    services.catalogApi.setServerDown(true);
    await restartApp(services);
    await openPlace('Activities', 'Reef Cruise');
  });

  test('the banner shows, and nothing needs a connection', () => {
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
    expect(screen.queryByText('Needs connection')).not.toBeOnTheScreen();
  });

  test('Book opens the booking page', async () => {
    await pressButton('Book');

    expect(services.links.openWebPage).toHaveBeenCalledWith('https://example.com/book');
  });

  test('a review link opens', async () => {
    await pressControl('link', /Island Reviews/);

    expect(services.links.openWebPage).toHaveBeenCalledWith('https://example.com/reviews');
  });

  test('a video plays', async () => {
    await pressButton(/A morning on the reef/);

    expect(screen.getByText('Playing youtube abcdefghijk')).toBeOnTheScreen();
  });

  test('navigation starts', async () => {
    await pressButton('Navigate');
    await pressButton('Start voice navigation');

    expect(services.links.startNavigation).toHaveBeenCalledTimes(1);
  });

  test('the banner goes on foreground once the server is back', async () => {
    services.catalogApi.setServerDown(false);

    await runAndFlush(services.appState.emitForeground);

    expect(screen.queryByText(BANNER)).not.toBeOnTheScreen();
  });
});

describe('a first launch without a connection', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    services.connectivity.setConnected(false);
    await renderApp(services);
    await pressButton('Start exploring');
  });

  test.each(['Home', 'Saved'])('says on %s why there is no guide', async (tabName) => {
    await openTab(tabName);

    expect(screen.getByText(/^Your phone is offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('downloads the guide when the connection returns', async () => {
    await setConnected(services, true);

    expect(screen.getByText('Guide updated Jan 8, 2030')).toBeOnTheScreen();
  });
});
