import { randomUUID } from 'node:crypto';
import { parseCatalog, parseCatalogMeta } from '@kakou/core';
import { readCatalogSheets } from '@kakou/server';
import { createFakeServer } from '../../dev/server/createFakeServer.js';
import { buildOffering, buildPlace } from '../builders/index.js';
import { fetchJson, postDeletion } from '../support/api.js';
import { createTestDatabase } from '../support/database.js';
import { startServerProcess } from '../support/processes.js';
import { createSheetDirectory, publishPath } from '../support/sheets.js';
import { removeTemporaryDirectories } from '../support/temporaryDirectory.js';

async function startRealServer(directory, addCleanup) {
  const database = await createTestDatabase();
  addCleanup(database.drop);
  await publishPath(directory, database.url);
  const server = await startServerProcess({ databaseUrl: database.url });
  addCleanup(server.stop);
  return server.url;
}

async function startFakeServer(directory, addCleanup) {
  const server = createFakeServer({ catalog: await readCatalogSheets(directory) });
  addCleanup(() => server.close());
  return server.listen({ host: '127.0.0.1', port: 0 });
}

describe.each([
  ['the content server', startRealServer],
  ['the fake server', startFakeServer],
])('%s', (_, startServer) => {
  const cleanups = [removeTemporaryDirectories];
  let url;

  beforeAll(async () => {
    const directory = await createSheetDirectory({
      places: [buildPlace({ name: 'Kōkeʻe Ride', description: 'A long ride. '.repeat(200) })],
      offerings: [buildOffering({ adultPrice: '129.50' })],
    });
    url = await startServer(directory, (runCleanup) => cleanups.unshift(runCleanup));
  });

  afterAll(async () => {
    for (const runCleanup of cleanups) await runCleanup();
  });

  async function requestReference(installId) {
    return (await (await postDeletion(url, { installId })).json()).reference;
  }

  test('GET /catalog/meta returns only the version and the publication time', async () => {
    const meta = await fetchJson(`${url}/catalog/meta`);

    expect(meta).toEqual(parseCatalogMeta(meta));
  });

  test('GET /catalog returns the content of the sheets as a valid catalog', async () => {
    expect(parseCatalog(await fetchJson(`${url}/catalog`))).toMatchObject({
      places: [{ name: 'Kōkeʻe Ride' }],
      offerings: [{ adultPrice: '129.50' }],
    });
  });

  test('GET /catalog has the meta that GET /catalog/meta returns', async () => {
    const { meta } = await fetchJson(`${url}/catalog`);

    expect(meta).toEqual(await fetchJson(`${url}/catalog/meta`));
  });

  test('GET /catalog is compressed for a client that accepts gzip', async () => {
    const response = await fetch(`${url}/catalog`, { headers: { 'accept-encoding': 'gzip' } });

    expect(response.headers.get('content-encoding')).toBe('gzip');
  });

  test.each(['/catalog', '/catalog/meta'])('GET %s is never served stale', async (path) => {
    expect((await fetch(url + path)).headers.get('cache-control')).toBe('no-cache');
  });

  test.each(['POST', 'PUT', 'PATCH', 'DELETE'])('%s /catalog answers 404', async (method) => {
    expect((await fetch(`${url}/catalog`, { method })).status).toBe(404);
  });

  test('POST /deletion returns a reference', async () => {
    const response = await postDeletion(url, { installId: randomUUID() });

    expect([response.status, await response.json()]).toEqual([
      200,
      { reference: expect.stringMatching(/^[A-Z\d-]{8,20}$/) },
    ]);
  });

  test('POST /deletion repeats the reference for the same install ID in either case', async () => {
    const installId = randomUUID();

    expect(await requestReference(installId.toUpperCase())).toBe(await requestReference(installId));
  });

  test('POST /deletion gives another install ID another reference', async () => {
    expect(await requestReference(randomUUID())).not.toBe(await requestReference(randomUUID()));
  });

  test.each([
    ['no install ID', {}],
    ['an install ID that is no UUID', { installId: "1'; --" }],
    ['an install ID in an array', { installId: [randomUUID()] }],
    ['null', 'null'],
    ['malformed JSON', '{"installId":'],
    ['an empty body', ''],
  ])('POST /deletion answers 400 to %s', async (_, body) => {
    expect((await postDeletion(url, body)).status).toBe(400);
  });

  test('POST /deletion answers 413 to a large body', async () => {
    const body = { installId: randomUUID(), padding: 'x'.repeat(5000) };

    expect((await postDeletion(url, body)).status).toBe(413);
  });

  test('GET of an unknown photo answers 404', async () => {
    expect((await fetch(`${url}/photos/unknown.webp`)).status).toBe(404);
  });

  test('GET /health answers 200', async () => {
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });
});
