import { screen } from '@testing-library/react-native';
import {
  buildAdvisory,
  buildFoodPlace,
  buildMember,
  buildOffering,
  buildPlace,
  buildRestriction,
  buildTrip,
} from '../../../test/builders';
import { launchApp, pressButton, restartApp } from '../support/launchApp';

const BEACH = buildPlace({ name: 'Calm Beach', category: 'beaches' });
const CHILD = buildMember({ id: 'member-2', nickname: 'Kai', ageYears: 5 });
const TWO_OFFERINGS = [
  buildOffering(),
  buildOffering({ id: 'offering-2', providerName: 'Trade Wind Tours' }),
];

test('shows the date on which the guide was updated', async () => {
  await launchApp();

  expect(screen.getByText('Guide updated Jan 8, 2030')).toBeOnTheScreen();
});

test('gives the update date in Hawaii time', async () => {
  await launchApp({ catalog: { meta: { version: 1, publishedAt: '2030-01-09T05:00:00.000Z' } } });

  expect(screen.getByText('Guide updated Jan 8, 2030')).toBeOnTheScreen();
});

test.each(['Family Search', 'Activities', 'Food', 'Deals'])(
  'the %s shortcut opens its screen',
  async (name) => {
    await launchApp();

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

describe('the trip card', () => {
  const catalog = {
    places: [
      buildPlace(),
      { ...BEACH, id: 'beach' },
      { ...BEACH, id: 'cove', name: 'North Cove', region: 'north' },
    ],
    restrictions: [buildRestriction({ minAge: 7 })],
  };
  const members = [buildMember(), CHILD];

  test('leads to step 1 of Family Search without a group', async () => {
    await launchApp();

    await pressButton('Tell us who’s coming');

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('leads straight to the results with a group', async () => {
    await launchApp({ catalog, members });

    await pressButton('See what fits');

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });

  test('shows the dates, the group size and the match count after a restart', async () => {
    const services = await launchApp({ catalog, members, trip: buildTrip() });

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Jun 1 – 3' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit your group: 2 people' })).toBeOnTheScreen();
    expect(screen.getByText('2 things you can all do')).toBeOnTheScreen();
  });

  test('a region opens the list of the activities that it counts', async () => {
    await launchApp({ catalog, members });

    await pressButton('South Shore: 1 activity');

    expect(screen.getByText('1 of 3 activities')).toBeOnTheScreen();
    expect(screen.getByText('Calm Beach')).toBeOnTheScreen();
  });
});

describe('the carousels', () => {
  test.each([
    ['Free to enjoy', { places: [BEACH] }],
    ['Tours worth comparing', { places: [buildPlace()], offerings: TWO_OFFERINGS }],
    ['Where to eat', { places: [buildFoodPlace()] }],
  ])('"%s" shows a card that opens its place', async (title, catalog) => {
    const { name } = catalog.places[0];
    await launchApp({ catalog });
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test.each([
    ['a free place', { places: [BEACH] }],
    ['a tour', { places: [buildPlace()], offerings: TWO_OFFERINGS }],
    ['a food place', { places: [buildFoodPlace()] }],
  ])('leave out %s with a hazard in season', async (_description, catalog) => {
    await launchApp({ catalog: { ...catalog, advisories: [buildAdvisory()] } });

    expect(screen.queryByText(catalog.places[0].name)).not.toBeOnTheScreen();
  });

  test('keep a place whose hazard is in season today but not during the trip', async () => {
    const advisories = [buildAdvisory({ seasonStart: '10-01', seasonEnd: '04-30' })];
    await launchApp({ catalog: { places: [BEACH], advisories }, trip: buildTrip() });

    expect(screen.getByText('Calm Beach')).toBeOnTheScreen();
  });

  test('leave out a place whose hazard season starts on the last trip day', async () => {
    const advisories = [buildAdvisory({ seasonStart: '06-03', seasonEnd: '08-31' })];
    await launchApp({ catalog: { places: [BEACH], advisories }, trip: buildTrip() });

    expect(screen.queryByText('Calm Beach')).not.toBeOnTheScreen();
  });

  test('leave out a place that does not fit the group', async () => {
    const restrictions = [buildRestriction({ minAge: 7 })];
    await launchApp({ catalog: { places: [BEACH], restrictions }, members: [CHILD] });

    expect(screen.queryByText('Calm Beach')).not.toBeOnTheScreen();
  });

  test('hide the free section when the only beach has an entry fee', async () => {
    await launchApp({ catalog: { places: [{ ...BEACH, hasEntryFee: true }] } });

    expect(screen.queryByText('Free to enjoy')).not.toBeOnTheScreen();
  });

  test('"See all" of the free section opens Activities on the Free chip', async () => {
    await launchApp({ catalog: { places: [BEACH] } });

    await pressButton('See all');

    expect(screen.getByRole('radio', { name: 'Free' })).toBeChecked();
  });
});
