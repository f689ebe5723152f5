import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { AnimatedDiscs } from '@/components/breathing/AnimatedDiscs';
import { PhaseRing } from '@/components/breathing/PhaseRing';
import { AMBER, TEAL } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Text } from '@/components/ui/text/Text';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/theme';
import { useAppTheme } from '@/context/ThemeContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { getCyclePosition } from '@/lib/breathing';

const MAX_DIAMETER = 320;
const WINDOW_HEIGHT_RATIOS = { regular: 0.37, compact: 0.27 };

function useCircleDiameter() {
  const { height } = useWindowDimensions();
  const ratio = WINDOW_HEIGHT_RATIOS[useIsCompactLayout() ? 'compact' : 'regular'];
  return Math.min(Math.round(height * ratio), MAX_DIAMETER);
}

function PhaseCounter({ phaseSecond }) {
  return (
    <View className="h-3/5 w-3/5 items-center justify-center rounded-full bg-teal">
      <Text variant="numeral" color="background" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
        {phaseSecond}
      </Text>
    </View>
  );
}

function Sparkles() {
  return (
    <Svg aria-hidden viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Sparkle x={76} y={26} radius={6.5} color={AMBER.base} />
      <Sparkle x={86} y={42} radius={3} color={TEAL.base} />
      <Sparkle x={19} y={68} radius={4.5} color={AMBER.base} />
      <Sparkle x={24} y={25} radius={3} color={TEAL.base} />
    </Svg>
  );
}

/** Animates a running `session`, or counts the seconds of each phase if motion is reduced. */
export function BreathingCircle({ session }) {
  const { isMotionReduced } = useAppTheme();
  const diameter = useCircleDiameter();
  const isRunning = session.status === 'running';
  const { phase, phaseSecond } = getCyclePosition(session.elapsedSeconds);
  const animatedPhase = isRunning && !isMotionReduced ? phase : null;

  return (
    <View
      className="items-center justify-center self-center"
      style={{ width: diameter, height: diameter, marginVertical: diameter / 20 }}
    >
      <PhaseRing phase={animatedPhase} />
      {isRunning && isMotionReduced ? (
        <PhaseCounter phaseSecond={phaseSecond} />
      ) : (
        <AnimatedDiscs phase={animatedPhase} />
      )}
      {session.status === 'finished' && <Sparkles />}
    </View>
  );
}
