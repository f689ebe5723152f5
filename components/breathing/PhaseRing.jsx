import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { BREATHING_PHASES, CYCLE_DURATION_SECONDS } from '@/constants/breathing';
import { useThemeColors } from '@/hooks/useThemeColors';
import { getPhaseDurationMs } from '@/lib/breathing';

const VIEW_BOX = '-50 -50 100 100';
const RING_RADIUS = 47;

function getAngleDegrees(cycleSeconds) {
  return (cycleSeconds / CYCLE_DURATION_SECONDS) * 360;
}

function PositionMarker({ phase, color }) {
  const angleDegrees = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDegrees.get()}deg` }],
  }));

  useEffect(() => {
    const timingConfig = { duration: getPhaseDurationMs(phase), easing: Easing.linear };
    angleDegrees.set(getAngleDegrees(phase.startSeconds));
    angleDegrees.set(withTiming(getAngleDegrees(phase.endSeconds), timingConfig));
  }, [angleDegrees, phase]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg aria-hidden viewBox={VIEW_BOX}>
        <Circle cy={-RING_RADIUS} r={2.8} fill={color} />
      </Svg>
    </Animated.View>
  );
}

/** Fills its parent, with a dot where each phase starts. A marker moves along the arc of `phase`, if any. */
export function PhaseRing({ phase }) {
  const { teal } = useThemeColors();
  return (
    <>
      <Svg aria-hidden viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle r={RING_RADIUS} fill="none" stroke={teal} strokeWidth={0.6} opacity={0.3} />
        {BREATHING_PHASES.map(({ startSeconds }) => (
          <Circle
            key={startSeconds}
            cy={-RING_RADIUS}
            r={1.2}
            fill={teal}
            transform={`rotate(${getAngleDegrees(startSeconds)})`}
          />
        ))}
      </Svg>
      {phase && <PositionMarker phase={phase} color={teal} />}
    </>
  );
}
