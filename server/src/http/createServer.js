import helmet from '@fastify/helmet';
import Fastify, { LogController } from 'fastify';
import { describeDatabaseError, openDatabase } from '../database/openDatabase.js';
import { startCatalogCache } from './catalogCache.js';
import { registerCatalogRoutes } from './catalogRoutes.js';
import { registerDeletionRoutes } from './deletionRoutes.js';
import { handleError, handleNotFound } from './errors.js';
import { registerPhotoRoutes } from './photoRoutes.js';

const MAX_BODY_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 30_000;
// With the connection timeout, this answers 503 before the app's 10 s timeout.
const QUERY_TIMEOUT_MS = 5000;

/** Connects, migrates and loads the catalog. Returns a Fastify instance; `close` ends the pool. */
export async function createServer({ databaseUrl, trustProxy, deletionRateLimit, logLevel }) {
  const app = Fastify({
    logger: { level: logLevel },
    // Request logs would hold visitors' addresses. Without them, no request needs its own logger.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
  });

  const pool = await openDatabase(databaseUrl, {
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    onConnectionError: (error) =>
      app.log.warn({ cause: describeDatabaseError(error) }, 'Lost a connection to PostgreSQL'),
  });
  const catalogCache = await startCatalogCache(pool, app.log);
  app.addHook('onClose', async () => {
    await catalogCache.stopPolling();
    await pool.end();
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  // Helmet cuts the throughput of GET /catalog by about 40%, so those routes set their own headers.
  await app.register(registerCatalogRoutes, { catalogCache });
  await app.register(async (scope) => {
    await scope.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
    await scope.register(registerDeletionRoutes, { pool, deletionRateLimit });
    await scope.register(registerPhotoRoutes, { pool });
  });

  // Always 200: without PostgreSQL the process still serves the catalog and must stay in rotation.
  app.get('/health', async () => ({
    database: catalogCache.isDatabaseAvailable() ? 'up' : 'down',
    catalogVersion: catalogCache.getSnapshot()?.meta.version ?? null,
  }));
  return app;
}
