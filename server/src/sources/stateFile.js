import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';

const snapshotsByUrlSchema = z.record(z.string(), z.array(z.string()));
const stateSchema = z.object({ pages: snapshotsByUrlSchema, feeds: snapshotsByUrlSchema });

/** Returns the page lines and feed entry keys of the last run, by URL. A missing file is empty. */
export async function readState(path) {
  try {
    return stateSchema.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch (error) {
    if (error.code === 'ENOENT') return { pages: {}, feeds: {} };
    const cause = error.code ?? 'not a file that check-sources wrote';
    throw new Error(
      `Cannot read the state file ${path} (${cause}). Restore it, or pass another --state-file`,
      { cause: error },
    );
  }
}

export async function writeState(path, state) {
  await mkdir(dirname(path), { recursive: true });
  await writeFileAtomic(path, JSON.stringify(state));
}
