import { screen } from '@testing-library/react-native';
import {
  buildClosure,
  buildCoupon,
  buildMember,
  buildOffering,
  buildPlace,
  buildRestriction,
  buildTrip,
} from '../../../test/builders';
import { launchApp, openTab, pressButton } from '../support/launchApp';
import {
  openActivity,
  openPriceCompare,
  pickTripDates,
  runFamilySearch,
} from '../support/familySteps';

// Each check restricts Reef Cruise. The beach has no rules, so it shows that the list is rendered.
const PLACES = [buildPlace(), buildPlace({ id: 'beach', name: 'Calm Beach', category: 'beaches' })];
const ADULT = buildMember({ ageYears: 40 });
const CHILD = buildMember({ id: 'member-2', nickname: 'Kai', ageYears: 5 });

function expectOnlyBeachListed() {
  expect(screen.getByText('Calm Beach')).toBeOnTheScreen();
  expect(screen.queryByText('Reef Cruise')).not.toBeOnTheScreen();
}

describe('an activity with minAge 7, and a group aged 40 and 5', () => {
  beforeEach(() =>
    launchApp({
      catalog: { places: PLACES, restrictions: [buildRestriction({ minAge: 7 })] },
      members: [ADULT, CHILD],
    }),
  );

  test('check 4: Family Search excludes the activity', async () => {
    await runFamilySearch();

    expectOnlyBeachListed();
  });

  test('check 4: the banner on Place Detail names the child and the age rule', async () => {
    await openActivity();

    expect(screen.getByText('Kai is 5. The minimum age is 7.')).toBeOnTheScreen();
  });
});

describe('an activity with minHeightCm 120, and a member without a height', () => {
  beforeEach(() =>
    launchApp({
      catalog: { places: PLACES, restrictions: [buildRestriction({ minHeightCm: 120 })] },
      members: [buildMember({ heightCm: null })],
    }),
  );

  test('check 5: Family Search excludes the activity', async () => {
    await runFamilySearch();

    expectOnlyBeachListed();
  });

  test('check 5: Place Detail flags the activity "height needed"', async () => {
    await openActivity();

    expect(screen.getByText(/^Noa: height needed/)).toBeOnTheScreen();
  });
});

// June 2, 2030 is a Sunday.
describe('an offering that runs only on Sundays, and a trip of Jun 1–3', () => {
  beforeEach(() =>
    launchApp({
      catalog: { places: PLACES, offerings: [buildOffering({ daysOfWeek: [0] })] },
      trip: buildTrip({ startDate: '2030-06-01', endDate: '2030-06-03' }),
    }),
  );

  test('check 6: the activity is kept', async () => {
    await openTab('Activities');

    expect(screen.getByText('Reef Cruise')).toBeOnTheScreen();
  });

  test('check 6: the activity is removed when the trip changes to Jun 3–4', async () => {
    await pressButton('Jun 1 – 3');
    await pickTripDates('2030-06-03', '2030-06-04');
    await pressButton('Save dates');
    await openTab('Activities');

    expectOnlyBeachListed();
  });
});

describe('an activity with a closure that covers the whole trip', () => {
  beforeEach(() =>
    launchApp({
      catalog: {
        places: PLACES,
        offerings: [buildOffering()],
        closures: [buildClosure({ from: '2030-06-01', to: '2030-06-03' })],
      },
      members: [ADULT],
      trip: buildTrip({ startDate: '2030-06-01', endDate: '2030-06-03' }),
    }),
  );

  test('check 7: the filtered Activities list hides the activity', async () => {
    await openTab('Activities');

    expectOnlyBeachListed();
  });

  test('check 7: Family Search hides the activity', async () => {
    await runFamilySearch();

    expectOnlyBeachListed();
  });
});

test('check 8: 2 adults at $100, 1 child at $50 and a 10% coupon total $225.00', async () => {
  await launchApp({
    catalog: {
      offerings: [buildOffering({ adultPrice: '100', childPrice: '50', childMaxAge: 12 })],
      coupons: [buildCoupon({ percentOff: '10' })],
    },
    members: [ADULT, buildMember({ id: 'member-3', nickname: 'Lani' }), CHILD],
  });

  await openPriceCompare();

  expect(screen.getByText('$225.00')).toBeOnTheScreen();
});
