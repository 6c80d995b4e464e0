import { screen, within } from '@testing-library/react-native';
import {
  buildAdvisory,
  buildCoupon,
  buildFoodPlace,
  buildMember,
  buildOffering,
  buildPlace,
  buildRanking,
  buildRestriction,
  buildTrip,
} from '../../../test/builders';
import { launchApp, openTab, pressButton, pressControl, restartApp } from '../support/launchApp';
import { GROUP_FILTER_LABEL, setSwitch } from '../support/familySteps';

const CHILD = buildMember({ nickname: 'Kai', ageYears: 5 });
const BEACH = buildPlace({ id: 'beach', name: 'Calm Beach', category: 'beaches' });
const CHEAP_OFFERING = buildOffering({
  id: 'offering-2',
  providerName: 'Trade Wind Tours',
  adultPrice: '79.50',
});

async function launchActivities(options) {
  const services = await launchApp(options);
  await openTab('Activities');
  return services;
}

function queryRow(name = 'Reef Cruise') {
  return screen.queryByRole('button', { name });
}

function queryRowText(text) {
  return within(queryRow()).queryByText(text);
}

describe('the list', () => {
  test('holds activities in the curator’s order, without food and permanently closed places', async () => {
    const closedPier = buildPlace({ id: 'pier', name: 'Old Pier', status: 'permanentlyClosed' });
    await launchActivities({
      catalog: { places: [buildPlace(), closedPier, buildFoodPlace({ id: 'diner' }), BEACH] },
    });

    expect(screen.getAllByText(/^(Reef Cruise|Old Pier|Corner Diner|Calm Beach)$/)).toEqual([
      screen.getByText('Reef Cruise'),
      screen.getByText('Calm Beach'),
    ]);
    expect(screen.getByText('2 activities')).toBeOnTheScreen();
  });

  test('a category chip keeps only that category', async () => {
    await launchActivities({ catalog: { places: [buildPlace(), BEACH] } });

    await pressControl('radio', 'Beaches');

    expect(queryRow('Calm Beach')).toBeOnTheScreen();
    expect(queryRow()).not.toBeOnTheScreen();
  });

  test('the Free chip selects by price, not by category', async () => {
    const places = [
      buildPlace(),
      BEACH,
      buildPlace({ id: 'park', name: 'Canyon Park', category: 'free', hasEntryFee: true }),
      buildPlace({ id: 'flight', name: 'Unpriced Flight', category: 'air' }),
    ];
    await launchActivities({
      catalog: { places, offerings: [buildOffering({ adultPrice: '0' })] },
    });

    await pressControl('radio', 'Free');

    expect(screen.getByText('2 of 4 activities')).toBeOnTheScreen();
    expect(queryRow('Reef Cruise')).toBeOnTheScreen();
    expect(queryRow('Calm Beach')).toBeOnTheScreen();
  });

  test('an empty category offers to clear the filters', async () => {
    await launchActivities();
    await pressControl('radio', 'Air');
    expect(screen.getByText('No activities here')).toBeOnTheScreen();

    await pressButton('Clear filters');

    expect(queryRow()).toBeOnTheScreen();
  });
});

