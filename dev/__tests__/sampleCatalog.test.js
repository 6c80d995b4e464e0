import { existsSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import {
  calculateGroupTotal,
  compareStrings,
  createCatalogIndex,
  filterActivities,
  normalizeText,
  ROW_SCHEMAS,
} from '@kakou/core';
import { readCatalogSheets } from '@kakou/server';
import { findPublishingIssues } from '../../server/src/publishing/findPublishingIssues.js';
import { buildMember } from '../../test/builders/index.js';
import { buildSampleCatalog, CONTENT_DIRECTORY } from '../samples/buildSampleCatalog.js';
import { isOnLand } from '../samples/generator/generateLocation.js';

const today = '2030-06-01';
const catalog = await buildSampleCatalog({ today });
const content = await readCatalogSheets(CONTENT_DIRECTORY);
const realPlaceIds = new Set(content.places.map((place) => place.id));
const fictionalPlaces = catalog.places.filter((place) => !realPlaceIds.has(place.id));

function listVisiblePlaces(kind) {
  return catalog.places
    .filter((place) => place.kind === kind && place.status !== 'permanentlyClosed')
    .sort((first, second) => compareStrings(normalizeText(first.name), normalizeText(second.name)));
}

test.each([
  [650, 'activity'],
  [450, 'food'],
])('lists over %i places of kind %s', (minCount, kind) => {
  expect(listVisiblePlaces(kind).length).toBeGreaterThan(minCount);
});

test('has ten times the places at scale 10', async () => {
  const largeCatalog = await buildSampleCatalog({ today, scale: 10 });

  expect(largeCatalog.places.length).toBe(catalog.places.length * 10);
});

test('builds the same catalog from the same seed', async () => {
  expect(await buildSampleCatalog({ today })).toEqual(catalog);
});

test('builds other places from another seed', async () => {
  const otherCatalog = await buildSampleCatalog({ today, seed: 2 });

  expect(otherCatalog.places.at(-1)).not.toEqual(catalog.places.at(-1));
});

test('has a higher version on a later day', async () => {
  const laterCatalog = await buildSampleCatalog({ today: '2030-06-02' });

  expect(laterCatalog.meta.version).toBeGreaterThan(catalog.meta.version);
});

test.each([{ scale: 0 }, { today: 'June 1' }])('rejects the options %j', async (options) => {
  await expect(buildSampleCatalog(options)).rejects.toThrow(Object.keys(options)[0]);
});

test('is under 300 KB when gzipped', () => {
  expect(gzipSync(JSON.stringify(catalog)).length).toBeLessThan(300_000);
});

test('passes the publishing rules', () => {
  expect(findPublishingIssues(catalog, today)).toEqual([]);
});

test.each(Object.keys(ROW_SCHEMAS))('uses every field of %s', (collectionName) => {
  const unusedFields = Object.keys(ROW_SCHEMAS[collectionName].shape).filter((field) =>
    catalog[collectionName].every((row) => row[field] === null),
  );

  expect(unusedFields).toEqual([]);
});

test.each(['offerings', 'restrictions', 'coupons', 'rankings', 'videos', 'openingHours'])(
  'adds no %s to real places',
  (collectionName) => {
    const rows = catalog[collectionName].filter((row) => realPlaceIds.has(row.placeId));

    expect(rows).toEqual(content[collectionName]);
  },
);

test('links fictional places to subdomains of example.com only', () => {
  const otherUrls = [...catalog.places, ...catalog.offerings, ...catalog.rankings]
    .filter((row) => !realPlaceIds.has(row.placeId ?? row.id))
    .flatMap((row) => [row.url, row.bookingUrl, row.sourceUrl])
    .filter((url) => url && !new URL(url).hostname.endsWith('.example.com'));

  expect(otherUrls).toEqual([]);
});

test('gives fictional places phone numbers from the range reserved for fiction', () => {
  expect(fictionalPlaces.filter((place) => !/^808-555-01\d\d$/.test(place.phone))).toEqual([]);
});

test('locates every fictional place on land', () => {
  expect(fictionalPlaces.filter((place) => !isOnLand(place)).map((place) => place.id)).toEqual([]);
});

test('gives every place a unique name', () => {
  expect(new Set(catalog.places.map((place) => place.name)).size).toBe(catalog.places.length);
});

test('uses only artwork that the app has', () => {
  const scenes = new Set([
    ...fictionalPlaces.map((place) => `${place.artwork}.webp`),
    ...catalog.photos.map((photo) => photo.url.replace('/photos/', '')),
  ]);

  const missingFiles = [...scenes].filter(
    (fileName) => !existsSync(new URL(`../../client/assets/artwork/${fileName}`, import.meta.url)),
  );

  expect(missingFiles).toEqual([]);
});

test.each(['activity', 'food'])('rarely repeats artwork in adjacent %s rows', (kind) => {
  const places = listVisiblePlaces(kind);

  const repeats = places.filter((place, index) => place.artwork === places[index - 1]?.artwork);

  expect(repeats.length / places.length).toBeLessThan(0.05);
});

test('has both expired and active coupons', () => {
  const datedCoupons = catalog.coupons.filter((coupon) => coupon.expiresOn);

  const expiryStates = new Set(datedCoupons.map((coupon) => coupon.expiresOn < today));

  expect(expiryStates).toEqual(new Set([true, false]));
});

test('applies SAIL10 to a family on the Nā Pali snorkel sail', () => {
  const members = [38, 40, 11, 5].map((ageYears) => buildMember({ ageYears }));
  const offeringId = 'na-pali-snorkel-sail-koa-wind-charters';

  const result = calculateGroupTotal(createCatalogIndex(catalog), { offeringId, members, today });

  expect(result).toMatchObject({ total: '554.40', coupon: { code: 'SAIL10' } });
});

test('has featured tours for a group with an infant and a wheelchair user', () => {
  const members = [buildMember({ ageYears: 0 }), buildMember({ mobility: 'wheelchair' })];

  const { places } = filterActivities(createCatalogIndex(catalog), { members, trip: null });

  expect(places.map((place) => place.id)).toEqual(
    expect.arrayContaining([
      'island-helicopter-flight',
      'oceanfront-luau',
      'garden-riverboat-ride',
    ]),
  );
});
