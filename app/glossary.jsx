import { useLocalSearchParams } from 'expo-router';

import { GlossaryList } from '@/components/glossary/GlossaryList';
import { GlossarySearchResults } from '@/components/glossary/GlossarySearchResults';
import { GetHelpButton } from '@/components/navigation/GetHelpButton';
import { Screen } from '@/components/navigation/Screen';
import { SearchableBody } from '@/components/search/SearchableBody';
import { findGlossaryEntry } from '@/lib/learn/glossary';

export default function GlossaryRoute() {
  const { termId } = useLocalSearchParams();
  return (
    <Screen title="Glossary" headerRight={<GetHelpButton />}>
      <SearchableBody label="Search for a word" ResultsComponent={GlossarySearchResults}>
        <GlossaryList pinnedEntry={findGlossaryEntry(termId)} />
      </SearchableBody>
    </Screen>
  );
}
