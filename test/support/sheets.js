import { writeSheets } from '@kakou/server';
import { buildPlace, buildRestriction } from '../builders/index.js';
import { runCatalogCommand } from './processes.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

/**
 * Writes rows as CSV sheets into a temporary directory, beside `files`. By default there is one
 * place, and each place has a restriction row, so that the sheets can be published.
 */
export async function createSheetDirectory({ places = [buildPlace()], ...rows } = {}, files = {}) {
  const directory = await createTemporaryDirectory(files);
  const restrictions = places.map((place) => buildRestriction({ placeId: place.id }));
  await writeSheets(directory, { places, restrictions, ...rows });
  return directory;
}

/** Publishes the sheets at `path` through the command line, and throws if that fails. */
export async function publishPath(path, databaseUrl) {
  const { exitCode, stderr } = await runCatalogCommand(['publish', path], { databaseUrl });
  if (exitCode !== 0) throw new Error(`publish ${path} failed: ${stderr}`);
}
