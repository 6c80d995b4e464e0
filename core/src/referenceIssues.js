import { ROW_SCHEMAS } from './catalogSchema.js';

const UNIQUE_KEYS = {
  places: ['id'],
  offerings: ['id'],
  coupons: ['id'],
  tips: ['id'],
  priceBands: ['offeringId', 'maxAge'],
};

function findDuplicateIssues(catalog) {
  const issues = [];
  for (const [collectionName, fields] of Object.entries(UNIQUE_KEYS)) {
    const seenKeys = new Set();
    const lastField = fields.at(-1);
    catalog[collectionName].forEach((row, rowIndex) => {
      const key = fields.map((field) => row[field]).join('\n');
      if (seenKeys.has(key)) {
        const path = [collectionName, rowIndex, lastField];
        issues.push({ path, message: `duplicate ${fields.join(' and ')}`, value: row[lastField] });
      }
      seenKeys.add(key);
    });
  }
  return issues;
}

function findDanglingIssues(catalog) {
  const placeIds = new Set(catalog.places.map((place) => place.id));
  const offeringsById = new Map(catalog.offerings.map((offering) => [offering.id, offering]));
  const issues = [];

  for (const collectionName of Object.keys(ROW_SCHEMAS)) {
    catalog[collectionName].forEach((row, rowIndex) => {
      function addIssue(field, message) {
        issues.push({ path: [collectionName, rowIndex, field], message, value: row[field] });
      }

      if (row.placeId && !placeIds.has(row.placeId)) addIssue('placeId', 'no place has this id');
      if (!row.offeringId) return;
      const offering = offeringsById.get(row.offeringId);
      if (!offering) {
        addIssue('offeringId', 'no offering has this id');
      } else if (row.placeId && offering.placeId !== row.placeId) {
        addIssue('offeringId', `the offering belongs to place "${offering.placeId}"`);
      }
    });
  }
  return issues;
}

/** Lists duplicate ids and dangling references in a catalog that has every collection. */
export function findReferenceIssues(catalog) {
  return [...findDuplicateIssues(catalog), ...findDanglingIssues(catalog)];
}
