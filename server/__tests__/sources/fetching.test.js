import { gzipSync } from 'node:zlib';
import { checkUrls, redirectTo, respondWith, startSite, stopSites } from './testSites.js';

afterEach(stopSites);

async function listFailures(route, limits) {
  const site = await startSite({ '/tour': route, '/moved': 'Open' });
  const { failures } = await checkUrls([`${site.url}/tour`], limits);
  return failures;
}

/** Returns a route that delays each response, and records the peak count of open requests. */
function createConcurrencyProbe() {
  let openCount = 0;
  const probe = {
    peakCount: 0,
    handleRequest(request, response) {
      openCount += 1;
      probe.peakCount = Math.max(probe.peakCount, openCount);
      setTimeout(() => {
        openCount -= 1;
        response.end();
      }, 30);
    },
  };
  return probe;
}

test.each([
  [404, 'dead'],
  [410, 'dead'],
  [403, 'unreadable'],
  [500, 'unreadable'],
])('reports HTTP %i as %s', async (status, kind) => {
  expect(await listFailures(respondWith(status))).toMatchObject([
    { kind, message: `HTTP ${status}` },
  ]);
});

test('reports a dropped connection as unreadable', async () => {
  expect(await listFailures((request) => request.destroy())).toMatchObject([
    { kind: 'unreadable' },
  ]);
});

test('reports a malformed URL as dead', async () => {
  expect((await checkUrls(['https://['])).failures).toMatchObject([{ kind: 'dead' }]);
});

test('reads the other pages when one fails', async () => {
  const site = await startSite({ '/sail': 'Open' });

  const report = await checkUrls([`${site.url}/missing`, `${site.url}/sail`]);

  expect(report.firstCheckCount).toBe(1);
});

test('follows a relative redirect', async () => {
  expect(await listFailures(redirectTo('moved'))).toEqual([]);
});

test('stops a redirect loop', async () => {
  expect(await listFailures(redirectTo('/tour'))).toMatchObject([
    { message: 'More than 5 redirects' },
  ]);
});

test('does not follow a redirect to another protocol', async () => {
  expect(await listFailures(redirectTo('data:text/plain,Open'))).toMatchObject([
    { message: 'Not an http: or https: URL: data:text/plain,Open' },
  ]);
});

test.each([
  ['headers', () => undefined],
  ['body', (request, response) => response.write('Op')],
])('times out while waiting for the %s', async (_, route) => {
  const [failure] = await listFailures(route, { timeoutMs: 300 });

  expect(failure.message).toContain('Timed out after 0.3 s');
});

test.each([
  ['a body', 'a'.repeat(5000)],
  [
    'a decompressed body',
    respondWith(200, { 'content-encoding': 'gzip' }, gzipSync('a'.repeat(5000))),
  ],
])('rejects %s over maxBytes', async (_, route) => {
  expect(await listFailures(route, { maxBytes: 1000 })).toMatchObject([
    { kind: 'unreadable', message: 'The response is larger than 1000 bytes' },
  ]);
});

test('sends one request at a time to an origin', async () => {
  const probe = createConcurrencyProbe();
  const site = await startSite({ '/sail': probe.handleRequest, '/raft': probe.handleRequest });

  await checkUrls([`${site.url}/sail`, `${site.url}/raft`]);

  expect(probe.peakCount).toBe(1);
});

test('keeps the requests to all origins within the concurrency limit', async () => {
  const probe = createConcurrencyProbe();
  const sites = await Promise.all(
    Array.from({ length: 6 }, () => startSite({ '/': probe.handleRequest })),
  );

  const report = await checkUrls(
    sites.map((site) => site.url),
    { concurrency: 2 },
  );

  expect(report.firstCheckCount).toBe(6);
  expect(probe.peakCount).toBeLessThanOrEqual(2);
});
