import { useState } from 'react';
import { View } from 'react-native';

import { CheckerRow } from '@/components/checker/CheckerRow';
import { TOPIC_STYLES } from '@/components/checker/topicStyles';
import { TopicBanner } from '@/components/learn/TopicBanner';
import { ScreenToolbar } from '@/components/navigation/ScreenToolbar';
import { ChipBar } from '@/components/ui/inputs/ChipBar';
import { ListBody } from '@/components/ui/layout/ListBody';
import { TOPIC_LABELS } from '@/constants/checker';
import { CHECKER_ITEMS } from '@/content/checker';

const ALL_TOPICS = 'all';
const FILTER_LABELS = { [ALL_TOPICS]: 'All', ...TOPIC_LABELS };

function listTopicItems(topic) {
  return CHECKER_ITEMS.filter((item) => topic === ALL_TOPICS || item.topic === topic);
}

function TopicHeader({ topic }) {
  const { guideId, hue } = TOPIC_STYLES[topic];
  return (
    <View className="pb-2.5">
      <TopicBanner
        title={TOPIC_LABELS[topic]}
        caption={`${listTopicItems(topic).length} questions people ask`}
        guideId={guideId}
        hue={hue}
      />
    </View>
  );
}

export function CheckerTopicList() {
  const [selectedTopic, setSelectedTopic] = useState(ALL_TOPICS);
  const items = listTopicItems(selectedTopic);

  function renderItem({ item, index }) {
    const isFirstOfTopic = item.topic !== items[index - 1]?.topic;
    return (
      <>
        {isFirstOfTopic && <TopicHeader topic={item.topic} />}
        <CheckerRow item={item} hasIcon={false} />
      </>
    );
  }

  return (
    <>
      <ScreenToolbar>
        <ChipBar
          label="Topic"
          labels={FILTER_LABELS}
          value={selectedTopic}
          onChange={setSelectedTopic}
        />
      </ScreenToolbar>
      {/* The key resets the scroll position when the topic changes. */}
      <ListBody key={selectedTopic} data={items} renderItem={renderItem} />
    </>
  );
}
