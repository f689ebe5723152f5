import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { RowLabel } from '@/components/ui/rows/RowLabel';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';
import { mergeClassNames } from '@/lib/classNames';

const CHECKED_THUMB_OFFSET = 20;

/**
 * An unframed row for a Card. The whole row is the switch, because the native Switch is a smaller
 * target than 44 points. `leading` is an optional element before the title.
 */
export function SwitchRow({ title, subtitle, leading, value, onValueChange }) {
  const transitionStyle = useTransitionStyle(['transform']);
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      className="min-h-[60px] flex-row items-center gap-3 px-4 py-2.5"
    >
      {leading}
      <RowLabel title={title} subtitle={subtitle} />
      <View
        className={mergeClassNames(
          'w-[50px] items-start rounded-full p-[3px]',
          value ? 'bg-primary' : 'bg-muted-foreground',
        )}
      >
        <Animated.View
          style={[
            transitionStyle,
            { transform: [{ translateX: value ? CHECKED_THUMB_OFFSET : 0 }] },
          ]}
        >
          <View className="h-6 w-6 rounded-full bg-background" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
