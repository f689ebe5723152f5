import { secondsInMinute } from 'date-fns/constants';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { HUE_SHADES } from '@/components/illustrations/palette';
import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';
import { TIMER_KINDS } from '@/constants/study';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatCount } from '@/lib/format';
import { formatCountdown, roundUpToMinutes } from '@/lib/study/focusTimer';

const REGULAR_DIAMETER = 248;
const COMPACT_DIAMETER = 184;
const STROKE_WIDTH = 12;
const FONT_SIZE_RATIO = 0.24;
const LINE_HEIGHT_RATIO = 0.28;

function CountdownLabel({ kind, remainingSeconds, diameter }) {
  const { label, hue } = TIMER_KINDS[kind];
  // The digits fill the ring, so they follow its diameter instead of the text size settings.
  const digitsStyle = {
    fontSize: diameter * FONT_SIZE_RATIO,
    lineHeight: diameter * LINE_HEIGHT_RATIO,
    fontVariant: ['tabular-nums'],
  };

  return (
    <>
      <Text variant="numeral" allowFontScaling={false} style={digitsStyle}>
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
  const diameter = useIsCompactLayout() ? COMPACT_DIAMETER : REGULAR_DIAMETER;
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
        size={diameter}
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
            <CountdownLabel diameter={diameter} kind={kind} remainingSeconds={remainingSeconds} />
          )
        }
      </CircularProgress>
    </View>
  );
}
