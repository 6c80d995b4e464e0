import MiniSearch from 'minisearch';
import { PLACE_CATEGORY_NAMES, REGION_NAMES } from './constants.js';
import { normalizeText } from './text.js';

export const MAX_QUERY_LENGTH = 100;
const MIN_TYPO_TERM_LENGTH = 4;
const FIELDS = ['name', 'keywords'];

const splitWords = MiniSearch.getDefault('tokenize');
const searchIndexes = new WeakMap();

// Signs and operators write both "Nā Pali" and "Nāpali", so either is indexed as both.
function listIndexTerms(text) {
  return splitWords(normalizeText(text).replace(/\bna ?pali\b/g, 'na pali napali'));
}

/** Builds the search index of a catalog on first use. */
export function prepareSearchIndex(catalogIndex) {
  if (!searchIndexes.has(catalogIndex)) {
    const searchIndex = new MiniSearch({
      fields: FIELDS,
      tokenize: listIndexTerms,
      searchOptions: { tokenize: splitWords, boost: { name: 4 }, prefix: true },
    });
    for (const { id, name, category, region } of catalogIndex.places) {
      const providerNames = catalogIndex.getOfferings(id).map((row) => row.providerName);
      const categoryNames = [category, PLACE_CATEGORY_NAMES.get(category)];
      const keywords = [...categoryNames, REGION_NAMES[region], ...providerNames].join(' ');
      searchIndex.add({ id, name, keywords });
    }
    searchIndexes.set(catalogIndex, searchIndex);
  }
  return searchIndexes.get(catalogIndex);
}

// Edit distance counts two swapped letters as two typos, so each swap is searched as its own term.
function listTranspositions(term) {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

function createTypoQuery(term) {
  if (term.length < MIN_TYPO_TERM_LENGTH) return term;
  return {
    combineWith: 'OR',
    queries: [{ queries: [term], fuzzy: 1 }, ...listTranspositions(term)],
  };
}

/**
 * Returns the places that match every term of `query`, best match first. A term matches a prefix
 * of a word in the name, category, region or an operator; failing that, a word with one typo.
 * A query of one letter matches names only, since nearly every place has a keyword for it.
 */
export function searchCatalog(catalogIndex, query) {
  const terms = splitWords(normalizeText(query.slice(0, MAX_QUERY_LENGTH))).filter(Boolean);
  if (terms.length === 0) return [];

  const searchIndex = prepareSearchIndex(catalogIndex);
  const fields = terms.join('').length === 1 ? ['name'] : FIELDS;
  let results = searchIndex.search({ combineWith: 'AND', queries: terms, fields });
  if (results.length === 0) {
    results = searchIndex.search({ combineWith: 'AND', queries: terms.map(createTypoQuery) });
  }
  return results.map((result) => catalogIndex.getPlace(result.id));
}
