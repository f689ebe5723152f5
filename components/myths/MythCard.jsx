import { View } from 'react-native';

import { FlipCard } from '@/components/myths/FlipCard';
import { FactFace, MythFace } from '@/components/myths/MythFaces';
import { SwipeableCard } from '@/components/myths/SwipeableCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The top card of the deck, over two blank cards. `entry` is an element of myths.json. */
export function MythCard({ entry, isFlipped, onFlip, onSwipe }) {
  useAnnouncement(isFlipped ? `Fact: ${entry.fact}` : `Myth, not true: ${entry.myth}`);

  return (
    <View className="grow pb-4">
      <View className="absolute inset-x-7 bottom-0 top-8 rounded-card bg-card" />
      <View className="absolute inset-x-3.5 bottom-2 top-4 rounded-card bg-border" />
      <SwipeableCard key={entry.id} onPress={onFlip} onSwipe={onSwipe}>
        <FlipCard
          isFlipped={isFlipped}
          front={<MythFace entry={entry} />}
          back={<FactFace entry={entry} />}
        />
      </SwipeableCard>
    </View>
  );
}
