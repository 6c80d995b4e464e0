import rateLimit from '@fastify/rate-limit';
import { z } from 'zod';
import { recordDeletionRequest } from '../database/deletionRequests.js';
import { HttpError, requireDatabase } from './errors.js';

// A whole hotel shares one address, and each phone sends this request about once.
const DEFAULT_REQUESTS_PER_MINUTE = 300;

const bodySchema = z.object({ installId: z.guid() });

export async function registerDeletionRoutes(app, { pool, deletionRateLimit }) {
  await app.register(rateLimit, {
    max: deletionRateLimit ?? DEFAULT_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
  });

  // Any other content type is a bad body like the rest, so it gets 400 rather than 415.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);

  app.post('/deletion', async (request) => {
    const body = bodySchema.safeParse(request.body);
    if (!body.success) throw new HttpError(400, 'Expected a JSON body whose installId is a UUID');
    return { reference: await requireDatabase(recordDeletionRequest(pool, body.data.installId)) };
  });
}
