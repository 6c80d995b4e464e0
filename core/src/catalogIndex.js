import { mergeRestrictions } from './eligibility.js';

const NO_ROWS = Object.freeze([]);

function groupRows(rows, keyField) {
  const rowsByKey = new Map();
  for (const row of rows ?? NO_ROWS) {
    const group = rowsByKey.get(row[keyField]);
    if (group) group.push(row);
    else rowsByKey.set(row[keyField], [row]);
  }
  return rowsByKey;
}

/** Returns a function from a key to its rows. The rows are grouped on its first call. */
function createRowLookup(rows, keyField) {
  let rowsByKey = null;
  return (key) => {
    rowsByKey ??= groupRows(rows, keyField);
    return rowsByKey.get(key) ?? NO_ROWS;
  };
}

/** Keeps the rows that cover the whole place, and those that name `offering`. */
export function selectApplicableRows(rows, offering) {
  if (rows.length === 0) return rows;
  return rows.filter((row) => !row.offeringId || row.offeringId === offering?.id);
}

/**
 * Builds the look-up tables for one catalog. Permanently closed places are left out of
 * `places`, `activities`, `foodPlaces` (each in the curator's order) and `getPlace`.
 * Each `get…(id)` for a collection returns that id's rows, or an empty array.
 */
export function createCatalogIndex(catalog) {
  const places = catalog.places.filter(({ status }) => status !== 'permanentlyClosed');
  const placesById = new Map(places.map((place) => [place.id, place]));
  const offeringsById = new Map(catalog.offerings.map((offering) => [offering.id, offering]));
  const getOfferings = createRowLookup(catalog.offerings, 'placeId');
  const getRestrictions = createRowLookup(catalog.restrictions, 'placeId');
  const getClosures = createRowLookup(catalog.closures, 'placeId');

  function createOption(placeId, offering) {
    const restrictions = selectApplicableRows(getRestrictions(placeId), offering);
    return {
      offering,
      hasRestrictionRow: restrictions.length > 0,
      limits: mergeRestrictions(restrictions),
      closures: selectApplicableRows(getClosures(placeId), offering),
    };
  }

  /**
   * An option is one way to visit a place: `{ offering, limits, closures, hasRestrictionRow }`.
   * A place has one option per offering; without offerings, it has one whose `offering` is null.
   */
  function createOptions(placeId) {
    const offerings = getOfferings(placeId);
    return (offerings.length > 0 ? offerings : [null]).map((offering) =>
      createOption(placeId, offering),
    );
  }

  const optionsByPlaceId = new Map(catalog.places.map(({ id }) => [id, createOptions(id)]));

  function getOptions(placeId) {
    return optionsByPlaceId.get(placeId) ?? NO_ROWS;
  }

  /** Returns the option for `offeringId`; without such an offering, the one for the place itself. */
  function getOption(placeId, offeringId) {
    const option = getOptions(placeId).find(
      ({ offering }) => (offering?.id ?? null) === offeringId,
    );
    return option ?? createOption(placeId, null);
  }

  return {
    catalog,
    places,
    activities: places.filter((place) => place.kind === 'activity'),
    foodPlaces: places.filter((place) => place.kind === 'food'),
    getPlace: (placeId) => placesById.get(placeId) ?? null,
    getOffering: (offeringId) => offeringsById.get(offeringId) ?? null,
    getOfferings,
    getOptions,
    getOption,
    getClosures,
    getCoupons: createRowLookup(catalog.coupons, 'placeId'),
    getRankings: createRowLookup(catalog.rankings, 'placeId'),
    getVideos: createRowLookup(catalog.videos, 'placeId'),
    getPhotos: createRowLookup(catalog.photos, 'placeId'),
    getOpeningHours: createRowLookup(catalog.openingHours, 'placeId'),
    getAdvisories: createRowLookup(catalog.advisories, 'placeId'),
    getPriceBands: createRowLookup(catalog.priceBands, 'offeringId'),
  };
}
