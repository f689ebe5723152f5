import { buildSearchIndex } from '@/lib/search/buildSearchIndex';
import { listDocuments } from '@/lib/search/documents';
import { parseQuery } from '@/lib/search/parseQuery';
import { rankDocuments } from '@/lib/search/rankDocuments';

const MAX_RESULT_COUNT = 30;

let cachedIndex = null;

function getSearchIndex() {
  cachedIndex ??= buildSearchIndex(listDocuments());
  return cachedIndex;
}

function searchDocuments(query, types) {
  const searchIndex = getSearchIndex();
  return rankDocuments(searchIndex, parseQuery(searchIndex, query), types)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ type, id, title }) => ({ type, id, title }));
}

/** Returns `[{ type, id, title }]`, best first. The first search builds the index. */
export function searchContent(query) {
  return searchDocuments(query, ['guide', 'checker', 'myth', 'glossary']);
}

/** Like `searchContent`, for checker items only. */
export function searchChecker(query) {
  return searchDocuments(query, ['checker']);
}

/** Returns false while `query` has only stop words and single letters, as in "why do I f". */
export function hasSearchTerms(query) {
  const { terms } = parseQuery(getSearchIndex(), query);
  return [...terms].some((term) => term.length > 1);
}
