import { buildOffering } from '../../test/builders/index.js';
import { fetchJson, waitForVersion } from '../../test/support/api.js';
import { createTestDatabase } from '../../test/support/database.js';
import { createImage, createPhotoSheets } from './support/photos.js';
import { setUpServerFixture } from './support/serverFixture.js';

const fixture = setUpServerFixture();

async function startPublishedServer() {
  await fixture.publishRows();
  return fixture.startServer();
}

describe('startup', () => {
  test('names a missing DATABASE_URL', async () => {
    await expect(fixture.startServer({ databaseUrl: '' })).rejects.toThrow('Invalid DATABASE_URL');
  });

  test('names the cause when it cannot connect', async () => {
    const starting = fixture.startServer({ databaseUrl: `${fixture.database.url}_missing` });

    await expect(starting).rejects.toThrow(/Cannot connect to PostgreSQL.*does not exist/);
  });

  test('explains a password that is not percent-encoded', async () => {
    const starting = fixture.startServer({ databaseUrl: 'postgres://noa:a#b@127.0.0.1/kakou' });

    await expect(starting).rejects.toThrow('Percent-encode');
  });

  test('lets two processes migrate an empty database at once', async () => {
    const database = await createTestDatabase();
    try {
      const options = { databaseUrl: database.url };
      const servers = await Promise.all([
        fixture.startServer(options),
        fixture.startServer(options),
      ]);

      for (const server of servers) {
        expect(await fetchJson(`${server.url}/health`)).toEqual({
          database: 'up',
          catalogVersion: null,
        });
      }
    } finally {
      await database.drop();
    }
  });
});

describe('catalog', () => {
  test('answers 503 until a catalog is published', async () => {
    const server = await fixture.startServer();

    expect((await fetch(`${server.url}/catalog`)).status).toBe(503);
  });

  test('every process picks up a publication', async () => {
    const servers = [await startPublishedServer(), await fixture.startServer()];

    await fixture.publishRows({ offerings: [buildOffering()] });

    for (const server of servers) {
      await waitForVersion(server.url, 2);
      expect(await fetchJson(`${server.url}/catalog`)).toEqual(await fixture.getCatalog(2));
    }
  });

  test.each([
    ['gzip, br', 'br'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', null],
  ])('answers Accept-Encoding %s with %s', async (acceptEncoding, expectedEncoding) => {
    const server = await startPublishedServer();

    const response = await fetch(`${server.url}/catalog`, {
      headers: { 'accept-encoding': acceptEncoding },
    });

    expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
    expect(await response.json()).toEqual(await fixture.getCatalog());
  });

  test('answers 304 to the current ETag', async () => {
    const url = `${(await startPublishedServer()).url}/catalog`;
    const etag = (await fetch(url)).headers.get('etag');

    const response = await fetch(url, { headers: { 'if-none-match': etag } });

    expect(response.status).toBe(304);
  });

  test('leaves out the feeds', async () => {
    await fixture.publishRows({ feeds: [{ name: 'News', url: 'https://example.com/feed' }] });
    const server = await fixture.startServer();

    expect(await (await fetch(`${server.url}/catalog`)).text()).not.toContain('example.com/feed');
  });
});

describe('photos', () => {
  test.each(['url', 'thumbnailUrl'])('serves the %s as immutable', async (field) => {
    await fixture.publishPath(await createPhotoSheets(await createImage().jpeg().toBuffer()));
    const server = await fixture.startServer();
    const { photos } = await fetchJson(`${server.url}/catalog`);

    const response = await fetch(server.url + photos[0][field]);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  test('sends no cache-control header with a 404', async () => {
    const server = await fixture.startServer();

    const response = await fetch(`${server.url}/photos/${'0'.repeat(64)}.webp`);

    expect([response.status, response.headers.get('cache-control')]).toEqual([404, null]);
  });
});
