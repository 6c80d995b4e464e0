import { buildRssFeed, checkFeedVersions, stopSites } from './testSites.js';

const ROAD_ITEM = '<guid>road</guid><title>Road reopens</title>';
const CAFE_ITEM = '<guid>cafe</guid><title>New café</title>';

afterEach(stopSites);

async function listNewEntries(...versions) {
  const { updatedFeeds } = await checkFeedVersions(...versions);
  return updatedFeeds.flatMap((feed) => feed.entries);
}

test('stores the entries of a feed without reporting them on the first check', async () => {
  const report = await checkFeedVersions(buildRssFeed(ROAD_ITEM));

  expect(report).toMatchObject({ feedCount: 1, firstCheckCount: 1, updatedFeeds: [] });
});

test('reports only the new entry of an RSS feed', async () => {
  const entries = await listNewEntries(buildRssFeed(ROAD_ITEM), buildRssFeed(CAFE_ITEM, ROAD_ITEM));

  expect(entries).toMatchObject([{ title: 'New café' }]);
});

test('reports the title, link and date of a new Atom entry', async () => {
  const buildAtomFeed = (entryXml) =>
    `<feed xmlns="http://www.w3.org/2005/Atom">${entryXml}</feed>`;

  const entries = await listNewEntries(
    buildAtomFeed('<title>Parks</title>'),
    buildAtomFeed(`<entry><id>trail</id><title>Trail closed</title>
      <link href="https://example.com/trail"/><published>2030-06-01T20:00:00Z</published></entry>`),
  );

  expect(entries).toEqual([
    {
      title: 'Trail closed',
      url: 'https://example.com/trail',
      publishedAt: '2030-06-01T20:00:00.000Z',
    },
  ]);
});

test('uses the text of a post that has no title', async () => {
  const post = '<guid>1</guid><description>&lt;p&gt;Closed &lt;b&gt;today&lt;/b&gt;</description>';

  expect(await listNewEntries(buildRssFeed(), buildRssFeed(post))).toMatchObject([
    { title: 'Closed today' },
  ]);
});

test('distinguishes entries that have no id by their text', async () => {
  const entries = await listNewEntries(
    buildRssFeed('<title>Monday</title>'),
    buildRssFeed('<title>Tuesday</title>', '<title>Monday</title>'),
  );

  expect(entries).toMatchObject([{ title: 'Tuesday' }]);
});

test('reports an entry that has an invalid date', async () => {
  const item = `${CAFE_ITEM}<pubDate>soon</pubDate>`;

  expect(await listNewEntries(buildRssFeed(), buildRssFeed(item))).toMatchObject([
    { publishedAt: null },
  ]);
});

test('does not report an entry that leaves the feed and returns', async () => {
  const entries = await listNewEntries(
    buildRssFeed(ROAD_ITEM),
    buildRssFeed(),
    buildRssFeed(ROAD_ITEM),
  );

  expect(entries).toEqual([]);
});

test('reports a response that is not a feed as unreadable', async () => {
  const { failures } = await checkFeedVersions('<html><body>Please sign in</body></html>');

  expect(failures).toMatchObject([{ kind: 'unreadable', message: 'Not an RSS or Atom feed' }]);
});
