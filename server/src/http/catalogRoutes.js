import { negotiate } from '@fastify/accept-negotiator';
import { HttpError } from './errors.js';

const ENCODINGS = ['br', 'gzip'];
const COMMON_HEADERS = { 'cache-control': 'no-cache', 'x-content-type-options': 'nosniff' };

export async function registerCatalogRoutes(app, { catalogCache }) {
  function requireSnapshot() {
    const snapshot = catalogCache.getSnapshot();
    if (!snapshot) throw new HttpError(503, 'No catalog is published yet');
    return snapshot;
  }

  app.get('/catalog/meta', (request, reply) => {
    reply.headers(COMMON_HEADERS).send(requireSnapshot().meta);
  });

  app.get('/catalog', (request, reply) => {
    const { etag, bodies } = requireSnapshot();
    reply.headers(COMMON_HEADERS).header('etag', etag).header('vary', 'accept-encoding');
    if (request.headers['if-none-match']?.includes(etag)) {
      reply.code(304).send();
      return;
    }

    const encoding = negotiate(request.headers['accept-encoding'] ?? '', ENCODINGS);
    if (encoding) reply.header('content-encoding', encoding);
    reply.type('application/json; charset=utf-8').send(bodies[encoding ?? 'identity']);
  });
}
