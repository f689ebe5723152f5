import { View } from 'react-native';

import { TitledCard } from '@/components/ui/cards/TitledCard';
import { DividedList } from '@/components/ui/layout/DividedList';
import { Text } from '@/components/ui/text/Text';

const TITLES_BY_NEXT_STEP = {
  fine: 'Good to know',
  keep_an_eye: 'What can help',
  talk_adult: 'What can help',
  see_professional: 'While you wait',
  emergency: 'Until help comes',
};

export function SelfCareCard({ nextStep, tips }) {
  return (
    <TitledCard title={TITLES_BY_NEXT_STEP[nextStep]}>
      <DividedList>
        {tips.map((tip) => (
          <View key={tip} className="flex-row gap-3 px-4 py-3">
            <Text aria-hidden weight="bold" color="muted-foreground">
              •
            </Text>
            <Text className="flex-1">{tip}</Text>
          </View>
        ))}
      </DividedList>
    </TitledCard>
  );
}
