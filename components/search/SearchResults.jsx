import { useMemo } from 'react';

import { SearchResultList } from '@/components/search/SearchResultList';
import { SearchResultRow } from '@/components/search/SearchResultRow';
import { searchContent } from '@/lib/search';

export function SearchResults({ query }) {
  const results = useMemo(() => searchContent(query), [query]);
  return (
    <SearchResultList
      query={query}
      results={results}
      renderResult={(result) => <SearchResultRow result={result} />}
    />
  );
}
