import { MAX_QUERY_LENGTH, searchCatalog } from '@kakou/core';
import {
  buildCatalogIndex,
  buildFoodPlace,
  buildOffering,
  buildPlace,
} from '../../test/builders/index.js';

const catalogIndex = buildCatalogIndex({
  places: [
    buildPlace({ id: 'museum', name: 'Kōkeʻe Museum', category: 'tours', region: 'west' }),
    buildPlace({ id: 'flight', name: 'Helicopter Flight', category: 'air', region: 'east' }),
    buildPlace({ id: 'cruise', name: 'Nā Pali Cruise', region: 'west' }),
    buildPlace({ id: 'trail', name: 'Nāpali Trail', category: 'hikes', region: 'north' }),
    buildPlace({ id: 'closed', name: 'Sugar Mill', status: 'permanentlyClosed' }),
    buildFoodPlace({ id: 'diner', name: 'Anna’s Diner', category: 'Poke' }),
    buildFoodPlace({ id: 'shack', name: 'Poke Shack', category: 'Seafood' }),
  ],
  offerings: [buildOffering({ placeId: 'cruise', providerName: 'Leeward Sails' })],
});

function searchIds(query) {
  return searchCatalog(catalogIndex, query).map((place) => place.id);
}

test.each(['kokee', "Koke'e", 'Koke’e', 'Koke‘e', 'KŌKEʻE', 'Kōkeʻe'.normalize('NFD')])(
  '%s finds Kōkeʻe',
  (query) => {
    expect(searchIds(query)).toEqual(['museum']);
  },
);

test.each(['na pali', 'napali', 'Nāpa', 'pali'])('%s finds both spellings of Nā Pali', (query) => {
  expect(searchIds(query).sort()).toEqual(['cruise', 'trail']);
});

test.each([
  ['the start of a word', 'heli', 'flight'],
  ['words in any order', 'flight helicopter', 'flight'],
  ['a name without its apostrophe', 'annas', 'diner'],
  ['a category', 'hikes', 'trail'],
  ['a region', 'north shore', 'trail'],
  ['an operator', 'leeward', 'cruise'],
  ['a wrong letter', 'helicoptor', 'flight'],
  ['a missing letter', 'helicpter', 'flight'],
  ['an extra letter', 'hellicopter', 'flight'],
  ['two swapped letters', 'helicotper', 'flight'],
  ['a typo in each word', 'helicoptor flihgt', 'flight'],
])('finds a place by %s', (_, query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test('ranks a name above a category', () => {
  expect(searchIds('poke')).toEqual(['shack', 'diner']);
});

test('one letter matches names only', () => {
  expect(searchIds('s')).toEqual(['shack']);
});

test('needs every word to match', () => {
  expect(searchIds('helicopter museum')).toEqual([]);
});

test('allows no typo in a word of three letters', () => {
  expect(searchIds('aor')).toEqual([]);
});

test('does not find a permanently closed place', () => {
  expect(searchIds('sugar')).toEqual([]);
});

test.each(['', '   ', 'ʻ', '(.*', '🌺', 'constructor', '__proto__'])(
  '%j finds nothing',
  (query) => {
    expect(searchIds(query)).toEqual([]);
  },
);

test('ignores text beyond the maximum length', () => {
  expect(searchIds('heli'.padEnd(MAX_QUERY_LENGTH) + 'x'.repeat(100_000))).toEqual(['flight']);
});
