import { fileURLToPath } from 'node:url';
import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { registerApiRoutes } from './apiRoutes.js';
import { registerSwitchRoutes } from './switchRoutes.js';

const ARTWORK_DIRECTORY = fileURLToPath(new URL('../../client/assets/artwork', import.meta.url));
const MAX_BODY_BYTES = 1024;

/**
 * Returns a Fastify instance that serves `catalog` from memory with the content server's API.
 * The routes under /dev delay or fail that API and increment the catalog version.
 */
export function createFakeServer({ catalog }) {
  const state = { catalog, switches: { delayMs: 0, failure: null } };
  // Stalled requests never finish, so close() must not wait for them.
  const server = Fastify({ bodyLimit: MAX_BODY_BYTES, forceCloseConnections: true });

  server.register(fastifyCors, { methods: ['GET', 'POST', 'PUT'] });
  server.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: 0,
    globalDecompression: false,
  });
  server.register(fastifyStatic, {
    root: ARTWORK_DIRECTORY,
    prefix: '/photos/',
    allowedPath: (pathName) => pathName.endsWith('.webp'),
  });
  server.register(registerApiRoutes, { state });
  server.register(registerSwitchRoutes, { state, prefix: '/dev' });
  server.get('/health', async () => ({
    database: 'up',
    catalogVersion: state.catalog.meta.version,
  }));

  return server;
}
