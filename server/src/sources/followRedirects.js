import { SourceError } from './SourceError.js';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

function parseHttpUrl(text, baseUrl) {
  const url = URL.parse(text, baseUrl);
  if (!['http:', 'https:'].includes(url?.protocol)) {
    throw new SourceError('dead', `Not an http: or https: URL: ${text}`);
  }
  return url;
}

/** Calls `requestUrl(url)` for `startUrl` and each redirect target. Returns the last response. */
export async function followRedirects(startUrl, requestUrl) {
  let url = parseHttpUrl(startUrl);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await requestUrl(url);
    const location = response.headers.get('location');
    if (!REDIRECT_STATUSES.includes(response.status) || !location) return response;
    url = parseHttpUrl(location, url.href);
  }
  throw new SourceError('unreadable', `More than ${MAX_REDIRECT_COUNT} redirects`);
}
