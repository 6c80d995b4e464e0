import { negotiate } from '@fastify/accept-negotiator';
import { CATALOG_HEADERS } from './catalogSnapshot.js';
import { HttpError } from './errors.js';

const ENCODINGS = ['br', 'gzip'];

function selectResponse({ etag, responses }, requestHeaders) {
  if (requestHeaders['if-none-match']?.includes(etag)) return responses.notModified;
  return responses[negotiate(requestHeaders['accept-encoding'], ENCODINGS) ?? 'identity'];
}

export async function registerCatalogRoutes(app, { catalogCache }) {
  function requireSnapshot() {
    const snapshot = catalogCache.getSnapshot();
    if (!snapshot) throw new HttpError(503, 'No catalog is published yet');
    return snapshot;
  }

  app.get('/catalog/meta', (request, reply) => {
    reply.headers(CATALOG_HEADERS).send(requireSnapshot().meta);
  });

  app.get('/catalog', (request, reply) => {
    const { statusCode, headers, body } = selectResponse(requireSnapshot(), request.headers);
    // The response is complete, so it skips Fastify's per-request header and payload handling.
    reply.hijack();
    reply.raw.writeHead(statusCode, headers).end(body);
  });
}
