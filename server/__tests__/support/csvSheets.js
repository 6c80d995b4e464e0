import Papa from 'papaparse';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory.js';
import { readSheets, SheetError } from '../../src/index.js';

/** One valid row per sheet, as the text of its cells. */
export const DEFAULT_CELLS = {
  places: {
    id: 'reef',
    kind: 'activity',
    name: 'Reef Cruise',
    category: 'water',
    region: 'south',
    lat: '21.9',
    lng: '-159.47',
    status: 'open',
  },
  offerings: {
    id: 'reef-morning',
    placeId: 'reef',
    providerName: 'Leeward Sails',
    adultPrice: '100',
    durationMin: '120',
    daysOfWeek: 'Mon-Sun',
    bookingUrl: 'https://example.com/book',
  },
  restrictions: { placeId: 'reef', mobilityRequired: 'any' },
  closures: { placeId: 'reef', from: '2020-01-01', reason: 'Dock repairs' },
  coupons: { id: 'reef-deal', placeId: 'reef', description: 'Book direct', source: 'online' },
  rankings: {
    placeId: 'reef',
    site: 'Island Reviews',
    rating: '4.5',
    reviewCount: '10',
    url: 'https://example.com/reviews',
  },
  openingHours: { placeId: 'reef', daysOfWeek: 'Daily', opensAt: '11:00', closesAt: '21:00' },
};

/** Returns CSV text with one row per entry of `overrides`, each on top of the sheet's defaults. */
export function formatCsv(sheetName, overrides = [{}], options = {}) {
  const rows = overrides.map((cells) => ({ ...DEFAULT_CELLS[sheetName], ...cells }));
  return Papa.unparse(rows, { newline: '\n', ...options });
}

/** Reads a directory that holds `files`, and the default places.csv unless they replace it. */
export async function readFiles(files, options) {
  const directory = await createTemporaryDirectory({ 'places.csv': formatCsv('places'), ...files });
  return readSheets(directory, options);
}

/** Reads the value of one cell; `columnPath` is like `offerings.adultPrice`. */
export async function readCell(columnPath, text, options) {
  const [sheetName, columnName] = columnPath.split('.');
  const csv = formatCsv(sheetName, [{ [columnName]: text }]);
  const { catalog } = await readFiles({ [`${sheetName}.csv`]: csv }, options);
  return catalog[sheetName][0][columnName];
}

/** Returns the issues with which `reading` rejects; none if it resolves. */
export async function collectIssues(reading) {
  try {
    await reading;
    return [];
  } catch (error) {
    if (!(error instanceof SheetError)) throw error;
    return error.issues;
  }
}
