import { View } from 'react-native';

import { Scene } from '@/components/illustrations/scenes/Scene';
import { GuideRow } from '@/components/learn/GuideRow';
import { Card } from '@/components/ui/cards/Card';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';

export function EmptyTracker() {
  return (
    <>
      <Card hue="purple" className="gap-3">
        <View className="flex-row items-center gap-1">
          <Heading variant="heading" className="flex-1">
            No periods logged yet
          </Heading>
          <Scene name="calendar" height={60} />
        </View>
        <Text>
          When a period starts, log it here. Tap any day to add flow, aches or a note. Estimates
          need at least two period starts.
        </Text>
      </Card>
      <GuideRow guideId="first-period" caption="Not started yet?" />
    </>
  );
}
