import { View } from 'react-native';

import { Scene } from '@/components/illustrations/scenes/Scene';
import { Card } from '@/components/ui/cards/Card';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatCount } from '@/lib/format';

export function QuestionCountCard({ unaskedCount }) {
  const isCompactLayout = useIsCompactLayout();
  const hasUnasked = unaskedCount > 0;

  return (
    <Card hue="orange" className="flex-row items-center gap-1">
      <View className="flex-1 gap-1">
        <Heading variant="heading">
          {hasUnasked ? `${formatCount(unaskedCount, 'question')} to ask` : 'You’ve asked them all'}
        </Heading>
        <Text variant="caption">
          {hasUnasked
            ? 'There’s no rush. Tick each one once you’ve asked it.'
            : 'Add another whenever you like.'}
        </Text>
      </View>
      {!isCompactLayout && <Scene name="questions" height={80} />}
    </Card>
  );
}
