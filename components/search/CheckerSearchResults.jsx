import { useMemo } from 'react';

import { CheckerRow } from '@/components/checker/CheckerRow';
import { SearchResultList } from '@/components/search/SearchResultList';
import { TOPIC_LABELS } from '@/constants/checker';
import { findCheckerItem } from '@/content/checker';
import { searchChecker } from '@/lib/search';

function renderResult({ id }) {
  const item = findCheckerItem(id);
  return <CheckerRow item={item} caption={TOPIC_LABELS[item.topic]} />;
}

export function CheckerSearchResults({ query }) {
  const results = useMemo(() => searchChecker(query), [query]);
  return <SearchResultList query={query} results={results} renderResult={renderResult} />;
}
