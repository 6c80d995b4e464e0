import { MAX_CATALOG_BYTES, parseCatalog } from '@kakou/core';
import { buildCatalog, buildPlace } from '../../../test/builders';
import { createCatalogApi } from '../../src/services/catalogApi';

const SERVER_URL = 'https://content.example.com';
const META = { version: 7, publishedAt: '2030-01-08T20:00:00.000Z' };
const CATALOG = buildCatalog({ places: [buildPlace()] });
const NEVER_SETTLED = new Promise(jest.fn());

function buildResponse({ status = 200, headers = {}, json, bodyText = JSON.stringify(json) }) {
  return {
    status,
    ok: status >= 200 && status < 300,
    headers: new Headers(headers),
    text: jest.fn(async () => bodyText),
  };
}

function createApi(response, serverUrl = SERVER_URL) {
  const fetch = jest.fn(async () => response);
  return { fetch, api: createCatalogApi({ serverUrl, fetch }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('requests', () => {
  test('fetchMeta returns the body of GET /catalog/meta', async () => {
    const { api, fetch } = createApi(buildResponse({ json: META }));

    await expect(api.fetchMeta()).resolves.toEqual(META);
    expect(fetch.mock.calls[0][0]).toBe(`${SERVER_URL}/catalog/meta`);
  });

  test('fetchCatalog returns the parsed body of GET /catalog', async () => {
    const { api, fetch } = createApi(buildResponse({ json: CATALOG }));

    await expect(api.fetchCatalog()).resolves.toEqual(parseCatalog(CATALOG));
    expect(fetch.mock.calls[0][0]).toBe(`${SERVER_URL}/catalog`);
  });

  test('requestDeletion posts the install ID and returns the reference', async () => {
    const { api, fetch } = createApi(buildResponse({ json: { reference: 'DEL-1' } }));

    await expect(api.requestDeletion('install-1')).resolves.toBe('DEL-1');
    expect(fetch).toHaveBeenCalledWith(
      `${SERVER_URL}/deletion`,
      expect.objectContaining({ method: 'POST', body: '{"installId":"install-1"}' }),
    );
  });

  test('asks HTTP caches to revalidate', async () => {
    const { api, fetch } = createApi(buildResponse({ json: META }));

    await api.fetchMeta();

    expect(fetch.mock.calls[0][1].headers).toEqual({ 'Cache-Control': 'no-cache' });
  });

  test.each([
    ['https://example.com', 'photos/a.webp', 'https://example.com/photos/a.webp'],
    ['https://example.com/', '/photos/a.webp', 'https://example.com/photos/a.webp'],
    ['https://example.com/api', '/photos/a.webp', 'https://example.com/api/photos/a.webp'],
    ['https://example.com/api/', 'photos/a.webp', 'https://example.com/api/photos/a.webp'],
  ])('resolveUrl joins %s and %s', (serverUrl, relativeUrl, expectedUrl) => {
    expect(createCatalogApi({ serverUrl }).resolveUrl(relativeUrl)).toBe(expectedUrl);
  });
});

describe('invalid responses', () => {
  test('rejects a status outside 2xx', async () => {
    const { api } = createApi(buildResponse({ status: 503, json: META }));

    await expect(api.fetchMeta()).rejects.toThrow('status 503');
  });

  test("rejects a captive portal's HTML with status 200", async () => {
    const { api } = createApi(buildResponse({ bodyText: '<html>Hotel Wi-Fi</html>' }));

    await expect(api.fetchCatalog()).rejects.toThrow('not complete JSON');
  });

  test('rejects a truncated body', async () => {
    const { api } = createApi(buildResponse({ bodyText: JSON.stringify(CATALOG).slice(0, -20) }));

    await expect(api.fetchCatalog()).rejects.toThrow('not complete JSON');
  });

  test('rejects JSON that is not a catalog', async () => {
    const { api } = createApi(buildResponse({ json: { meta: META } }));

    await expect(api.fetchCatalog()).rejects.toThrow('Invalid catalog');
  });

  test.each([null, {}, { reference: '' }])('rejects the deletion response %j', async (json) => {
    const { api } = createApi(buildResponse({ json }));

    await expect(api.requestDeletion('install-1')).rejects.toThrow('no reference');
  });

  test('rejects an oversized Content-Length without reading the body', async () => {
    const headers = { 'Content-Length': String(MAX_CATALOG_BYTES + 1) };
    const response = buildResponse({ headers, json: CATALOG });

    await expect(createApi(response).api.fetchCatalog()).rejects.toThrow('the limit is');
    expect(response.text).not.toHaveBeenCalled();
  });

  test('measures a body without Content-Length in bytes, not characters', async () => {
    const { api } = createApi(buildResponse({ json: 'ā'.repeat(MAX_CATALOG_BYTES / 2) }));

    await expect(api.fetchCatalog()).rejects.toThrow('the limit is');
  });
});

describe('timeout', () => {
  const stalledResponse = buildResponse({ bodyText: NEVER_SETTLED });

  test.each([
    ['the headers', NEVER_SETTLED],
    ['the body', stalledResponse],
  ])('rejects after 10 s of waiting for %s', async (_part, response) => {
    const result = createApi(response).api.fetchCatalog();

    jest.advanceTimersByTime(10_000);

    await expect(result).rejects.toThrow('timed out after 10000 ms');
  });

  test('aborts the request that timed out', async () => {
    const { api, fetch } = createApi(stalledResponse);
    const result = api.fetchCatalog();

    jest.advanceTimersByTime(10_000);
    await Promise.allSettled([result]);

    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });

  test('leaves no timer after a response', async () => {
    await createApi(buildResponse({ json: META })).api.fetchMeta();

    expect(jest.getTimerCount()).toBe(0);
  });
});
