import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { PIN_LENGTH } from '@/constants/lock';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/theme';
import { useAppTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useTextStyle } from '@/hooks/useTextStyle';
import { mergeClassNames } from '@/lib/classNames';

// Space is reserved for the longest message, so that the keypad does not move during entry.
const MESSAGE_LINE_COUNT = 2;

const SHAKE_ANIMATION = {
  animationName: {
    '25%': { transform: [{ translateX: -8 }] },
    '75%': { transform: [{ translateX: 8 }] },
  },
  animationDuration: 140,
  animationIterationCount: 2,
};

function PinDots({ digitCount, hasError }) {
  const { isMotionReduced } = useAppTheme();
  const emptyDotClassName = hasError ? 'border-destructive' : 'border-muted-foreground';

  return (
    <Animated.View style={hasError && !isMotionReduced ? SHAKE_ANIMATION : undefined}>
      <View
        accessible
        role="img"
        aria-label={`${digitCount} of ${PIN_LENGTH} numbers entered`}
        className="flex-row gap-[18px]"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              'h-4 w-4 rounded-full border-2',
              index < digitCount ? 'border-primary bg-primary' : emptyDotClassName,
            )}
          />
        ))}
      </View>
    </Animated.View>
  );
}

export function PinPrompt({ title, hint, errorMessage, digitCount }) {
  const { lineHeight } = useTextStyle({ variant: 'caption' });
  // The lock screen mounts in the background, where an announcement would interrupt another app.
  useAnnouncement(useAppState() === 'active' ? title : null);
  useAnnouncement(errorMessage);

  return (
    <View className="items-center">
      <Heading
        level={1}
        variant="title"
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        className="mb-5 text-center"
      >
        {title}
      </Heading>
      <PinDots digitCount={digitCount} hasError={Boolean(errorMessage)} />
      <View className="mt-2 justify-center" style={{ minHeight: lineHeight * MESSAGE_LINE_COUNT }}>
        <Text
          variant="caption"
          weight="medium"
          color={errorMessage ? 'destructive' : 'muted-foreground'}
          maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          className="max-w-72 text-center"
        >
          {errorMessage ?? hint}
        </Text>
      </View>
    </View>
  );
}
