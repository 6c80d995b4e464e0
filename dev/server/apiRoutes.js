import { createHash } from 'node:crypto';
import { z } from 'zod';
import { CONNECTION_FAILURES, DOWNLOAD_FAILURES } from './failures.js';

const deletionSchema = z.object({ installId: z.guid() });

function createReference(installId) {
  const hash = createHash('sha256').update(installId.toLowerCase()).digest('hex').toUpperCase();
  return hash.slice(0, 12).match(/.{4}/g).join('-');
}

/** Stays pending if the client disconnects first, so that nothing is sent and no timer remains. */
function delayReply(reply, delayMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    reply.raw.once('close', () => clearTimeout(timer));
  });
}

export async function registerApiRoutes(server, { state }) {
  server.addHook('preHandler', async (request, reply) => {
    const { delayMs, failure } = state.switches;
    if (delayMs > 0) await delayReply(reply, delayMs);
    reply.header('cache-control', 'no-cache');
    return CONNECTION_FAILURES[failure]?.(reply);
  });

  server.get('/catalog/meta', async () => state.catalog.meta);

  server.get('/catalog', async (request, reply) => {
    const sendFailure = DOWNLOAD_FAILURES[state.switches.failure];
    return sendFailure ? sendFailure(reply, state.catalog) : state.catalog;
  });

  // The content server answers an unknown content type with 400, not 415.
  server.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);

  server.post('/deletion', async (request, reply) => {
    const result = deletionSchema.safeParse(request.body);
    if (!result.success)
      return reply.code(400).send(new Error('Expected a JSON body whose installId is a UUID'));
    return { reference: createReference(result.data.installId) };
  });
}
