import { findChangedVersion } from '../database/catalogVersions.js';
import { describeDatabaseError } from '../database/openDatabase.js';
import { createSnapshot } from './catalogSnapshot.js';

// Polling, unlike LISTEN, needs no recovery after an outage and works through a connection pooler.
const POLL_INTERVAL_MS = 1000;

/** Keeps the newest version in memory, compressed. A failed poll leaves it in place. */
export async function startCatalogCache(pool, logger) {
  let snapshot = null;
  let isDatabaseAvailable = true;
  let pendingPoll = null;

  async function loadNewestVersion() {
    const row = await findChangedVersion(pool, snapshot?.meta.version ?? 0);
    if (!row) return;
    snapshot = await createSnapshot(row);
    logger.info({ version: row.version }, 'Serving catalog version');
  }

  async function pollDatabase() {
    try {
      await loadNewestVersion();
      if (!isDatabaseAvailable) logger.info('PostgreSQL is available again');
      isDatabaseAvailable = true;
    } catch (error) {
      const cause = describeDatabaseError(error);
      if (isDatabaseAvailable) logger.error({ cause }, 'PostgreSQL is unavailable');
      isDatabaseAvailable = false;
    } finally {
      pendingPoll = null;
    }
  }

  await loadNewestVersion();
  const timer = setInterval(() => {
    pendingPoll ??= pollDatabase();
  }, POLL_INTERVAL_MS);

  return {
    getSnapshot: () => snapshot,
    isDatabaseAvailable: () => isDatabaseAvailable,
    async stopPolling() {
      clearInterval(timer);
      await pendingPoll;
    },
  };
}
