import { screen } from '@testing-library/react-native';
import {
  buildAdvisory,
  buildCoupon,
  buildMember,
  buildOffering,
  buildPriceBand,
  buildRestriction,
  buildTrip,
} from '../../../test/builders';
import { launchApp, pressButton, runAndFlush } from '../support/launchApp';
import { fillFields, openPriceCompare, scopeToAncestor } from '../support/familySteps';

const BEST_LABEL = 'Best for your group';
const SECOND_OFFERING = buildOffering({
  id: 'offering-2',
  providerName: 'Trade Wind Tours',
  adultPrice: '90',
  bookingUrl: 'https://example.com/trade-wind',
});

function buildGroup(ages) {
  return ages.map((ageYears, index) =>
    buildMember({ id: `member-${index}`, nickname: `Person ${index + 1}`, ageYears }),
  );
}

/** By default there is one offering at $100, and a group of two adults. */
async function launchPriceCompare(catalog, { ages = [40, 40], ...options } = {}) {
  const services = await launchApp({
    catalog: { offerings: [buildOffering()], ...catalog },
    members: buildGroup(ages),
    ...options,
  });
  await openPriceCompare();
  return services;
}

function scopeToCard(providerName) {
  return scopeToAncestor(screen.getByRole('heading', { name: providerName }), (scope) =>
    scope.queryByText('Duration'),
  );
}

function getGroupTotal() {
  return screen.getByText(/^\$[\d,]+\.\d\d for \d+$/);
}

