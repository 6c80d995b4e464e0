import { CatalogError, parseCatalog, parseCatalogMeta } from '@kakou/core';
import {
  buildAdvisory,
  buildCatalog,
  buildClosure,
  buildCoupon,
  buildOffering,
  buildOpeningHours,
  buildPhoto,
  buildPlace,
  buildPriceBand,
  buildRanking,
  buildRestriction,
  buildTip,
  buildVideo,
} from '../../test/builders/index.js';

const ROW_BUILDERS = {
  places: buildPlace,
  offerings: buildOffering,
  restrictions: (fields) => buildRestriction({ minAge: 5, minWeightKg: 20, ...fields }),
  closures: buildClosure,
  coupons: buildCoupon,
  rankings: buildRanking,
  videos: buildVideo,
  photos: buildPhoto,
  priceBands: buildPriceBand,
  openingHours: buildOpeningHours,
  advisories: buildAdvisory,
  tips: buildTip,
};

function buildCatalogWithRows(collection, ...rows) {
  return buildCatalog({
    offerings: [buildOffering()],
    [collection]: rows.map(ROW_BUILDERS[collection]),
  });
}

function getParseError(value) {
  try {
    parseCatalog(value);
  } catch (error) {
    return error;
  }
  throw new Error('Expected parseCatalog to throw');
}

describe('a valid catalog', () => {
  test.each([undefined, null])(
    'gets an empty array for an optional collection that is %s',
    (photos) => {
      expect(parseCatalog(buildCatalog({ photos })).photos).toEqual([]);
    },
  );

  test('gets null for an absent optional field', () => {
    expect(parseCatalog(buildCatalog()).places[0].bookingUrl).toBeNull();
  });

  test('loses its unknown fields', () => {
    const { places } = parseCatalog(buildCatalogWithRows('places', { addedLater: true }));

    expect(places[0]).not.toHaveProperty('addedLater');
  });

  test('gets a decimal string for a price given as a number', () => {
    const { offerings } = parseCatalog(buildCatalogWithRows('offerings', { adultPrice: 129.5 }));

    expect(offerings[0].adultPrice).toBe('129.5');
  });

  test('is unchanged by a second parse of its JSON', () => {
    const collections = Object.entries(ROW_BUILDERS).map(([name, buildRow]) => [
      name,
      [buildRow()],
    ]);
    const catalog = parseCatalog(buildCatalog(Object.fromEntries(collections)));

    expect(parseCatalog(JSON.parse(JSON.stringify(catalog)))).toEqual(catalog);
  });
});

describe('an invalid catalog', () => {
  test.each([
    ['places', 'name', ' '],
    ['places', 'region', 'middle'],
    ['places', 'category', 'Thai'],
    ['places', 'lat', 91],
    ['places', 'priceLevel', 5],
    ['places', 'bookingUrl', 'http://example.com'],
    ['places', 'sourceUrl', 'javascript:alert(1)'],
    ['places', 'phone', 'call us'],
    ['places', 'updatedAt', '2030-01-08'],
    ['offerings', 'adultPrice', '-1'],
    ['offerings', 'adultPrice', '$10'],
    ['offerings', 'adultPrice', undefined],
    ['offerings', 'taxPercent', '100.5'],
    ['offerings', 'seasonStart', '02-30'],
    ['offerings', 'placeId', 'missing'],
    ['restrictions', 'maxAge', 4],
    ['restrictions', 'maxWeightKg', 19],
    ['restrictions', 'mobilityRequired', 'wheelchair'],
    ['restrictions', 'offeringId', 'missing'],
    ['closures', 'from', '2030-02-29'],
    ['closures', 'to', '2030-05-31'],
    ['coupons', 'percentOff', 101],
    ['rankings', 'rating', 5.1],
    ['rankings', 'reviewCount', -1],
    ['videos', 'host', 'other'],
    ['videos', 'videoId', '"><script>'],
    ['photos', 'url', 'https://example.com/a.webp'],
    ['photos', 'url', '//example.com/a.webp'],
    ['priceBands', 'offeringId', 'missing'],
    ['openingHours', 'opensAt', '9:00'],
    ['openingHours', 'closesAt', '24:00'],
    ['advisories', 'kind', 'note'],
  ])('reports %s[0].%s with the value %j', (collection, field, value) => {
    const { issues } = getParseError(buildCatalogWithRows(collection, { [field]: value }));

    expect(issues).toEqual([{ path: [collection, 0, field], message: expect.any(String), value }]);
  });

  test('names the path and the value in its message', () => {
    const catalog = buildCatalogWithRows('offerings', { daysOfWeek: [0, 7] });

    expect(() => parseCatalog(catalog)).toThrow(/offerings\[0\]\.daysOfWeek\[1\]: .* \(value: 7\)/);
  });

  test.each([
    ['places', 'id'],
    ['offerings', 'id'],
    ['coupons', 'id'],
    ['tips', 'id'],
    ['priceBands', 'maxAge'],
  ])('reports a duplicate in %s', (collection, field) => {
    const { issues } = getParseError(buildCatalogWithRows(collection, {}, {}));

    expect(issues.map(({ path }) => path)).toEqual([[collection, 1, field]]);
  });

  test('reports an offering that belongs to another place', () => {
    const catalog = buildCatalog({
      places: [buildPlace(), buildPlace({ id: 'place-2' })],
      offerings: [buildOffering()],
      coupons: [buildCoupon({ placeId: 'place-2', offeringId: 'offering-1' })],
    });

    expect(() => parseCatalog(catalog)).toThrow(
      'coupons[0].offeringId: the offering belongs to place "place-1"',
    );
  });

  test('reports a missing required collection', () => {
    expect(getParseError(buildCatalog({ videos: undefined })).issues[0].path).toEqual(['videos']);
  });

  test.each([[null], [undefined], ['<html>'], [[]]])(
    'is a CatalogError for the document %j',
    (value) => {
      expect(() => parseCatalog(value)).toThrow(CatalogError);
    },
  );

  test('keeps the message short for many long values', () => {
    const rows = Array(200).fill({ name: 'x'.repeat(5000) });

    const { message } = getParseError(buildCatalogWithRows('places', ...rows));

    expect(message).toContain('issue count: 200');
    expect(message.length).toBeLessThan(1500);
  });
});

describe('parseCatalogMeta', () => {
  const { meta } = buildCatalog();

  test('returns the version and the publication time', () => {
    expect(parseCatalogMeta({ ...meta, addedLater: true })).toEqual(meta);
  });

  test('rejects a version that is not an integer', () => {
    expect(() => parseCatalogMeta({ ...meta, version: '8' })).toThrow(/version: .* \(value: "8"\)/);
  });
});
