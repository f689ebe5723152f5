import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { CalmFaceIcon } from '@/components/illustrations/CalmFaceIcon';
import { TEAL } from '@/components/illustrations/palette';
import { getPhaseDurationMs } from '@/lib/breathing';

const RESET_DURATION_MS = 800;

function TranslucentDisc() {
  return (
    <View className="flex-1 rounded-full opacity-25" style={{ backgroundColor: TEAL.light }} />
  );
}

function ScaledLayer({ expansion, minScale, maxScale, children }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(expansion.get(), [0, 1], [minScale, maxScale]) }],
  }));
  return (
    <Animated.View testID="breathing-disc" style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/**
 * Fills its parent. Each `phase` starts its own animation, so the discs cannot drift from the text.
 * They contract if `phase` is `null`.
 */
export function AnimatedDiscs({ phase }) {
  const expansion = useSharedValue(0);

  useEffect(() => {
    const duration = phase ? getPhaseDurationMs(phase) : RESET_DURATION_MS;
    expansion.set(
      withTiming(phase?.isExpanded ? 1 : 0, { duration, easing: Easing.inOut(Easing.sin) }),
    );
  }, [expansion, phase]);

  return (
    <>
      <ScaledLayer expansion={expansion} minScale={0.56} maxScale={0.88}>
        <TranslucentDisc />
      </ScaledLayer>
      <ScaledLayer expansion={expansion} minScale={0.46} maxScale={0.72}>
        <TranslucentDisc />
      </ScaledLayer>
      <ScaledLayer expansion={expansion} minScale={0.36} maxScale={0.56}>
        <CalmFaceIcon size="100%" />
      </ScaledLayer>
    </>
  );
}
