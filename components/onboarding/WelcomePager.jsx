import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { WelcomeCard } from '@/components/onboarding/WelcomeCard';
import { WELCOME_CARDS } from '@/constants/onboarding';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';

const SWIPE_THRESHOLD = 24;
const SLIDE_DURATION_MS = 280;

/** Slides to the card at `cardIndex`. A horizontal swipe calls `onNext` or `onPrevious`. */
export function WelcomePager({ cardIndex, onNext, onPrevious }) {
  const { width } = useWindowDimensions();
  const transitionStyle = useTransitionStyle(['transform'], SLIDE_DURATION_MS);
  const rowStyle = {
    flex: 1,
    flexDirection: 'row',
    width: width * WELCOME_CARDS.length,
    transform: [{ translateX: -width * cardIndex }],
  };

  function handleSwipeEnd({ translationX }, isSuccessful) {
    if (isSuccessful) {
      const showAdjacentCard = translationX < 0 ? onNext : onPrevious;
      showAdjacentCard();
    }
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .onEnd(handleSwipeEnd);

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[transitionStyle, rowStyle]}>
          {WELCOME_CARDS.map((card, index) => (
            <View key={card.title} aria-hidden={index !== cardIndex} style={{ width }}>
              <WelcomeCard {...card} />
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