describe('the offerings', () => {
  test('are sorted by adult price as a number', async () => {
    await launchPriceCompare({ offerings: [buildOffering(), SECOND_OFFERING] });

    expect(screen.getAllByText(/^(Leeward Sails|Trade Wind Tours)$/)).toEqual([
      screen.getByText('Trade Wind Tours'),
      screen.getByText('Leeward Sails'),
    ]);
  });

  test.each([
    ['child price', '$50'],
    ['duration', '5½ h'],
    ['departure times', '8:00 am, 1:30 pm · Daily'],
  ])('show the %s', async (_fieldName, expectedText) => {
    const offering = buildOffering({
      childPrice: '50',
      childMaxAge: 12,
      durationMin: 330,
      departureTimes: ['08:00', '13:30'],
    });
    await launchPriceCompare({ offerings: [offering] });

    expect(scopeToCard('Leeward Sails').getByText(expectedText)).toBeOnTheScreen();
  });

  test('come with the hazard of their place', async () => {
    await launchPriceCompare({ advisories: [buildAdvisory()] });

    expect(screen.getByText('Strong currents')).toBeOnTheScreen();
  });

  test('each book with their own provider', async () => {
    const services = await launchPriceCompare({ offerings: [buildOffering(), SECOND_OFFERING] });

    await pressButton('Book with Trade Wind Tours');

    expect(services.links.openWebPage.mock.calls).toEqual([['https://example.com/trade-wind']]);
  });

  test('show "Needs connection" on Book while offline', async () => {
    const services = await launchPriceCompare();
    await runAndFlush(() => services.connectivity.setConnected(false));

    await pressButton('Book with Leeward Sails');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('the group total', () => {
  const ages = [72, 41, 34, 15, 5, 0];

  test('takes each fare from the smallest band that covers the age', async () => {
    const offerings = [buildOffering({ adultPrice: '88', childPrice: '30', childMaxAge: 13 })];
    const priceBands = [
      buildPriceBand({ maxAge: 6, price: '19' }),
      buildPriceBand({ maxAge: 2, price: '0' }),
    ];
    await launchPriceCompare({ offerings, priceBands }, { ages });

    expect(getGroupTotal()).toHaveTextContent('$371.00 for 6');
    expect(screen.getByText('4 × $88 + 1 × $19 + 1 × Free')).toBeOnTheScreen();
  });

  test('adds the booking fee once', async () => {
    const offerings = [buildOffering({ adultPrice: '5', bookingFee: '10' })];
    const priceBands = [buildPriceBand({ maxAge: 3, price: '0' })];
    await launchPriceCompare({ offerings, priceBands }, { ages });

    expect(getGroupTotal()).toHaveTextContent('$35.00 for 6');
    expect(screen.getByText(/\$10 booking fee/)).toBeOnTheScreen();
  });

  test('taxes the discounted fares and the fee', async () => {
    await launchPriceCompare({
      offerings: [buildOffering({ adultPrice: '649.50', bookingFee: '10', taxPercent: '4.712' })],
      coupons: [buildCoupon({ percentOff: '10' })],
    });

    // (1299 − 129.90 + 10) × 1.04712 = 1234.659192
    expect(getGroupTotal()).toHaveTextContent('$1,234.66 for 2');
  });

  test('appears once a person is added from this screen', async () => {
    await launchPriceCompare({}, { ages: [] });

    await pressButton('Add a person');
    fillFields({ Nickname: 'Noa', Age: '40' });
    await pressButton('Save person');

    expect(getGroupTotal()).toHaveTextContent('$100.00 for 1');
  });
});

describe('coupons', () => {
  const expiringCoupon = buildCoupon({ percentOff: '10', expiresOn: '2030-05-31' });

  test('only the largest saving applies, and the breakdown names it', async () => {
    await launchPriceCompare({
      coupons: [
        buildCoupon({ percentOff: '10', code: 'TEN' }),
        buildCoupon({ id: 'coupon-2', amountOff: '25', code: 'SAVE25' }),
      ],
    });

    expect(getGroupTotal()).toHaveTextContent('$175.00 for 2');
    expect(screen.getByText('$200.00 less $25.00 with SAVE25')).toBeOnTheScreen();
  });

  test.each([
    ['2030-06-01T09:59:00Z', '$180.00 for 2'],
    ['2030-06-01T10:00:00Z', '$200.00 for 2'],
  ])('expire at midnight in Hawaii: at %s the total is %s', async (now, expectedTotal) => {
    await launchPriceCompare({ coupons: [expiringCoupon] }, { now });

    expect(getGroupTotal()).toHaveTextContent(expectedTotal);
  });

  test('an online coupon that expires before the trip applies, with "Book by"', async () => {
    await launchPriceCompare({ coupons: [expiringCoupon] }, { trip: buildTrip() });

    expect(getGroupTotal()).toHaveTextContent('$180.00 for 2');
    expect(screen.getByText('10% off · Book by May 31')).toBeOnTheScreen();
  });

  test('a print coupon that expires before the trip does not apply', async () => {
    const coupons = [{ ...expiringCoupon, source: 'print' }];
    await launchPriceCompare({ coupons }, { trip: buildTrip() });

    expect(getGroupTotal()).toHaveTextContent('$200.00 for 2');
    expect(screen.queryByText(/10% off/)).not.toBeOnTheScreen();
  });

  test('a coupon for one offering does not apply to another', async () => {
    await launchPriceCompare({
      offerings: [buildOffering(), SECOND_OFFERING],
      coupons: [buildCoupon({ offeringId: SECOND_OFFERING.id, percentOff: '10' })],
    });

    expect(scopeToCard('Trade Wind Tours').getByText('$162.00 for 2')).toBeOnTheScreen();
    expect(scopeToCard('Leeward Sails').getByText('$200.00 for 2')).toBeOnTheScreen();
  });
});

describe(`"${BEST_LABEL}"`, () => {
  function expectBestProvider(providerName) {
    expect(screen.getAllByText(BEST_LABEL)).toHaveLength(1);
    expect(scopeToCard(providerName).getByText(BEST_LABEL)).toBeOnTheScreen();
  }

  test('marks the lowest total, not the lowest adult price', async () => {
    const offerings = [buildOffering({ childPrice: '50', childMaxAge: 12 }), SECOND_OFFERING];
    await launchPriceCompare({ offerings }, { ages: [40, 5] });

    expectBestProvider('Leeward Sails');
  });

  test('skips a cheaper operator that a member cannot go with, and says who', async () => {
    const restrictions = [buildRestriction({ offeringId: SECOND_OFFERING.id, minAge: 7 })];
    const offerings = [buildOffering(), SECOND_OFFERING];
    await launchPriceCompare({ offerings, restrictions }, { ages: [40, 5] });

    expectBestProvider('Leeward Sails');
    expect(
      scopeToCard('Trade Wind Tours').getByText('Person 2 is 5. The minimum age is 7.'),
    ).toBeOnTheScreen();
  });

  test('skips a cheaper operator that does not run during the trip, and says so', async () => {
    const offerings = [buildOffering(), { ...SECOND_OFFERING, daysOfWeek: [3] }];
    await launchPriceCompare({ offerings }, { trip: buildTrip() });

    expectBestProvider('Leeward Sails');
    expect(scopeToCard('Trade Wind Tours').getByText(/^Doesn’t run/)).toBeOnTheScreen();
  });

  test('is absent when no offering fits everyone', async () => {
    await launchPriceCompare({ restrictions: [buildRestriction({ minAge: 7 })] }, { ages: [5] });

    expect(screen.queryByText(BEST_LABEL)).not.toBeOnTheScreen();
  });

  test('is absent without a group', async () => {
    await launchPriceCompare({}, { ages: [] });

    expect(screen.queryByText(BEST_LABEL)).not.toBeOnTheScreen();
  });
});
