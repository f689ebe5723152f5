import { EmergencyAnswerList } from '@/components/search/EmergencyAnswerList';
import { SearchFallback } from '@/components/search/SearchFallback';
import { hasSearchTerms } from '@/lib/search';

export function EmptySearchResults({ query }) {
  if (!hasSearchTerms(query)) {
    return <SearchFallback title="Keep typing" query={query} />;
  }
  return (
    <>
      <SearchFallback title="Nothing found" query={query} />
      <EmergencyAnswerList />
    </>
  );
}
