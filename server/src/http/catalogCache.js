import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { calculateHash } from '../calculateHash.js';
import { findChangedVersion } from '../database/catalogVersions.js';
import { describeDatabaseError } from '../database/openDatabase.js';

// Polling, unlike LISTEN, needs no recovery after an outage and works through a connection pooler.
const POLL_INTERVAL_MS = 1000;
// Qualities 10 and 11 take seconds, and a publication is to be served within five.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function createSnapshot({ version, publishedAt, catalogJson }) {
  const identity = Buffer.from(catalogJson);
  const [brotliBody, gzipBody] = await Promise.all([
    promisify(brotliCompress)(identity, BROTLI_OPTIONS),
    promisify(gzip)(identity, { level: constants.Z_BEST_COMPRESSION }),
  ]);
  return {
    meta: { version, publishedAt: publishedAt.toISOString() },
    etag: `W/"${calculateHash(identity).slice(0, 32)}"`,
    bodies: { br: brotliBody, gzip: gzipBody, identity },
  };
}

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
