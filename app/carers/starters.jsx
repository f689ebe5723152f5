import { useState } from 'react';

import { StarterCard } from '@/components/carers/StarterCard';
import { TopicBanner } from '@/components/learn/TopicBanner';
import { Screen } from '@/components/navigation/Screen';
import { ChipBar } from '@/components/ui/inputs/ChipBar';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { STARTER_TOPIC_STYLES } from '@/constants/carers';
import { listConversationStarters, STARTER_TOPICS } from '@/lib/carers';

const STARTER_TOPIC_LABELS = Object.fromEntries(STARTER_TOPICS.map((topic) => [topic, topic]));

export default function ConversationStartersRoute() {
  const [topic, setTopic] = useState(STARTER_TOPICS[0]);
  const { guideId, hue } = STARTER_TOPIC_STYLES[topic];
  return (
    <Screen title="Conversation starters">
      <ScrollBody>
        <ChipBar label="Topic" labels={STARTER_TOPIC_LABELS} value={topic} onChange={setTopic} />
        <TopicBanner
          title="One is plenty"
          caption="Say it at a quiet moment, or copy it into a message."
          guideId={guideId}
          hue={hue}
        />
        {listConversationStarters(topic).map(({ id, text }) => (
          <StarterCard key={id} text={text} hue={hue} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
