import { SearchFallback } from '@/components/search/SearchFallback';
import { hasSearchTerms } from '@/lib/search';

export function EmptySearchResults({ query }) {
  const title = hasSearchTerms(query) ? 'Nothing found' : 'Keep typing';
  return <SearchFallback title={title} query={query} />;
}
