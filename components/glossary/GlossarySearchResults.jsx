import { useMemo } from 'react';

import { GlossaryCard } from '@/components/glossary/GlossaryCard';
import { EmptySearchResults } from '@/components/search/EmptySearchResults';
import { ListBody } from '@/components/ui/ListBody';
import { searchGlossary } from '@/lib/learn/glossary';

export function GlossarySearchResults({ query }) {
  const entries = useMemo(() => searchGlossary(query), [query]);
  return (
    <ListBody
      key={query}
      data={entries}
      renderItem={({ item }) => <GlossaryCard entry={item} />}
      initialNumToRender={4}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<EmptySearchResults query={query} />}
    />
  );
}
