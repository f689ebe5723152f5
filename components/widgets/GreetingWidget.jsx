import { View } from 'react-native';

import { CharacterPortrait } from '@/components/illustrations/character/CharacterPortrait';
import { GradientCard } from '@/components/ui/cards/GradientCard';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTimeOfDay } from '@/hooks/useTimeOfDay';
import { getAffirmationForDate } from '@/lib/feelings/affirmations';
import { formatFullDate } from '@/lib/format';

const GREETINGS = {
  night: { beforeNickname: 'Hello', standalone: 'Hello' },
  morning: { beforeNickname: 'Morning', standalone: 'Good morning' },
  afternoon: { beforeNickname: 'Afternoon', standalone: 'Good afternoon' },
  evening: { beforeNickname: 'Evening', standalone: 'Good evening' },
};

function formatGreeting(timeOfDay, nickname) {
  const { beforeNickname, standalone } = GREETINGS[timeOfDay];
  return nickname ? `${beforeNickname}, ${nickname}` : standalone;
}

export function GreetingWidget({ character }) {
  const today = useCurrentDate();
  const timeOfDay = useTimeOfDay();
  const isCompactLayout = useIsCompactLayout();
  const affirmation = <Text className="mt-2">“{getAffirmationForDate(today).text}”</Text>;

  return (
    <GradientCard hues={['blue', 'purple']}>
      <View className="flex-row items-center gap-4">
        <CharacterPortrait character={character} width={isCompactLayout ? 64 : 100} />
        <View className="flex-1 gap-0.5">
          <Text variant="caption" color="muted-foreground">
            {formatFullDate(today, today)}
          </Text>
          <Heading variant={isCompactLayout ? 'heading' : 'title'}>
            {formatGreeting(timeOfDay, character.nickname)}
          </Heading>
          {!isCompactLayout && affirmation}
        </View>
      </View>
      {isCompactLayout && affirmation}
    </GradientCard>
  );
}
