import fastifyStatic from '@fastify/static';
import { test as baseTest, expect } from '@playwright/test';
import { buildSampleCatalog } from '../../dev/samples/buildSampleCatalog.js';
import { createFakeServer } from '../../dev/server/createFakeServer.js';
import { createAppDriver } from './createAppDriver.js';
import { PREVIEW_DIRECTORY } from './exportPreview.js';

const TODAY = '2027-12-20';
// Monday, 12:30 pm in Hawaii.
const NOW = new Date(`${TODAY}T22:30:00Z`);

const catalog = await buildSampleCatalog({ today: TODAY });

/** Adds `app`, which drives the preview on a fake server of its own. */
export const test = baseTest.extend({
  async app({ page }, provideFixture) {
    const server = createFakeServer({ catalog });
    server.register(fastifyStatic, { root: PREVIEW_DIRECTORY, decorateReply: false });
    const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });

    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    page.on('dialog', (dialog) => dialog.accept());
    await page.clock.setSystemTime(NOW);

    await provideFixture(createAppDriver(page, serverUrl));
    await server.close();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
