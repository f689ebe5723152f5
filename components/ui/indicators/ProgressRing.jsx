import { View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';

import { Text } from '@/components/ui/text/Text';
import { useAppTheme } from '@/context/ThemeContext';

const ANIMATION_DURATION_MS = 300;
const STROKE_WIDTH_RATIO = 0.11;

/**
 * A ring around the text "value/total", which a screen reader reads as `label`. `size` is the
 * diameter at the default text size, and `textVariant` a variant of Text.
 */
export function ProgressRing({ value, total, label, size = 70, textVariant = 'reading' }) {
  const { colors, isMotionReduced, textScaleFactor } = useAppTheme();
  const percentage = total === 0 ? 0 : (100 * value) / total;
  const diameter = size * textScaleFactor;

  return (
    <View accessible role="img" aria-label={label}>
      <AnimatedCircularProgress
        size={diameter}
        width={diameter * STROKE_WIDTH_RATIO}
        prefill={percentage}
        fill={percentage}
        duration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
        rotation={0}
        lineCap="round"
        tintColor={colors.green}
        backgroundColor={colors.border}
      >
        {() => (
          <Text variant={textVariant} weight="bold" numberOfLines={1} adjustsFontSizeToFit>
            {value}/{total}
          </Text>
        )}
      </AnimatedCircularProgress>
    </View>
  );
}
