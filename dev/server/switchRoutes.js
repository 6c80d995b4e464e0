import { z } from 'zod';
import { CONNECTION_FAILURES, DOWNLOAD_FAILURES } from './failures.js';

const MAX_DELAY_MS = 120_000;

const switchesSchema = z
  .strictObject({
    delayMs: z.int().min(0).max(MAX_DELAY_MS),
    failure: z.enum(Object.keys({ ...CONNECTION_FAILURES, ...DOWNLOAD_FAILURES })).nullable(),
  })
  .partial();

export async function registerSwitchRoutes(server, { state }) {
  server.get('/switches', async () => state.switches);

  // A switch that the body omits keeps its value.
  server.put('/switches', async (request, reply) => {
    const result = switchesSchema.safeParse(request.body);
    if (!result.success) return reply.code(400).send({ message: z.prettifyError(result.error) });
    state.switches = { ...state.switches, ...result.data };
    return state.switches;
  });

  server.post('/bump-version', async () => {
    const meta = { version: state.catalog.meta.version + 1, publishedAt: new Date().toISOString() };
    state.catalog = { ...state.catalog, meta };
    return meta;
  });
}
