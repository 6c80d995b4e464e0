import pLimit from 'p-limit';
import { calculateHash } from '../calculateHash.js';
import { findStoredHashes, insertPhoto } from '../database/photos.js';
import { SheetError } from '../sheets/errors.js';
import { readLimitedFile } from '../sheets/readLimitedFile.js';
import { PHOTO_CONCURRENCY, resizePhoto } from './images.js';
import { createPhotoIssue } from './inspectPhotoFiles.js';
import { createPhotoUrls } from './photoUrls.js';

/**
 * Matches the photo files of `sheets` with the stored photos. Returns `content`, in which a known
 * photo has its stored URLs, and `newPhotoFiles`, which are still to be stored.
 */
export async function resolvePhotos(database, { catalog, feeds, photoFiles }) {
  const storedHashes = await findStoredHashes(
    database,
    photoFiles.map((file) => file.hash),
  );
  const newFilesByHash = new Map();
  const photos = photoFiles.map((file, rowIndex) => {
    const storedHash = storedHashes.get(file.hash);
    if (!storedHash) newFilesByHash.set(file.hash, { ...file, rowIndex });
    return { ...catalog.photos[rowIndex], ...createPhotoUrls(storedHash ?? file.hash) };
  });
  return {
    content: { catalog: { ...catalog, photos }, feeds },
    newPhotoFiles: [...newFilesByHash.values()],
  };
}

/** Resizes and inserts a few photos at a time, so that memory does not grow with their number. */
export async function storePhotos(client, photoFiles, locateIssues) {
  const issues = [];
  const limitInserts = pLimit(1);
  await pLimit(PHOTO_CONCURRENCY).map(photoFiles, async ({ path, hash, rowIndex }) => {
    let images;
    try {
      images = await resizePhotoFile(path, hash);
    } catch (error) {
      issues.push(createPhotoIssue(rowIndex, error));
      return;
    }
    await limitInserts(() => insertPhoto(client, { hash, ...images }));
  });
  if (issues.length > 0) throw new SheetError(locateIssues(issues));
}

async function resizePhotoFile(path, expectedHash) {
  const bytes = await readLimitedFile(path);
  if (calculateHash(bytes) !== expectedHash) throw new Error('the file changed during publishing');
  return resizePhoto(bytes);
}
