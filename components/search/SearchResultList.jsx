import { useEffect, useRef } from 'react';

import { EmptySearchResults } from '@/components/search/EmptySearchResults';
import { SearchFallback } from '@/components/search/SearchFallback';
import { ListBody } from '@/components/ui/layout/ListBody';

function getResultKey({ type, id }) {
  return `${type}/${id}`;
}

export function SearchResultList({ query, results, renderResult }) {
  const listRef = useRef(null);

  // The best results of a new query must not be above the current scroll position.
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <ListBody
      ref={listRef}
      data={results}
      keyExtractor={getResultKey}
      renderItem={({ item }) => renderResult(item)}
      ListEmptyComponent={<EmptySearchResults query={query} />}
      ListFooterComponent={
        results.length > 0 ? <SearchFallback title="Not what you meant?" query={query} /> : null
      }
    />
  );
}
