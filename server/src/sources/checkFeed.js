import { parseFeed } from '@rowanmanning/feed-parser';
import { calculateHash } from '../calculateHash.js';
import { decodeBody } from './decodeBody.js';
import { collapseWhitespace, convertHtmlToText } from './extractText.js';
import { SourceError } from './SourceError.js';

const MAX_TITLE_LENGTH = 160;
const MAX_PAST_ENTRY_COUNT = 1000;

function parseItems(response) {
  try {
    return parseFeed(decodeBody(response)).items;
  } catch (error) {
    throw new SourceError('unreadable', 'Not an RSS or Atom feed', { cause: error });
  }
}

function convertItem(item) {
  // Posts of social accounts have no title.
  const text = item.title || convertHtmlToText(item.description ?? item.content ?? '');
  const title = collapseWhitespace(text).slice(0, MAX_TITLE_LENGTH) || 'Untitled';
  return {
    key: calculateHash(item.id ?? `${item.url}\n${text}`),
    entry: { title, url: item.url, publishedAt: item.published?.toJSON() ?? null },
  };
}

/**
 * Finds the entries of a feed whose keys are not in `previousKeys`, which is undefined on the
 * first check. Returns `{ snapshot, change }`; `change` is null when there is nothing to report.
 */
export function checkFeed(response, previousKeys) {
  const items = parseItems(response).map(convertItem);
  const currentKeys = items.map((item) => item.key);
  const seenKeys = new Set(previousKeys ?? currentKeys);
  const entries = items.filter((item) => !seenKeys.has(item.key)).map((item) => item.entry);

  // Past keys are kept, so that an entry that leaves the feed and returns is not reported again.
  const allKeys = [...new Set([...currentKeys, ...seenKeys])];
  return {
    snapshot: allKeys.slice(0, currentKeys.length + MAX_PAST_ENTRY_COUNT),
    change: entries.length > 0 ? { entries } : null,
  };
}
