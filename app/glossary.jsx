import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { GlossaryList } from '@/components/glossary/GlossaryList';
import { GlossarySearchResults } from '@/components/glossary/GlossarySearchResults';
import { Screen } from '@/components/navigation/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { findGlossaryEntry } from '@/lib/learn/glossary';

export default function GlossaryRoute() {
  const { termId } = useLocalSearchParams();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  return (
    <Screen title="Glossary">
      <View className="px-4 pb-2.5">
        <SearchField label="Search for a word" value={searchText} onChangeText={setSearchText} />
      </View>
      {query === '' ? (
        <GlossaryList pinnedEntry={findGlossaryEntry(termId)} />
      ) : (
        <GlossarySearchResults query={query} />
      )}
    </Screen>
  );
}
