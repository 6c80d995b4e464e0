import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { fetchRobotsRules } from './fetchRobotsRules.js';
import { followRedirects } from './followRedirects.js';
import { sendRequest } from './sendRequest.js';
import { SourceError } from './SourceError.js';

const DEAD_LINK_STATUSES = [404, 410];

function memoizeByOrigin(createValue) {
  const values = new Map();
  return ({ origin }) => {
    if (!values.has(origin)) values.set(origin, createValue(origin));
    return values.get(origin);
  };
}

/**
 * Returns `fetchSource(url)`, which resolves to `{ body, contentType }` or throws SourceError.
 * At most `concurrency` requests are in flight, and one per origin. robots.txt is read once per
 * origin, and applies to redirect targets too.
 */
export function createSourceFetcher({ timeoutMs, maxBytes, concurrency }) {
  const limitConcurrency = pLimit(concurrency);
  const getOriginQueue = memoizeByOrigin(() => pLimit(1));
  const getRobotsRules = memoizeByOrigin((origin) => fetchRobotsRules(origin, enqueueRequest));

  function enqueueRequest(url, delayMs = 0) {
    return getOriginQueue(url)(async () => {
      if (delayMs > 0) await setTimeout(delayMs);
      return limitConcurrency(() => sendRequest(url, { timeoutMs, maxBytes }));
    });
  }

  async function requestIfAllowed(url) {
    const { isAllowed, crawlDelayMs } = await getRobotsRules(url);
    if (!isAllowed(url)) throw new SourceError('disallowed', `robots.txt disallows ${url.href}`);
    return enqueueRequest(url, crawlDelayMs);
  }

  return async function fetchSource(url) {
    const { status, headers, body } = await followRedirects(url, requestIfAllowed);
    if (!body) {
      const kind = DEAD_LINK_STATUSES.includes(status) ? 'dead' : 'unreadable';
      throw new SourceError(kind, `HTTP ${status}`);
    }
    return { body, contentType: headers.get('content-type') ?? 'text/html' };
  };
}
