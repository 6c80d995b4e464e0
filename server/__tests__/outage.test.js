import { randomUUID } from 'node:crypto';
import { buildOffering } from '../../test/builders/index.js';
import { fetchJson, postDeletion, waitForVersion } from '../../test/support/api.js';
import { startDatabaseProxy } from '../../test/support/databaseProxy.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { setUpServerFixture } from './support/serverFixture.js';

const fixture = setUpServerFixture();
let proxy;
let server;

beforeEach(async () => {
  await fixture.publishRows();
  proxy = await startDatabaseProxy(fixture.database.url);
  server = await fixture.startServer({ databaseUrl: proxy.url });
});

afterEach(() => proxy.close());

async function startOutage() {
  proxy.disconnect();
  await waitUntil(async () => (await fetchJson(`${server.url}/health`)).database === 'down');
}

test('serves the catalog while PostgreSQL is down', async () => {
  await startOutage();

  expect(await fetchJson(`${server.url}/catalog`)).toEqual(await fixture.getCatalog());
});

test('answers a deletion request with 503 while PostgreSQL is down', async () => {
  await startOutage();

  expect((await postDeletion(server.url, { installId: randomUUID() })).status).toBe(503);
});

test('picks up a version that was published during the outage', async () => {
  await startOutage();
  await fixture.publishRows({ offerings: [buildOffering()] });

  proxy.reconnect();
  await waitForVersion(server.url, 2);

  expect(await fetchJson(`${server.url}/health`)).toEqual({ database: 'up', catalogVersion: 2 });
});

test('loses no acknowledged deletion request when connections break under load', async () => {
  const references = [];
  const statuses = new Set();

  async function sendRequests() {
    for (let count = 0; count < 20; count += 1) {
      const response = await postDeletion(server.url, { installId: randomUUID() });
      statuses.add(response.status);
      if (!response.ok) {
        proxy.reconnect();
        continue;
      }
      references.push((await response.json()).reference);
      if (references.length % 25 === 0) proxy.disconnect();
    }
  }
  await Promise.all(Array.from({ length: 8 }, sendRequests));

  const rows = await fixture.database.query('SELECT reference FROM deletion_requests');
  expect(statuses).toEqual(new Set([200, 503]));
  expect(rows.map((row) => row.reference)).toEqual(expect.arrayContaining(references));
});
