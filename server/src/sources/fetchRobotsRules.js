import parseRobots from 'robots-parser';
import { followRedirects } from './followRedirects.js';
import { USER_AGENT } from './sendRequest.js';
import { SourceError } from './SourceError.js';

const MAX_CRAWL_DELAY_SECONDS = 30;

async function fetchRobotsText(robotsUrl, requestUrl) {
  try {
    const { status, body } = await followRedirects(robotsUrl, requestUrl);
    // RFC 9309: a missing robots.txt allows every path, and an unreachable one allows none.
    if (status >= 500 || status === 429) throw new SourceError('unreadable', `HTTP ${status}`);
    return body?.toString() ?? '';
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    throw new SourceError(error.kind, `${error.message} (at ${robotsUrl})`, { cause: error });
  }
}

/** Returns `{ isAllowed(url), crawlDelayMs }` for `origin`. Throws SourceError. */
export async function fetchRobotsRules(origin, requestUrl) {
  const robotsUrl = `${origin}/robots.txt`;
  const robots = parseRobots(robotsUrl, await fetchRobotsText(robotsUrl, requestUrl));
  const crawlDelaySeconds = robots.getCrawlDelay(USER_AGENT) ?? 0;
  return {
    isAllowed: (url) => robots.isAllowed(url.href, USER_AGENT),
    crawlDelayMs: Math.min(crawlDelaySeconds, MAX_CRAWL_DELAY_SECONDS) * 1000,
  };
}
