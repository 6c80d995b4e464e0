import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { SheetError } from './errors.js';
import { formatMegabytes, MAX_FILE_BYTES } from './limits.js';

export async function readLimitedFile(path) {
  const stats = await stat(path);
  const sheet = basename(path);
  if (!stats.isFile()) throw new SheetError([{ sheet, message: 'Not a regular file' }]);
  if (stats.size > MAX_FILE_BYTES) {
    const message = `The file has ${formatMegabytes(stats.size)}; the limit is ${formatMegabytes(MAX_FILE_BYTES)}`;
    throw new SheetError([{ sheet, message }]);
  }
  return readFile(path);
}
