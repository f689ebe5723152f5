import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/navigation/BackButton';
import { HeaderButton } from '@/components/navigation/HeaderButton';
import { openHelp } from '@/components/navigation/routeActions';
import { Screen } from '@/components/navigation/Screen';
import { WelcomePager } from '@/components/onboarding/WelcomePager';
import { Button } from '@/components/ui/buttons/Button';
import { ProgressDots } from '@/components/ui/indicators/ProgressDots';
import { WELCOME_CARDS } from '@/constants/onboarding';
import { useAnnouncement } from '@/hooks/useAnnouncement';

function PageIndicator({ cardIndex }) {
  return (
    <ProgressDots
      accessible
      role="img"
      aria-label={`Page ${cardIndex + 1} of ${WELCOME_CARDS.length}`}
      dotCount={WELCOME_CARDS.length}
      activeIndex={cardIndex}
      getDotClassName={(index) => (index === cardIndex ? 'bg-primary' : 'bg-border')}
      className="mb-1 gap-1.5"
    />
  );
}

export function WelcomeStep({ cardIndex, onNext, onPrevious, onSkip }) {
  const insets = useSafeAreaInsets();
  useAnnouncement(WELCOME_CARDS[cardIndex].title);

  return (
    <Screen
      headerLeft={
        cardIndex === 0 ? (
          <HeaderButton label="Restore my data" onPress={() => router.navigate('/restore')} />
        ) : (
          <BackButton onPress={onPrevious} />
        )
      }
      headerRight={<HeaderButton label="Skip" onPress={onSkip} />}
    >
      <WelcomePager cardIndex={cardIndex} onNext={onNext} onPrevious={onPrevious} />
      <View className="gap-2.5 px-6 py-3" style={{ marginBottom: insets.bottom }}>
        <PageIndicator cardIndex={cardIndex} />
        <Button label="Next" onPress={onNext} />
        <Button variant="link" label="I need help right now" onPress={openHelp} />
      </View>
    </Screen>
  );
}
