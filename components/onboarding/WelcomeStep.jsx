import { router } from 'expo-router';
import { View } from 'react-native';

import { BackButton } from '@/components/navigation/BackButton';
import { HeaderButton } from '@/components/navigation/HeaderButton';
import { Screen } from '@/components/navigation/Screen';
import { OnboardingFooter } from '@/components/onboarding/OnboardingFooter';
import { WelcomePager } from '@/components/onboarding/WelcomePager';
import { Button } from '@/components/ui/Button';
import { WELCOME_CARDS } from '@/constants/onboarding';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { mergeClassNames } from '@/lib/classNames';

function PageIndicator({ cardIndex }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${cardIndex + 1} of ${WELCOME_CARDS.length}`}
      className="mb-1 flex-row justify-center gap-1.5"
    >
      {WELCOME_CARDS.map((card, index) => (
        <View
          key={card.title}
          className={mergeClassNames(
            'h-2 rounded-full',
            index === cardIndex ? 'w-6 bg-primary' : 'w-2 bg-border',
          )}
        />
      ))}
    </View>
  );
}

export function WelcomeStep({ cardIndex, onNext, onPrevious, onSkip }) {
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
      <OnboardingFooter className="px-6">
        <PageIndicator cardIndex={cardIndex} />
        <Button label="Next" onPress={onNext} />
        <Button
          variant="link"
          label="I need help right now"
          onPress={() => router.navigate('/help')}
        />
      </OnboardingFooter>
    </Screen>
  );
}
