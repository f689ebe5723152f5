import { View } from 'react-native';

import { TitledCard } from '@/components/ui/cards/TitledCard';
import { Text } from '@/components/ui/text/Text';
import SOURCES from '@/content/sources.json';
import { groupSourcesByPublisher } from '@/lib/learn/sources';

/** A card titled "Sources". It has no links, because the pages are not all written for children. */
export function SourceList({ sourceIds }) {
  const sources = SOURCES.filter((source) => sourceIds.includes(source.id));
  return (
    <TitledCard title="Sources">
      <View role="list" className="gap-2.5 p-4">
        {groupSourcesByPublisher(sources).map(({ publisher, titles }) => (
          <View key={publisher} accessible role="listitem" className="gap-0.5">
            <Text variant="caption" weight="semibold">
              {publisher}
            </Text>
            {titles.map((title) => (
              <Text key={title} variant="caption" color="muted-foreground">
                {title}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </TitledCard>
  );
}
