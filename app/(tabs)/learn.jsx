import { LearnOverview } from '@/components/learn/LearnOverview';
import { TabScreen } from '@/components/navigation/TabScreen';
import { SearchableBody } from '@/components/search/SearchableBody';
import { SearchResults } from '@/components/search/SearchResults';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

export default function LearnRoute() {
  const isCompactLayout = useIsCompactLayout();
  return (
    <TabScreen title="Learn">
      <SearchableBody
        label="Search guides, questions and words"
        placeholder={isCompactLayout ? 'Search' : undefined}
        ResultsComponent={SearchResults}
      >
        <LearnOverview />
      </SearchableBody>
    </TabScreen>
  );
}
