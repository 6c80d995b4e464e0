import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildPlace } from '../../../test/builders/index.js';
import { checkSources } from '../../src/sources/checkSources.js';

const DEFAULT_LIMITS = { timeoutMs: 30_000, maxBytes: 1_000_000, concurrency: 4 };
const servers = [];

/**
 * Starts a loopback HTTP server. `routes` maps a path to an HTML body or a request handler, and
 * may be changed while the server runs. Other paths respond with 404.
 */
export async function startSite(routes = {}) {
  const requestedPaths = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    const route = routes[request.url] ?? respondWith(404);
    const handleRequest =
      typeof route === 'function'
        ? route
        : respondWith(200, { 'content-type': 'text/html' }, route);
    handleRequest(request, response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, routes, requestedPaths };
}

export function stopSites() {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
}

export function respondWith(status, headers, body) {
  return (request, response) => response.writeHead(status, headers).end(body);
}

export function redirectTo(location) {
  return respondWith(302, { location });
}

export function buildRssFeed(...itemXmls) {
  const items = itemXmls.map((itemXml) => `<item>${itemXml}</item>`).join('');
  return `<rss version="2.0"><channel><title>News</title>${items}</channel></rss>`;
}

/** Returns a function that runs checkSources with the state of its previous call. */
export function createChecker({ pageUrls = [], places = [], feedUrls = [], limits }) {
  let state = { pages: {}, feeds: {} };
  return async function runCheck() {
    const { report, nextState } = await checkSources({
      places: [...places, ...pageUrls.map((sourceUrl) => buildPlace({ sourceUrl }))],
      feeds: feedUrls.map((url) => ({ name: 'Island news', url })),
      state,
      limits: { ...DEFAULT_LIMITS, ...limits },
    });
    state = nextState;
    return report;
  };
}

export function checkUrls(pageUrls, limits) {
  return createChecker({ pageUrls, limits })();
}

/** Serves each of `versions` for one check, and returns the last report. */
async function checkVersions(urlsOption, versions) {
  const site = await startSite();
  const runCheck = createChecker({ [urlsOption]: [`${site.url}/source`] });
  let report;
  for (const version of versions) {
    site.routes['/source'] = version;
    report = await runCheck();
  }
  return report;
}

export function checkPageVersions(...versions) {
  return checkVersions('pageUrls', versions);
}

export function checkFeedVersions(...versions) {
  return checkVersions('feedUrls', versions);
}
