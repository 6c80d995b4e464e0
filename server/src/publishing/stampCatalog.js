const SHEETS_WITHOUT_PLACE = ['tips', 'feeds'];

/** Gives `catalog` its `meta`, and moves `updatedAt` for the places that `diff` touches. */
export function stampCatalog(catalog, { previousCatalog, diff, publishedAt }) {
  const changedPlaceIds = findChangedPlaceIds(diff, [
    ...(previousCatalog?.offerings ?? []),
    ...catalog.offerings,
  ]);
  const previousTimes = new Map(
    previousCatalog?.places.map((place) => [place.id, place.updatedAt]),
  );

  return {
    ...catalog,
    meta: { version: (previousCatalog?.meta.version ?? 0) + 1, publishedAt },
    places: catalog.places.map((place) => ({
      ...place,
      updatedAt: changedPlaceIds.has(place.id) ? publishedAt : previousTimes.get(place.id),
    })),
  };
}

/** A place changes with its own row, and with every row that belongs to it or to its offerings. */
function findChangedPlaceIds(diff, offerings) {
  const placeIdsByOfferingId = new Map(offerings.map(({ id, placeId }) => [id, placeId]));
  return new Set(
    diff
      .filter(({ sheetName }) => !SHEETS_WITHOUT_PLACE.includes(sheetName))
      .flatMap(({ added, removed, changed }) => [
        ...added,
        ...removed,
        ...changed.flatMap(({ before, after }) => [before, after]),
      ])
      .map((row) => row.placeId ?? row.id ?? placeIdsByOfferingId.get(row.offeringId)),
  );
}
