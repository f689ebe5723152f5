import { View } from 'react-native';

import { GuideCover } from '@/components/illustrations/covers/GuideCover';
import { Card } from '@/components/ui/cards/Card';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

/** The heading of a topic's list, beside the cover of `guideId`. A compact layout omits the cover. */
export function TopicBanner({ title, caption, guideId, hue }) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <Card hue={hue} className="flex-row items-end overflow-hidden p-0">
      <View className="flex-1 gap-0.5 self-center py-4 pl-4 pr-1">
        <Heading variant="heading">{title}</Heading>
        <Text variant="caption" weight="medium" color={hue}>
          {caption}
        </Text>
      </View>
      {!isCompactLayout && <GuideCover guideId={guideId} hue={hue} height={96} />}
    </Card>
  );
}