describe('a row', () => {
  test('shows the region and the lowest adult price', async () => {
    await launchActivities({ catalog: { offerings: [buildOffering(), CHEAP_OFFERING] } });

    expect(queryRowText(/^South Shore/)).toBeOnTheScreen();
    expect(queryRowText('from $79.50')).toBeOnTheScreen();
  });

  test('weights the ranking summary by review count', async () => {
    const rankings = [
      buildRanking({ rating: 5, reviewCount: 300 }),
      buildRanking({ site: 'Trip Notes', rating: 4, reviewCount: 1200 }),
    ];
    await launchActivities({ catalog: { rankings } });

    // (5 × 300 + 4 × 1200) / 1500
    expect(queryRowText('4.2 (1,500)')).toBeOnTheScreen();
  });

  test('has a badge for an unexpired coupon only', async () => {
    const coupons = [
      buildCoupon({ percentOff: '50', expiresOn: '2030-01-09' }),
      buildCoupon({ id: 'coupon-2', percentOff: '10', expiresOn: '2030-01-10' }),
    ];
    await launchActivities({ catalog: { offerings: [buildOffering()], coupons } });

    expect(queryRowText(/% off/)).toHaveTextContent('10% off');
  });

  test.each([
    ['a tour without offerings', { category: 'tours' }, 'Price not listed'],
    ['a hike with an entry fee', { category: 'hikes', hasEntryFee: true }, 'Entry fee'],
    [
      'a beach that takes bookings',
      { category: 'beaches', bookingUrl: 'https://example.com/book' },
      'Price not listed',
    ],
  ])('never reads as free for %s', async (_description, fields, expectedLabel) => {
    await launchActivities({ catalog: { places: [buildPlace(fields)] } });

    expect(queryRowText(expectedLabel)).toBeOnTheScreen();
    expect(queryRowText(/Free|\$0/)).not.toBeOnTheScreen();
  });

  test('marks a temporarily closed place', async () => {
    await launchActivities({ catalog: { places: [buildPlace({ status: 'temporarilyClosed' })] } });

    expect(queryRowText('Temporarily closed')).toBeOnTheScreen();
  });

  describe('with a winter hazard, in January', () => {
    const catalog = { advisories: [buildAdvisory({ seasonStart: '10-01', seasonEnd: '04-30' })] };

    test('shows the hazard without a trip', async () => {
      await launchActivities({ catalog });

      expect(queryRowText('Strong currents')).toBeOnTheScreen();
    });

    test('omits the hazard for a trip in June', async () => {
      await launchActivities({ catalog, trip: buildTrip() });

      expect(queryRowText('Strong currents')).not.toBeOnTheScreen();
    });
  });
});

describe('the group filter', () => {
  const restrictedCatalog = {
    places: [buildPlace(), BEACH],
    restrictions: [buildRestriction({ minAge: 7 })],
  };

  test('leads to Family Search while there is no group and no trip', async () => {
    await launchActivities();

    await setSwitch(GROUP_FILTER_LABEL, true);

    expect(screen.getByText('Add at least one person')).toBeOnTheScreen();
  });

  test('hides an activity that does not fit the group', async () => {
    await launchActivities({ catalog: restrictedCatalog, members: [CHILD] });

    expect(queryRow()).not.toBeOnTheScreen();
    expect(screen.getByText('1 of 2 activities')).toBeOnTheScreen();
  });

  test('stays off after a restart', async () => {
    const services = await launchActivities({ catalog: restrictedCatalog, members: [CHILD] });
    await setSwitch(GROUP_FILTER_LABEL, false);

    await restartApp(services);
    await openTab('Activities');

    expect(queryRow()).toBeOnTheScreen();
  });

  test('takes the price and the coupon badge from the offerings that passed', async () => {
    const offeringId = CHEAP_OFFERING.id;
    const catalog = {
      offerings: [buildOffering(), CHEAP_OFFERING],
      restrictions: [buildRestriction({ offeringId, minAge: 7 })],
      coupons: [buildCoupon({ offeringId, percentOff: '10' })],
    };
    await launchActivities({ catalog, members: [CHILD] });

    expect(queryRowText('from $100')).toBeOnTheScreen();
    expect(queryRowText('10% off')).not.toBeOnTheScreen();
  });

  test('keeps an offering whose season wraps the new year', async () => {
    await launchActivities({
      catalog: { offerings: [buildOffering({ seasonStart: '11-15', seasonEnd: '03-31' })] },
      trip: buildTrip({ startDate: '2027-12-27', endDate: '2028-01-02' }),
      now: '2027-12-01T22:00:00Z',
    });

    expect(queryRow()).toBeOnTheScreen();
  });

  test('names the failing rule and offers the full list when nothing fits', async () => {
    const catalog = { restrictions: restrictedCatalog.restrictions };
    await launchActivities({ catalog, members: [CHILD] });
    expect(screen.getByText('Minimum age')).toBeOnTheScreen();

    await pressButton('Show all activities');

    expect(queryRow()).toBeOnTheScreen();
  });
});
