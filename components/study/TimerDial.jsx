import { secondsInMinute } from 'date-fns/constants';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { HUE_SHADES } from '@/components/illustrations/palette';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TIMER_KINDS } from '@/constants/study';
import { MAX_CONSTRAINED_FONT_SCALE, TEXT_VARIANTS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatCountdown, roundUpToMinutes } from '@/lib/focusTimer';
import { formatCount } from '@/lib/format';

const DIAMETER = 224;
const STROKE_WIDTH = 12;
// The digits already fill the ring, so they follow neither the app's nor the system's text size.
const DIGITS_STYLE = {
  fontSize: TEXT_VARIANTS.numeral.fontSize,
  lineHeight: TEXT_VARIANTS.numeral.lineHeight,
  fontVariant: ['tabular-nums'],
};

function CountdownLabel({ kind, remainingSeconds }) {
  const { label, hue } = TIMER_KINDS[kind];
  return (
    <>
      <Text variant="numeral" allowFontScaling={false} style={DIGITS_STYLE}>
        {formatCountdown(remainingSeconds)}
      </Text>
      <Text weight="semibold" color={hue} maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
        {label}
      </Text>
    </>
  );
}

/** A ring that empties as `remainingSeconds` falls. At 0 it is full again, around a check mark. */
export function TimerDial({ kind, plannedMinutes, remainingSeconds }) {
  const colors = useThemeColors();
  const { label, hue } = TIMER_KINDS[kind];
  const isFinished = remainingSeconds === 0;
  const remainingPercentage = (100 * remainingSeconds) / (plannedMinutes * secondsInMinute);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${label}, ${formatCount(roundUpToMinutes(remainingSeconds), 'minute')} left`}
      className="self-center"
    >
      <CircularProgress
        size={DIAMETER}
        width={STROKE_WIDTH}
        fill={isFinished ? 100 : remainingPercentage}
        rotation={0}
        lineCap="round"
        tintColor={HUE_SHADES[hue].base}
        backgroundColor={colors.background}
      >
        {() =>
          isFinished ? (
            <Icon icon={Check} color={hue} size={96} strokeWidth={2.5} />
          ) : (
            <CountdownLabel kind={kind} remainingSeconds={remainingSeconds} />
          )
        }
      </CircularProgress>
    </View>
  );
}
