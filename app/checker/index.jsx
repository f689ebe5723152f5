import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { CheckerTopicList } from '@/components/checker/CheckerTopicList';
import { GetHelpButton } from '@/components/navigation/GetHelpButton';
import { Screen } from '@/components/navigation/Screen';
import { CheckerSearchResults } from '@/components/search/CheckerSearchResults';
import { SearchField } from '@/components/ui/SearchField';

export default function CheckerRoute() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen title="Is it normal?" headerRight={<GetHelpButton />}>
      <View className="px-4 pb-2.5">
        <SearchField
          label="Search questions"
          placeholder="What’s on your mind?"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {/* A search ignores the selected topic, which could otherwise hide an emergency. */}
      {deferredQuery.trim() === '' ? (
        <CheckerTopicList />
      ) : (
        <CheckerSearchResults query={deferredQuery} />
      )}
    </Screen>
  );
}
