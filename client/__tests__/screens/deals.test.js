import { screen, within } from '@testing-library/react-native';
import { buildAdvisory, buildCoupon, buildPlace, buildTrip } from '../../../test/builders';
import { advanceMinutes, listShownNames } from '../support/guideSteps';
import { launchApp, openTab, pressButton, runAndFlush } from '../support/launchApp';

// The default clock reads January 10, 2030, at noon in Hawaii.
async function openDeals({ now, trip, ...catalog }) {
  const services = await launchApp({ catalog, now, trip });
  await openTab('Deals');
  return services;
}

function getCardText(text) {
  return within(screen.getByRole('button', { name: /Reef Cruise/ })).getByText(text);
}

test('lists active coupons by expiry, and those without one last', async () => {
  const expiryByName = {
    Kayak: null,
    Lūʻau: '2030-03-01',
    Ranch: '2030-01-09',
    Zipline: '2030-01-10',
  };
  const places = Object.keys(expiryByName).map((name, index) =>
    buildPlace({ id: `place-${index}`, name }),
  );
  const coupons = places.map(({ id, name }) =>
    buildCoupon({ id, placeId: id, expiresOn: expiryByName[name] }),
  );

  await openDeals({ places, coupons });

  expect(listShownNames(places)).toEqual(['Zipline', 'Lūʻau', 'Kayak']);
});

test.each([
  ['10% off', { percentOff: '10' }],
  ['$12.50 off', { amountOff: '12.5' }],
  ['Special offer', {}],
  ['Code REEF10', { code: 'REEF10' }],
  ['Print', { source: 'print' }],
  ['5 days left', { expiresOn: '2030-01-15' }],
  ['No expiry', { expiresOn: null }],
])('shows "%s" for %j', async (expectedText, couponOverrides) => {
  await openDeals({ coupons: [buildCoupon(couponOverrides)] });

  expect(getCardText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['online', 'Book by May 31'],
  ['print', 'Expires before your trip'],
])('marks a coupon from %s that expires before the trip', async (source, expectedText) => {
  const coupons = [buildCoupon({ source, expiresOn: '2030-05-31' })];

  await openDeals({ coupons, trip: buildTrip({ startDate: '2030-06-01' }) });

  expect(getCardText(expectedText)).toBeOnTheScreen();
});

test('shows the hazard of a place on its card', async () => {
  await openDeals({ coupons: [buildCoupon()], advisories: [buildAdvisory()] });

  expect(getCardText('Strong currents')).toBeOnTheScreen();
});

test('marks the card of a temporarily closed place', async () => {
  const places = [buildPlace({ status: 'temporarilyClosed' })];

  await openDeals({ places, coupons: [buildCoupon()] });

  expect(getCardText('Temporarily closed')).toBeOnTheScreen();
});

test('omits the coupon of a permanently closed place', async () => {
  const places = [buildPlace({ status: 'permanentlyClosed' }), buildPlace({ id: 'other' })];

  await openDeals({ places, coupons: [buildCoupon()] });

  expect(screen.getByText('No deals right now')).toBeOnTheScreen();
});

test('opens the place of a coupon', async () => {
  await openDeals({ coupons: [buildCoupon()] });

  await pressButton(/Reef Cruise/);

  expect(screen.getByRole('heading', { name: 'Reef Cruise' })).toBeOnTheScreen();
});

test('leads to Activities when there are no deals', async () => {
  await openDeals({ coupons: [] });

  await pressButton('Browse activities');

  expect(screen.getByRole('tab', { name: 'Activities' })).toBeSelected();
});

describe('midnight in Hawaii', () => {
  function openDealsBeforeMidnight(expiresOn) {
    return openDeals({ coupons: [buildCoupon({ expiresOn })], now: '2030-01-10T23:59-10:00' });
  }

  test('removes a coupon whose last day has ended', async () => {
    const services = await openDealsBeforeMidnight('2030-01-10');
    expect(getCardText('Ends today')).toBeOnTheScreen();

    await advanceMinutes(services, 1);

    expect(screen.getByText('No deals right now')).toBeOnTheScreen();
  });

  test('counts the days left down', async () => {
    const services = await openDealsBeforeMidnight('2030-01-12');
    expect(getCardText('2 days left')).toBeOnTheScreen();

    await advanceMinutes(services, 1);

    expect(getCardText('1 day left')).toBeOnTheScreen();
  });

  test('applies on foreground when it passed in the background', async () => {
    const services = await openDealsBeforeMidnight('2030-01-10');
    services.clock.advanceHours(8);

    await runAndFlush(services.appState.emitForeground);

    expect(screen.getByText('No deals right now')).toBeOnTheScreen();
  });
});
