import { useMemo } from 'react';

import { GlossaryCard } from '@/components/glossary/GlossaryCard';
import { SearchResultList } from '@/components/search/SearchResultList';
import { findGlossaryEntry, searchGlossary } from '@/lib/learn/glossary';

export function GlossarySearchResults({ query }) {
  const results = useMemo(() => searchGlossary(query), [query]);
  return (
    <SearchResultList
      query={query}
      results={results}
      renderResult={({ id }) => <GlossaryCard entry={findGlossaryEntry(id)} />}
    />
  );
}
