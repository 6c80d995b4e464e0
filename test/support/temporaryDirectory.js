import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const directories = [];

/** Creates a directory that holds `files`: contents by relative path. */
export async function createTemporaryDirectory(files = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'kakou-'));
  directories.push(directory);
  for (const [relativePath, contents] of Object.entries(files)) {
    const path = join(directory, relativePath);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, contents);
  }
  return directory;
}

export async function removeTemporaryDirectories() {
  await Promise.all(directories.splice(0).map((path) => rm(path, { recursive: true })));
}
