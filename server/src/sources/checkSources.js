import { groupBy } from '../groupBy.js';
import { checkFeed } from './checkFeed.js';
import { checkPage } from './checkPage.js';
import { createSourceFetcher } from './createSourceFetcher.js';
import { SourceError } from './SourceError.js';

/** Returns one `{ url, names }` per distinct URL, ignoring fragments. */
function listSources(rows) {
  const rowsByUrl = groupBy(rows, (row) => row.url.split('#')[0]);
  return [...rowsByUrl].map(([url, urlRows]) => ({ url, names: urlRows.map((row) => row.name) }));
}

async function checkGroup({ rows, previousSnapshots, fetchSource, checkResponse }) {
  async function checkSource(source) {
    const previousSnapshot = previousSnapshots[source.url];
    try {
      const response = await fetchSource(source.url);
      const isFirstCheck = previousSnapshot === undefined;
      return { source, isFirstCheck, ...checkResponse(response, previousSnapshot) };
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      const failure = { kind: error.kind, message: error.message };
      return { source, snapshot: previousSnapshot, failure };
    }
  }

  const results = await Promise.all(listSources(rows).map(checkSource));
  const listResults = (field) => results.filter((result) => result[field]);
  return {
    sourceCount: results.length,
    firstCheckCount: listResults('isFirstCheck').length,
    changes: listResults('change').map(({ source, change }) => ({ ...source, ...change })),
    failures: listResults('failure').map(({ source, failure }) => ({ ...source, ...failure })),
    snapshots: Object.fromEntries(
      listResults('snapshot').map(({ source, snapshot }) => [source.url, snapshot]),
    ),
  };
}

/**
 * Fetches the `sourceUrl` of `places` and the `url` of `feeds`, and compares them with `state`.
 * `limits` is `{ timeoutMs, maxBytes, concurrency }`. Returns `{ report, nextState }`, in which a
 * source that failed keeps its previous snapshot.
 */
export async function checkSources({ places, feeds, state, limits }) {
  const fetchSource = createSourceFetcher(limits);
  const pages = places
    .filter((place) => place.sourceUrl && place.status !== 'permanentlyClosed')
    .map((place) => ({ name: place.name, url: place.sourceUrl }));

  const [pageResult, feedResult] = await Promise.all([
    checkGroup({
      rows: pages,
      previousSnapshots: state.pages,
      fetchSource,
      checkResponse: checkPage,
    }),
    checkGroup({
      rows: feeds,
      previousSnapshots: state.feeds,
      fetchSource,
      checkResponse: checkFeed,
    }),
  ]);

  return {
    report: {
      pageCount: pageResult.sourceCount,
      feedCount: feedResult.sourceCount,
      firstCheckCount: pageResult.firstCheckCount + feedResult.firstCheckCount,
      changedPages: pageResult.changes,
      updatedFeeds: feedResult.changes,
      failures: [...pageResult.failures, ...feedResult.failures],
    },
    nextState: { pages: pageResult.snapshots, feeds: feedResult.snapshots },
  };
}
