import { useMemo } from 'react';

import { EmptySearchResults } from '@/components/search/EmptySearchResults';
import { SearchResultRow } from '@/components/search/SearchResultRow';
import { ListBody } from '@/components/ui/ListBody';
import { searchContent } from '@/lib/search';

export function SearchResults({ query }) {
  const results = useMemo(() => searchContent(query), [query]);
  return (
    <ListBody
      data={results}
      keyExtractor={({ type, id }) => `${type}/${id}`}
      renderItem={({ item }) => <SearchResultRow result={item} />}
      ListEmptyComponent={<EmptySearchResults query={query} />}
    />
  );
}
