import { useState } from 'react';
import { View } from 'react-native';

import { CheckerRow } from '@/components/checker/CheckerRow';
import { ChipBar } from '@/components/ui/ChipBar';
import { Heading } from '@/components/ui/Heading';
import { ListBody } from '@/components/ui/ListBody';
import { SceneCard } from '@/components/ui/SceneCard';
import { TOPIC_LABELS } from '@/constants/checker';
import { CHECKER_ITEMS } from '@/content/checker';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const ALL_TOPICS = 'all';
const FILTER_LABELS = { [ALL_TOPICS]: 'All', ...TOPIC_LABELS };

function CheckerIntroduction() {
  return (
    <SceneCard
      scene="questions"
      hue="blue"
      title="Everyone wonders"
      message="Find your question and what to do next."
    />
  );
}

export function CheckerTopicList() {
  const [selectedTopic, setSelectedTopic] = useState(ALL_TOPICS);
  const isCompactLayout = useIsCompactLayout();
  const hasIntroduction = selectedTopic === ALL_TOPICS && !isCompactLayout;
  const items = CHECKER_ITEMS.filter(
    ({ topic }) => selectedTopic === ALL_TOPICS || topic === selectedTopic,
  );

  function renderItem({ item, index }) {
    const isFirstOfTopic = item.topic !== items[index - 1]?.topic;
    return (
      <>
        {isFirstOfTopic && <Heading className="pb-2.5 pt-1.5">{TOPIC_LABELS[item.topic]}</Heading>}
        <CheckerRow item={item} />
      </>
    );
  }

  return (
    <>
      <View className="px-4 pb-2.5">
        <ChipBar
          label="Topic"
          labels={FILTER_LABELS}
          value={selectedTopic}
          onChange={setSelectedTopic}
        />
      </View>
      {/* The key resets the scroll position when the topic changes. */}
      <ListBody
        key={selectedTopic}
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={hasIntroduction ? CheckerIntroduction : null}
      />
    </>
  );
}
