import { stripVTControlCharacters } from 'node:util';

const CONTROL_CHARACTERS = /[\p{Control}\p{Bidi_Control}\u2028\u2029]/gu;
const MAX_NAME_COUNT = 3;
const MAX_ENTRY_COUNT = 20;
const MAX_NEVER_VERIFIED_COUNT = 10;

const FAILURE_TITLES = {
  dead: 'Dead links',
  unreadable: 'Could not be read',
  disallowed: 'Disallowed by robots.txt',
};

// Fetched text must not move the cursor, reorder characters or start a line of its own.
function removeControlCharacters(text) {
  return stripVTControlCharacters(text).replace(CONTROL_CHARACTERS, ' ');
}

function truncateList(items, maxCount) {
  if (items.length <= maxCount) return items;
  return [...items.slice(0, maxCount), `and ${items.length - maxCount} more`];
}

function indentLines(lines) {
  return lines.map((line) => `  ${line}`);
}

function formatSource({ names, url }, detailLines) {
  return [truncateList(names, MAX_NAME_COUNT).join(', '), ...indentLines([url, ...detailLines])];
}

function formatChangedPage(page) {
  const { diff, omittedLineCount } = page;
  const summary = omittedLineCount > 0 ? [`Changed lines not shown: ${omittedLineCount}`] : [];
  return formatSource(page, [...diff, ...summary]);
}

function formatUpdatedFeed(feed) {
  const lines = feed.entries.map(({ publishedAt, title, url }) =>
    ['+', publishedAt?.slice(0, 10), title, url].filter(Boolean).join(' '),
  );
  return formatSource(feed, truncateList(lines, MAX_ENTRY_COUNT));
}

function formatCoupon({ id, placeName, description, expiresOn }) {
  return `${expiresOn} ${placeName}: ${description} (${id})`;
}

function formatPlace({ id, name, verifiedOn }) {
  return [verifiedOn, `${name} (${id})`].filter(Boolean).join(' ');
}

function formatSection(title, items, formatItem, maxLineCount = Infinity) {
  if (items.length === 0) return [];
  const lines = truncateList(items.flatMap(formatItem), maxLineCount);
  return [`${title} (${items.length})`, ...indentLines(lines), ''];
}

function formatFailureSections(failures) {
  return Object.entries(FAILURE_TITLES).flatMap(([kind, title]) =>
    formatSection(
      title,
      failures.filter((failure) => failure.kind === kind),
      (failure) => formatSource(failure, [failure.message]),
    ),
  );
}

export function formatTextReport(report) {
  const { pageCount, feedCount, firstCheckCount, overduePlaces } = report;
  const verifiedPlaces = overduePlaces.filter((place) => place.verifiedOn);
  const unverifiedPlaces = overduePlaces.filter((place) => !place.verifiedOn);
  const lines = [
    ...formatSection('Changed pages', report.changedPages, formatChangedPage),
    ...formatSection('Feeds with new entries', report.updatedFeeds, formatUpdatedFeed),
    ...formatFailureSections(report.failures),
    ...formatSection('Coupons about to expire', report.expiringCoupons, formatCoupon),
    ...formatSection('Overdue for verification', verifiedPlaces, formatPlace),
    ...formatSection('Never verified', unverifiedPlaces, formatPlace, MAX_NEVER_VERIFIED_COUNT),
  ];
  if (lines.length === 0) lines.push('Nothing to review.');
  lines.push(
    `Pages: ${pageCount}. Feeds: ${feedCount}. Read for the first time: ${firstCheckCount}.`,
  );
  return lines.map(removeControlCharacters).join('\n');
}

export function formatJsonReport(report) {
  const replaceValue = (key, value) =>
    typeof value === 'string' ? removeControlCharacters(value) : value;
  return JSON.stringify(report, replaceValue, 2);
}
