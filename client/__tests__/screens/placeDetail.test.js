import { screen } from '@testing-library/react-native';
import {
  buildCatalog,
  buildCoupon,
  buildFoodPlace,
  buildOffering,
  buildOpeningHours,
  buildPhoto,
  buildPlace,
  buildRanking,
  buildTrip,
} from '../../../test/builders';
import { launchApp, openTab, pressButton, pressControl, runAndFlush } from '../support/launchApp';
import { openActivity } from '../support/familySteps';

const SECOND_OFFERING = buildOffering({ id: 'offering-2', providerName: 'Trade Wind Tours' });

async function launchPlaceDetail(catalog, visitorData) {
  const services = await launchApp({ catalog, ...visitorData });
  await openActivity();
  return services;
}

async function launchFoodDetail(catalog) {
  const services = await launchApp({ catalog });
  await openTab('Food');
  await pressButton('Corner Diner');
  return services;
}

describe('the content', () => {
  test('includes the region, the description and the tips', async () => {
    await launchPlaceDetail();

    expect(screen.getByText('Water · South Shore')).toBeOnTheScreen();
    expect(screen.getByText('A slow cruise along the reef.')).toBeOnTheScreen();
    expect(screen.getByText('Sit on the left for the best view.')).toBeOnTheScreen();
  });

  test('has no heading for a section without rows', async () => {
    await launchPlaceDetail({ places: [buildPlace({ tips: '' })] });

    expect(screen.getByRole('heading')).toHaveTextContent('Reef Cruise');
  });

  test.each([
    ['2029-11-05', 'Checked Nov 5, 2029'],
    [null, 'Not checked on site'],
  ])('with verifiedOn %s says "%s"', async (verifiedOn, expectedText) => {
    await launchPlaceDetail({ places: [buildPlace({ verifiedOn })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('credits and numbers each photo', async () => {
    await launchPlaceDetail({
      photos: [buildPhoto(), buildPhoto({ url: '/photos/deck.webp', credit: 'Lani K.' })],
    });

    expect(screen.getByText('Photo: Lani K.')).toBeOnTheScreen();
    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test('gives the opening hours of each weekday', async () => {
    await launchFoodDetail({
      places: [buildFoodPlace()],
      openingHours: [
        buildOpeningHours({ daysOfWeek: [5], opensAt: '17:00', closesAt: '01:00' }),
        buildOpeningHours({ daysOfWeek: [5], opensAt: '11:00', closesAt: '14:00' }),
      ],
    });

    expect(screen.getByText('11 am – 2 pm, 5 pm – 1 am')).toBeOnTheScreen();
    expect(screen.getAllByText('Closed')).toHaveLength(6);
  });

  test('is replaced by a message when an update removes the place', async () => {
    const services = await launchPlaceDetail();
    const meta = { version: 2, publishedAt: '2030-01-10T20:00:00.000Z' };
    services.catalogApi.publishCatalog(buildCatalog({ meta, places: [buildPlace({ id: 'new' })] }));

    await runAndFlush(() => services.connectivity.setConnected(false));
    await runAndFlush(() => services.connectivity.setConnected(true));

    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  });
});

describe('prices', () => {
  test('a table row gives the fares and the schedule of its provider', async () => {
    const offering = buildOffering({
      adultPrice: '129.50',
      childPrice: '80',
      childMaxAge: 12,
      departureTimes: ['14:00', '08:00'],
      daysOfWeek: [1, 2, 3, 4, 5, 6],
      seasonStart: '11-15',
      seasonEnd: '03-31',
    });
    await launchPlaceDetail({ offerings: [offering] });

    const row = screen.getByRole('button', { name: 'Leeward Sails' });
    expect(row).toHaveTextContent(/\$129\.50/);
    expect(row).toHaveTextContent(/Child to 12: \$80/);
    expect(row).toHaveTextContent(/8:00 am, 2:00 pm · Mon–Sat · Nov 15 – Mar 31/);
  });

  test.each([
    [{ category: 'beaches' }, 'Free'],
    [{ category: 'beaches', hasEntryFee: true }, 'Entry fee'],
    [{ category: 'tours' }, 'Not listed'],
  ])('without offerings, %j reads "%s"', async (fields, expectedText) => {
    await launchPlaceDetail({ places: [buildPlace(fields)] });

    expect(screen.getByText(/^(Free|Entry fee|Not listed|\$0)$/)).toHaveTextContent(expectedText);
  });

  test.each([
    [240, 330, '4–5½ h'],
    [70, 130, '1 h 10 min–2 h 10 min'],
  ])('durations of %i and %i minutes read "%s"', async (shortest, longest, expectedText) => {
    await launchPlaceDetail({
      offerings: [
        buildOffering({ durationMin: shortest }),
        { ...SECOND_OFFERING, durationMin: longest },
      ],
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('coupons', () => {
  test('show with their code through the expiry day, and not after it', async () => {
    await launchPlaceDetail({
      coupons: [
        buildCoupon({ percentOff: '10', code: 'REEF10', expiresOn: '2030-01-10' }),
        buildCoupon({ id: 'coupon-2', percentOff: '50', code: 'OLD50', expiresOn: '2030-01-09' }),
      ],
    });

    expect(screen.getByText(/^Code /)).toHaveTextContent('Code REEF10');
    expect(screen.getByText('Ends today')).toBeOnTheScreen();
  });

  test.each([
    ['online', 'Book by May 31'],
    ['print', 'Expires before your trip'],
  ])('from source %s that expire before the trip say "%s"', async (source, expectedText) => {
    const coupons = [buildCoupon({ source, percentOff: '10', expiresOn: '2030-05-31' })];
    await launchPlaceDetail({ coupons }, { trip: buildTrip() });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('a ranking opens its review page', async () => {
    const services = await launchPlaceDetail({ rankings: [buildRanking()] });

    await pressControl('link', '4.5 (100) Island Reviews');

    expect(services.links.openWebPage.mock.calls).toEqual([['https://example.com/reviews']]);
  });

  test('a ranking shows "Needs connection" offline', async () => {
    const services = await launchPlaceDetail({ rankings: [buildRanking()] });
    await runAndFlush(() => services.connectivity.setConnected(false));

    await pressControl('link', /Island Reviews/);

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  test('Book opens the page of the only provider', async () => {
    const services = await launchPlaceDetail({ offerings: [buildOffering()] });

    await pressButton('Book');

    expect(services.links.openWebPage.mock.calls).toEqual([['https://example.com/book']]);
  });

  test('Book opens Price Compare when there are several providers', async () => {
    await launchPlaceDetail({ offerings: [buildOffering(), SECOND_OFFERING] });

    await pressButton('Book');

    expect(screen.getByRole('heading', { name: 'Compare prices' })).toBeOnTheScreen();
  });

  test('Book shows a message when the browser cannot open', async () => {
    const services = await launchPlaceDetail({ offerings: [buildOffering()] });
    services.links.openWebPage.mockRejectedValue(new Error('No browser is installed'));

    await pressButton('Book');

    expect(screen.getByText('Couldn’t open that page.')).toBeOnTheScreen();
  });

  test('Book is absent without a booking URL', async () => {
    await launchPlaceDetail();

    expect(screen.queryByRole('button', { name: 'Book' })).not.toBeOnTheScreen();
  });

  test('Reserve opens the booking page of a food place', async () => {
    const bookingUrl = 'https://example.com/tables';
    const services = await launchFoodDetail({ places: [buildFoodPlace({ bookingUrl })] });

    await pressButton('Reserve');

    expect(services.links.openWebPage.mock.calls).toEqual([[bookingUrl]]);
  });
});
