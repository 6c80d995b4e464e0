import { parseCatalog } from '@kakou/core';
import {
  buildClosure,
  buildFoodPlace,
  buildOffering,
  buildPlace,
  buildPriceBand,
  buildRestriction,
  buildTip,
} from '../../test/builders/index.js';
import { rollBackToVersion } from '../src/publishing/publish.js';
import { setUpPublishingFixture } from './support/publishingFixture.js';

const fixture = setUpPublishingFixture();
const { publishRows, getCatalog } = fixture;

function buildPlaces(count) {
  return Array.from({ length: count }, (_, index) => buildPlace({ id: `place-${index + 1}` }));
}

/** Publishes both sets of rows, and returns the places whose updatedAt the second one moved. */
async function listUpdatedPlaceIds(firstRows, secondRows) {
  await publishRows({ places: buildPlaces(2), ...firstRows });
  await publishRows({ places: buildPlaces(2), ...secondRows }, { confirmRemovals: true });
  const { meta, places } = await getCatalog(2);
  return places.filter((place) => place.updatedAt === meta.publishedAt).map((place) => place.id);
}

describe('publishing', () => {
  test('stores a catalog that the app accepts', async () => {
    await publishRows({ offerings: [buildOffering()] });

    const catalog = await getCatalog(1);
    expect(parseCatalog(catalog)).toEqual(catalog);
  });

  test('creates no version for unchanged sheets', async () => {
    await publishRows();

    expect(await publishRows()).toMatchObject({ version: 1, isPublished: false });
  });

  test.each(['UPDATE catalog_versions SET place_count = 0', 'DELETE FROM catalog_versions'])(
    'the database refuses %s',
    async (statement) => {
      await publishRows();

      await expect(fixture.database.query(statement)).rejects.toThrow('immutable');
    },
  );
});

describe('updatedAt', () => {
  test('moves for an edited place only', async () => {
    const places = [buildPlace(), buildPlace({ id: 'place-2', name: 'Renamed' })];

    expect(await listUpdatedPlaceIds({}, { places })).toEqual(['place-2']);
  });

  test("moves when a price band of the place's offering changes", async () => {
    const offerings = [buildOffering()];

    const placeIds = await listUpdatedPlaceIds(
      { offerings, priceBands: [buildPriceBand({ price: '50' })] },
      { offerings, priceBands: [buildPriceBand({ price: '55' })] },
    );

    expect(placeIds).toEqual(['place-1']);
  });

  test("moves when the place's closure is removed", async () => {
    expect(await listUpdatedPlaceIds({ closures: [buildClosure()] }, {})).toEqual(['place-1']);
  });

  test('stays when rows are only reordered', async () => {
    expect(await listUpdatedPlaceIds({}, { places: buildPlaces(2).reverse() })).toEqual([]);
  });

  test('stays when a tip with the same id changes', async () => {
    expect(await listUpdatedPlaceIds({}, { tips: [buildTip({ id: 'place-1' })] })).toEqual([]);
  });
});

describe('refusals', () => {
  test('refuses an activity without a restriction row', async () => {
    await expect(publishRows({ restrictions: [] })).rejects.toThrow(
      'places.csv, row 2, column id, value "place-1": No row of restrictions applies',
    );
  });

  test('refuses an offering that no restriction row covers', async () => {
    const offerings = [buildOffering(), buildOffering({ id: 'offering-2' })];
    const restrictions = [buildRestriction({ offeringId: 'offering-1' })];

    await expect(publishRows({ offerings, restrictions })).rejects.toThrow(
      'offerings.csv, row 3, column id, value "offering-2"',
    );
  });

  test('accepts a food place without a restriction row', async () => {
    const result = await publishRows({ places: [buildFoodPlace()], restrictions: [] });

    expect(result.isPublished).toBe(true);
  });

  test.each([
    ['no closure', []],
    ['a past closure', [buildClosure({ from: '2020-01-01', to: '2020-01-31' })]],
    ['a future closure', [buildClosure({ from: '2099-01-01', to: null })]],
  ])('refuses a temporarily closed place with %s', async (_, closures) => {
    const places = [buildPlace({ status: 'temporarilyClosed' })];

    await expect(publishRows({ places, closures })).rejects.toThrow('closes this place today');
  });

  test('accepts a temporarily closed place with a current closure', async () => {
    const places = [buildPlace({ status: 'temporarilyClosed' })];
    const closures = [buildClosure({ from: '2020-01-01', to: null })];

    expect((await publishRows({ places, closures })).isPublished).toBe(true);
  });
});

describe('removals', () => {
  beforeEach(() => publishRows({ places: buildPlaces(10) }));

  test('accepts removing a tenth of a sheet', async () => {
    expect((await publishRows({ places: buildPlaces(9) })).version).toBe(2);
  });

  test('refuses removing more than a tenth of a sheet', async () => {
    await expect(publishRows({ places: buildPlaces(8) })).rejects.toThrow(
      'places: removes 2 of 10 rows',
    );
  });

  test('accepts a large removal that is confirmed', async () => {
    const result = await publishRows({ places: buildPlaces(8) }, { confirmRemovals: true });

    expect(result.version).toBe(2);
  });

  test('counts removed rows even when as many are added', async () => {
    await expect(publishRows({ places: buildPlaces(12).slice(2) })).rejects.toThrow('removes 2');
  });

  test('does not count an edited row without an id as removed', async () => {
    const places = buildPlaces(10);
    const restrictions = places.map(({ id }) => buildRestriction({ placeId: id, minAge: 7 }));

    expect((await publishRows({ places, restrictions })).version).toBe(2);
  });
});

describe('rollback', () => {
  test('publishes the old content under a new version', async () => {
    await publishRows({ offerings: [buildOffering({ adultPrice: '100' })] });
    await publishRows({ offerings: [buildOffering({ adultPrice: '1000' })] });

    await rollBackToVersion(fixture.pool, 1);

    expect(await getCatalog()).toMatchObject({
      meta: { version: 3 },
      offerings: [{ adultPrice: '100.00' }],
    });
  });

  test('rejects a version that does not exist', async () => {
    await expect(rollBackToVersion(fixture.pool, 9)).rejects.toThrow('There is no version 9');
  });
});
