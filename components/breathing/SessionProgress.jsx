import { View } from 'react-native';

import { ProgressDots } from '@/components/ui/indicators/ProgressDots';
import { Text } from '@/components/ui/text/Text';

export function SessionProgress({ cycleIndex, cycleCount }) {
  return (
    <View className="grow items-center gap-2.5">
      <ProgressDots
        dotCount={cycleCount}
        activeIndex={cycleIndex}
        getDotClassName={(index) => (index > cycleIndex ? 'bg-teal opacity-25' : 'bg-teal')}
      />
      <Text variant="caption" weight="semibold" color="teal">
        Breath {cycleIndex + 1} of {cycleCount}
      </Text>
    </View>
  );
}
