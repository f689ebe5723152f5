import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { useAppTheme } from '@/context/ThemeContext';
import { getSwipeOffset } from '@/lib/cardDeck';

// A drag that first leaves this range vertically belongs to the enclosing scroll view.
const ACTIVATION_RANGE = [-14, 14];
const ROTATION_DEGREES_PER_POINT = 0.035;
const EXIT_DISTANCE_RATIO = 1.3;
const TIMING_CONFIG = { duration: 180 };

/**
 * Follows a horizontal drag, leaves the window, and then calls `onSwipe` with 1 (left) or -1 (right).
 * Under reduced motion it does not move. The caller must give the next card a new `key`.
 */
export function SwipeableCard({ onPress, onSwipe, children }) {
  const { isMotionReduced } = useAppTheme();
  const exitDistance = useWindowDimensions().width * EXIT_DISTANCE_RATIO;
  const translateX = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .withTestId('card-swipe')
    .activeOffsetX(ACTIVATION_RANGE)
    .failOffsetY(ACTIVATION_RANGE)
    .onUpdate((event) => {
      translateX.set(isMotionReduced ? 0 : event.translationX);
    })
    .onEnd((event, isSuccessful) => {
      const offset = isSuccessful ? getSwipeOffset(event) : 0;
      if (offset === 0) {
        translateX.set(withTiming(0, TIMING_CONFIG));
      } else if (isMotionReduced) {
        scheduleOnRN(onSwipe, offset);
      } else {
        translateX.set(
          withTiming(-offset * exitDistance, TIMING_CONFIG, () => scheduleOnRN(onSwipe, offset)),
        );
      }
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { rotate: `${translateX.get() * ROTATION_DEGREES_PER_POINT}deg` },
    ],
  }));

  // The release that ends a drag is not a press.
  function handlePress() {
    if (translateX.get() === 0) {
      onPress();
    }
  }

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[styles.card, dragStyle]}>
        <Touchable onPress={handlePress} className="grow active:opacity-95">
          {children}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
