import { View } from 'react-native';

import { Text } from '@/components/ui/text/Text';
import { mergeClassNames } from '@/lib/classNames';

export function SessionProgress({ cycleIndex, cycleCount }) {
  return (
    <View className="grow items-center gap-2.5">
      <View className="flex-row gap-1">
        {Array.from({ length: cycleCount }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              'h-2 rounded-full bg-teal',
              index === cycleIndex ? 'w-6' : 'w-2',
              index > cycleIndex && 'opacity-25',
            )}
          />
        ))}
      </View>
      <Text variant="caption" weight="semibold" color="teal">
        Breath {cycleIndex + 1} of {cycleCount}
      </Text>
    </View>
  );
}
