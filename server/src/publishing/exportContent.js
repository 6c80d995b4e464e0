import { existsSync, statSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { getContent } from '../database/catalogVersions.js';
import { findPhotoBytes } from '../database/photos.js';
import { getPhotoHash } from '../photos/photoUrls.js';
import { hasSheetExtension, isWorkbookPath } from '../sheets/fileFormats.js';
import { SHEET_NAMES } from '../sheets/sheetDefinitions.js';
import { writeSheets } from '../sheets/writeSheets.js';

const PHOTO_DIRECTORY = 'photos';

/** Writes the sheets and photos of `version`, or of the newest one. Returns its number. */
export async function exportContent(database, path, { version, force = false } = {}) {
  assertSupportedPath(path);
  if (!force) assertNothingOverwritten(path);
  const { catalog, feeds } = await getContent(database, version);

  const baseDirectory = isWorkbookPath(path) ? dirname(path) : path;
  const photos = [];
  for (const photo of catalog.photos) {
    const hash = getPhotoHash(photo);
    const file = `${PHOTO_DIRECTORY}/${hash}.webp`;
    await mkdir(join(baseDirectory, PHOTO_DIRECTORY), { recursive: true });
    await writeFile(join(baseDirectory, file), await findPhotoBytes(database, { hash }));
    photos.push({ ...photo, file });
  }

  await writeSheets(path, { ...catalog, photos, feeds });
  return catalog.meta.version;
}

/** Without this check, kauai.csv or kauai.ods would be created as a directory. */
function assertSupportedPath(path) {
  const isFile = existsSync(path) ? !statSync(path).isDirectory() : hasSheetExtension(path);
  if (isFile && !isWorkbookPath(path)) {
    throw new Error(`${path}: Expected a directory for CSV sheets or an .xlsx workbook`);
  }
}

function assertNothingOverwritten(path) {
  const paths = isWorkbookPath(path)
    ? [path]
    : SHEET_NAMES.map((name) => join(path, `${name}.csv`));
  const existingPath = paths.find((candidate) => existsSync(candidate));
  if (existingPath) throw new Error(`${existingPath} exists. To overwrite it, add --force`);
}
