import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { LearnOverview } from '@/components/learn/LearnOverview';
import { TabScreen } from '@/components/navigation/TabScreen';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchField } from '@/components/ui/SearchField';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

export default function LearnRoute() {
  const isCompact = useIsCompactLayout();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  return (
    <TabScreen title="Learn">
      <View className="px-4 pb-2.5">
        <SearchField
          label="Search guides, questions and words"
          placeholder={isCompact ? 'Search' : undefined}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {query === '' ? <LearnOverview /> : <SearchResults query={query} />}
    </TabScreen>
  );
}
