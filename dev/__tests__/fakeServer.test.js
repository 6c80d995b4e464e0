import { parseCatalog } from '@kakou/core';
import { buildCatalog } from '../../test/builders/index.js';
import { createFakeServer } from '../server/createFakeServer.js';

const catalog = parseCatalog(buildCatalog());

let server;
let serverUrl;

beforeEach(async () => {
  server = createFakeServer({ catalog });
  serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
});

afterEach(() => server.close());

function sendRequest(path, options) {
  return fetch(`${serverUrl}${path}`, options);
}

async function fetchJson(path) {
  return (await sendRequest(path)).json();
}

function setSwitches(payload) {
  return server.inject({ method: 'PUT', url: '/dev/switches', payload });
}

test('starts with no delay and no failure', async () => {
  expect(await fetchJson('/dev/switches')).toEqual({ delayMs: 0, failure: null });
});

test('keeps the value of a switch that an update omits', async () => {
  await setSwitches({ delayMs: 500 });
  await setSwitches({ failure: 'refuse' });

  expect(await fetchJson('/dev/switches')).toEqual({ delayMs: 500, failure: 'refuse' });
});

test.each([{ failure: 'explode' }, { delayMs: -1 }, { delay: 100 }])(
  'rejects the switches %j',
  async (switches) => {
    expect((await setSwitches(switches)).statusCode).toBe(400);
  },
);

test('serves the next version in the meta and the catalog after a bump', async () => {
  await sendRequest('/dev/bump-version', { method: 'POST' });

  const meta = await fetchJson('/catalog/meta');
  expect(meta.version).toBe(catalog.meta.version + 1);
  expect((await fetchJson('/catalog')).meta).toEqual(meta);
});

test.each([{ delayMs: 60_000 }, { failure: 'stall' }])(
  'lets the client time out with the switches %j',
  async (switches) => {
    await setSwitches(switches);

    const response = sendRequest('/catalog/meta', { signal: AbortSignal.timeout(200) });

    await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
  },
);

test('responds after a delay', async () => {
  await setSwitches({ delayMs: 5 });

  expect(await fetchJson('/catalog/meta')).toEqual(catalog.meta);
});

test('responds with 503 when the failure is "refuse"', async () => {
  await setSwitches({ failure: 'refuse' });

  expect((await sendRequest('/catalog/meta')).status).toBe(503);
});

test('responds with 200 and HTML when the failure is "captivePortal"', async () => {
  await setSwitches({ failure: 'captivePortal' });

  const response = await sendRequest('/catalog/meta');

  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'text/html']);
});

test('closes the connection during the catalog body when the failure is "truncate"', async () => {
  await setSwitches({ failure: 'truncate' });

  const response = await sendRequest('/catalog');

  expect(response.status).toBe(200);
  await expect(response.text()).rejects.toMatchObject({ message: 'terminated' });
});

test('serves a catalog that fails validation when the failure is "invalid"', async () => {
  await setSwitches({ failure: 'invalid' });

  const body = await fetchJson('/catalog');

  expect(() => parseCatalog(body)).toThrow('missing-place');
});

test.each(['truncate', 'invalid'])(
  'still serves the meta when the failure is %j',
  async (failure) => {
    await setSwitches({ failure });

    expect(await fetchJson('/catalog/meta')).toEqual(catalog.meta);
  },
);

test('serves the catalog again after the failure is cleared', async () => {
  await setSwitches({ failure: 'refuse' });
  await setSwitches({ failure: null });

  expect(await fetchJson('/catalog')).toEqual(catalog);
});

test('serves artwork as a photo', async () => {
  const response = await server.inject('/photos/beach.webp');

  expect(response.headers['content-type']).toBe('image/webp');
});

test('serves no other file of the artwork directory', async () => {
  expect((await server.inject('/photos/index.js')).statusCode).toBe(404);
});

test('allows the browser preview to change the switches from another origin', async () => {
  const response = await server.inject({
    method: 'OPTIONS',
    url: '/dev/switches',
    headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'PUT' },
  });

  expect(response.headers['access-control-allow-origin']).toBe('*');
  expect(response.headers['access-control-allow-methods']).toContain('PUT');
});
