import { createCatalogIndex, findClosure } from '@kakou/core';

/**
 * Lists, as `{ path, message }`, what a valid catalog may hold but a published one must not.
 * `today` is YYYY-MM-DD in Hawaii.
 */
export function findPublishingIssues(catalog, today) {
  const catalogIndex = createCatalogIndex(catalog);
  const offeringIndexes = new Map(catalog.offerings.map((offering, index) => [offering, index]));
  const issues = [];

  catalog.places.forEach((place, placeIndex) => {
    if (place.status === 'permanentlyClosed') return;
    const options = catalogIndex.getOptions(place.id);

    if (place.kind === 'activity') {
      for (const { offering } of options.filter((option) => !option.hasRestrictionRow)) {
        issues.push({
          path: offering
            ? ['offerings', offeringIndexes.get(offering), 'id']
            : ['places', placeIndex, 'id'],
          message: `No row of restrictions applies to this ${offering ? 'offering' : 'activity'}. Add one, even if it sets no limit`,
        });
      }
    }

    const isClosedToday = options.every((option) => findClosure(option.closures, today));
    if (place.status === 'temporarilyClosed' && !isClosedToday) {
      issues.push({
        path: ['places', placeIndex, 'status'],
        message: `No row of closures closes this place today (${today}). Add one, or set it to open`,
      });
    }
  });
  return issues;
}
