import { isAbsolute, relative, resolve, sep } from 'node:path';
import pLimit from 'p-limit';
import { calculateHash } from '../calculateHash.js';
import { readLimitedFile } from '../sheets/readLimitedFile.js';
import { assertPhotoFormat, PHOTO_CONCURRENCY } from './images.js';

/** Checks and hashes the file of each row of the photos sheet. A failed row's entry is null. */
export async function inspectPhotoFiles(photoRows, baseDirectory) {
  const issues = [];
  const photoFiles = await pLimit(PHOTO_CONCURRENCY).map(photoRows, async (row, rowIndex) => {
    try {
      return await inspectPhotoFile(row.file ?? '', baseDirectory);
    } catch (error) {
      issues.push(createPhotoIssue(rowIndex, error));
      return null;
    }
  });
  return { photoFiles, issues };
}

export function createPhotoIssue(rowIndex, error) {
  const cause = error.code === 'ENOENT' ? `there is no file ${error.path}` : error.message;
  return { path: ['photos', rowIndex, 'file'], message: `Cannot read the photo: ${cause}` };
}

async function inspectPhotoFile(file, baseDirectory) {
  const path = resolve(baseDirectory, file.replaceAll('\\', '/'));
  const relativePath = relative(baseDirectory, path);
  if (relativePath.split(sep)[0] === '..' || isAbsolute(relativePath)) {
    throw new Error('the file must be inside the directory that holds the sheets');
  }
  const bytes = await readLimitedFile(path);
  await assertPhotoFormat(bytes);
  return { path, hash: calculateHash(bytes) };
}
