import { fetchRobotsRules } from '../../src/sources/fetchRobotsRules.js';
import {
  checkUrls,
  createChecker,
  redirectTo,
  respondWith,
  startSite,
  stopSites,
} from './testSites.js';

const DISALLOW_PRIVATE = 'User-agent: *\nDisallow: /private';

afterEach(stopSites);

test('does not request a disallowed page', async () => {
  const site = await startSite({ '/robots.txt': DISALLOW_PRIVATE });

  const { failures } = await checkUrls([`${site.url}/private`]);

  expect(failures).toMatchObject([{ kind: 'disallowed' }]);
  expect(site.requestedPaths).toEqual(['/robots.txt']);
});

test('does not request a disallowed feed', async () => {
  const site = await startSite({ '/robots.txt': DISALLOW_PRIVATE });

  await createChecker({ feedUrls: [`${site.url}/private`] })();

  expect(site.requestedPaths).toEqual(['/robots.txt']);
});

test('obeys the group that names its own user agent', async () => {
  const robotsText = 'User-agent: *\nAllow: /\n\nUser-agent: KakouSourceCheck\nDisallow: /';
  const site = await startSite({ '/robots.txt': robotsText });

  await checkUrls([`${site.url}/tour`]);

  expect(site.requestedPaths).toEqual(['/robots.txt']);
});

test('sends its user agent with a request', async () => {
  let userAgent;
  const site = await startSite({
    '/tour': (request, response) => {
      userAgent = request.headers['user-agent'];
      response.end();
    },
  });

  await checkUrls([`${site.url}/tour`]);

  expect(userAgent).toBe('KakouSourceCheck/1.0');
});

test('does not follow a redirect to a path that another origin disallows', async () => {
  const targetSite = await startSite({ '/robots.txt': DISALLOW_PRIVATE });
  const site = await startSite({ '/tour': redirectTo(`${targetSite.url}/private`) });

  const { failures } = await checkUrls([`${site.url}/tour`]);

  expect(failures).toMatchObject([{ kind: 'disallowed' }]);
  expect(targetSite.requestedPaths).toEqual(['/robots.txt']);
});

test('follows a redirect of robots.txt itself', async () => {
  const site = await startSite({ '/robots.txt': redirectTo('/rules'), '/rules': DISALLOW_PRIVATE });

  await checkUrls([`${site.url}/private`]);

  expect(site.requestedPaths).toEqual(['/robots.txt', '/rules']);
});

test('reads robots.txt once per origin', async () => {
  const site = await startSite({ '/robots.txt': DISALLOW_PRIVATE });

  await checkUrls([`${site.url}/sail`, `${site.url}/raft`]);

  expect(site.requestedPaths).toEqual(['/robots.txt', '/sail', '/raft']);
});

test.each([429, 503])('requests no page when robots.txt responds with %i', async (status) => {
  const site = await startSite({ '/robots.txt': respondWith(status) });

  const { failures } = await checkUrls([`${site.url}/tour`]);

  expect(failures).toMatchObject([
    { kind: 'unreadable', message: `HTTP ${status} (at ${site.url}/robots.txt)` },
  ]);
  expect(site.requestedPaths).toEqual(['/robots.txt']);
});

test.each([
  [2, 2000],
  [86_400, 30_000],
])('converts a Crawl-delay of %i seconds to %i ms', async (seconds, expectedDelayMs) => {
  const body = Buffer.from(`User-agent: *\nCrawl-delay: ${seconds}`);
  const requestUrl = async () => ({ status: 200, headers: new Headers(), body });

  const { crawlDelayMs } = await fetchRobotsRules('https://example.com', requestUrl);

  expect(crawlDelayMs).toBe(expectedDelayMs);
});
