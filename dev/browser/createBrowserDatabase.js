import { database } from '@kakou/client/src/services/database';

const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 100;

async function hasLockedFile(handle) {
  if (handle.kind === 'directory') {
    for await (const child of handle.values()) if (await hasLockedFile(child)) return true;
    return false;
  }
  try {
    await (await handle.createWritable()).abort();
    return false;
  } catch (error) {
    return error.name === 'NoModificationAllowedError';
  }
}

async function waitForFileLocks() {
  const rootDirectory = await navigator.storage.getDirectory();
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    if (!(await hasLockedFile(rootDirectory))) return;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
}

/** After a reload, the previous page's SQLite worker can briefly keep its files locked. */
export function createBrowserDatabase() {
  let locksReleased;
  return {
    ...database,
    async openDatabase(fileName) {
      locksReleased ??= waitForFileLocks();
      await locksReleased;
      return database.openDatabase(fileName);
    },
  };
}
