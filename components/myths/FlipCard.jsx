import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTransitionStyle } from '@/hooks/useTransitionStyle';

const FLIP_DURATION_MS = 350;
const PERSPECTIVE = 1600;

function CardFace({ isVisible, hiddenAngle, children }) {
  const transitionStyle = useTransitionStyle(['transform'], FLIP_DURATION_MS);
  const transform = [{ perspective: PERSPECTIVE }, { rotateY: isVisible ? '0deg' : hiddenAngle }];
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[styles.face, !isVisible && styles.hiddenFace, transitionStyle, { transform }]}
    >
      {children}
    </Animated.View>
  );
}

/** Only the visible face takes part in layout, so the parent grows to fit its text. */
export function FlipCard({ isFlipped, front, back }) {
  return (
    <>
      <CardFace isVisible={!isFlipped} hiddenAngle="-180deg">
        {front}
      </CardFace>
      <CardFace isVisible={isFlipped} hiddenAngle="180deg">
        {back}
      </CardFace>
    </>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, overflow: 'hidden', backfaceVisibility: 'hidden' },
  hiddenFace: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
