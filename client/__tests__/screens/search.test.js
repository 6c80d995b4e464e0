import { fireEvent, screen } from '@testing-library/react-native';
import { buildFoodPlace, buildOffering, buildPlace } from '../../../test/builders';
import { listShownNames } from '../support/guideSteps';
import { launchApp, pressButton, runAndFlush } from '../support/launchApp';

const places = [
  buildPlace({ name: 'Reef Cruise' }),
  buildPlace({ id: 'park', name: 'Kōkeʻe State Park', category: 'hikes', region: 'west' }),
  buildPlace({ id: 'falls', name: 'Wailua Falls', category: 'free', region: 'east' }),
  buildPlace({ id: 'heli', name: 'Blue Helicopter', category: 'air', region: 'north' }),
  buildPlace({ id: 'gone', name: 'Sunken Ferry', status: 'permanentlyClosed' }),
  buildFoodPlace({ id: 'wok', name: 'Mom’s Wok & Grill', category: 'Thai' }),
  buildFoodPlace({ id: 'taco', name: 'West Coast Tacos', category: 'Mexican' }),
];

function getSearchBox() {
  return screen.getByRole('searchbox', { name: 'Search the guide' });
}

function enterQuery(query) {
  return runAndFlush(() => fireEvent.changeText(getSearchBox(), query));
}

beforeEach(async () => {
  await launchApp({ catalog: { places, offerings: [buildOffering()] } });
  await pressButton('Search the guide');
});

test.each([
  ['a name', 'reef cruise', 'Reef Cruise'],
  ['a prefix', 'heli', 'Blue Helicopter'],
  ['one typo', 'helicoptor', 'Blue Helicopter'],
  ['a category', 'hikes', 'Kōkeʻe State Park'],
  ['the category name that the detail shows', 'sights', 'Wailua Falls'],
  ['a cuisine', 'thai', 'Mom’s Wok & Grill'],
  ['a region', 'north shore', 'Blue Helicopter'],
  ['an operator', 'leeward', 'Reef Cruise'],
  ['a name in quotes, with an ampersand', `"mom's wok & grill"`, 'Mom’s Wok & Grill'],
])('finds a place by %s', async (_, query, expectedName) => {
  await enterQuery(query);

  expect(listShownNames(places)).toEqual([expectedName]);
});

test.each(['kokee', "Koke'e", 'Koke’e', 'KŌKEʻE'])('finds Kōkeʻe for %s', async (query) => {
  await enterQuery(query);

  expect(listShownNames(places)).toEqual(['Kōkeʻe State Park']);
});

test('lists a match in the name before a match in the region', async () => {
  await enterQuery('west');

  expect(listShownNames(places)).toEqual(['West Coast Tacos', 'Kōkeʻe State Park']);
});

test('narrows the results as the query grows', async () => {
  await enterQuery('west');
  expect(screen.getByText('2 results')).toBeOnTheScreen();

  await enterQuery('west c');

  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

test('does not find a permanently closed place', async () => {
  await enterQuery('sunken ferry');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('keeps the query after a visit to a result', async () => {
  await enterQuery('reef');

  await pressButton(/Reef Cruise/);
  expect(screen.getByRole('heading', { name: 'Reef Cruise' })).toBeOnTheScreen();
  await pressButton('Back');

  expect(getSearchBox()).toHaveDisplayValue('reef');
});

test.each([`'; DROP TABLE favorites; --`, '<b>"zzz"</b>', '🐢🌺', '.*(\\', 'constructor'])(
  'treats %s as text',
  async (query) => {
    await enterQuery(query);

    expect(screen.getByText(`No place matches “${query}”`, { exact: false })).toBeOnTheScreen();
  },
);

describe('the suggestions', () => {
  test('run their search', async () => {
    await pressButton('Helicopter');

    expect(getSearchBox()).toHaveDisplayValue('Helicopter');
    expect(listShownNames(places)).toEqual(['Blue Helicopter']);
  });

  test('omit a search that would find nothing', () => {
    expect(screen.queryByRole('button', { name: 'Snorkel' })).not.toBeOnTheScreen();
  });

  test('show when nothing matches', async () => {
    await enterQuery('igloo');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Helicopter' })).toBeOnTheScreen();
  });

  test('return when the query is cleared', async () => {
    await enterQuery('reef');

    await pressButton('Clear search');

    expect(screen.getByRole('button', { name: 'Helicopter' })).toBeOnTheScreen();
    expect(screen.queryByText('Nothing found')).not.toBeOnTheScreen();
  });
});
