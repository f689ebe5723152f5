import { CheckerTopicList } from '@/components/checker/CheckerTopicList';
import { GetHelpButton } from '@/components/navigation/GetHelpButton';
import { Screen } from '@/components/navigation/Screen';
import { CheckerSearchResults } from '@/components/search/CheckerSearchResults';
import { SearchableBody } from '@/components/search/SearchableBody';

export default function CheckerRoute() {
  return (
    <Screen title="Is it normal?" headerRight={<GetHelpButton />}>
      {/* A search ignores the selected topic, which could otherwise hide an emergency. */}
      <SearchableBody
        label="Search questions"
        placeholder="What’s on your mind?"
        ResultsComponent={CheckerSearchResults}
      >
        <CheckerTopicList />
      </SearchableBody>
    </Screen>
  );
}
