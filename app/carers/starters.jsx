import { useState } from 'react';

import { StarterCard } from '@/components/carers/StarterCard';
import { Screen } from '@/components/navigation/Screen';
import { ChipBar } from '@/components/ui/ChipBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { STARTER_TOPIC_HUES } from '@/constants/carers';
import { listConversationStarters, STARTER_TOPICS } from '@/lib/carers';

const TOPIC_LABELS = Object.fromEntries(STARTER_TOPICS.map((topic) => [topic, topic]));

export default function ConversationStartersRoute() {
  const [topic, setTopic] = useState(STARTER_TOPICS[0]);
  return (
    <Screen title="Conversation starters">
      <ScrollBody>
        <Text color="muted-foreground">
          One is plenty. Say it at a quiet moment, or copy it into a message.
        </Text>
        <ChipBar label="Topic" labels={TOPIC_LABELS} value={topic} onChange={setTopic} />
        {listConversationStarters(topic).map(({ id, text }) => (
          <StarterCard key={id} text={text} hue={STARTER_TOPIC_HUES[topic]} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
