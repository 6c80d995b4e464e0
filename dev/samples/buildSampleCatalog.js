import { fileURLToPath } from 'node:url';
import { getHawaiiDate, parseCatalog, ROW_SCHEMAS, shiftDate } from '@kakou/core';
import { readCatalogSheets } from '@kakou/server';
import { z } from 'zod';
import { convertListing } from './convertListing.js';
import { FEATURED_LISTINGS } from './featured/index.js';
import { generateListings } from './generator/generateListings.js';

export const CONTENT_DIRECTORY = fileURLToPath(new URL('../../content', import.meta.url));

const ACTIVITY_COUNT = 662;
const FOOD_PLACE_COUNT = 458;
const MAX_SCALE = 20;

const optionsSchema = z.object({
  today: z.iso.date().default(() => getHawaiiDate(new Date())),
  seed: z.int().default(1),
  scale: z.int().min(1).max(MAX_SCALE).default(1),
});

// The version is YYYYMMDD00, so a phone that stored an earlier day's samples downloads today's.
function createMeta(today) {
  return {
    version: Number(today.replaceAll('-', '')) * 100,
    publishedAt: `${shiftDate(today, -2)}T20:00:00.000Z`,
  };
}

async function readContent(updatedAt) {
  const content = await readCatalogSheets(CONTENT_DIRECTORY);
  return { ...content, places: content.places.map((place) => ({ ...place, updatedAt })) };
}

function mergeCollections(partialCatalogs) {
  return Object.fromEntries(
    Object.keys(ROW_SCHEMAS).map((name) => [
      name,
      partialCatalogs.flatMap((partialCatalog) => partialCatalog[name] ?? []),
    ]),
  );
}

/**
 * Returns a parsed catalog of the real places in content/ plus fictional businesses, whose dates
 * are relative to `today` (YYYY-MM-DD). `seed` selects the businesses, and `scale` multiplies the
 * place count.
 */
export async function buildSampleCatalog(options = {}) {
  const { today, seed, scale } = optionsSchema.parse(options);
  const meta = createMeta(today);
  const content = await readContent(meta.publishedAt);

  const writtenPlaces = [...content.places, ...FEATURED_LISTINGS];
  const countPlaces = (kind) => writtenPlaces.filter((place) => place.kind === kind).length;
  const generatedListings = generateListings({
    seed,
    activityCount: ACTIVITY_COUNT * scale - countPlaces('activity'),
    foodPlaceCount: FOOD_PLACE_COUNT * scale - countPlaces('food'),
    reservedIds: writtenPlaces.map((place) => place.id),
  });

  const samples = [...FEATURED_LISTINGS, ...generatedListings].flatMap((listing) =>
    convertListing(listing, today),
  );
  return parseCatalog({ meta, ...mergeCollections([content, ...samples]) });
}
