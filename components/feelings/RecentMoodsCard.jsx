import { router } from 'expo-router';
import { View } from 'react-native';

import { MoodChart } from '@/components/feelings/MoodChart';
import { Scene } from '@/components/illustrations/scenes/Scene';
import { Button } from '@/components/ui/buttons/Button';
import { TitledCard } from '@/components/ui/cards/TitledCard';
import { Text } from '@/components/ui/text/Text';
import { RECENT_DAY_COUNT } from '@/constants/feelings';

function EmptyMoodChart() {
  return (
    <View className="items-center gap-2 px-4 pb-4 pt-1">
      <Scene name="moods" height={88} />
      <Text variant="caption" color="muted-foreground" className="text-center">
        Tap a face to check in. Your days will show here.
      </Text>
    </View>
  );
}

export function RecentMoodsCard({ dailyMoods, today }) {
  const isEmpty = dailyMoods.every(({ meanMood }) => meanMood === null);
  return (
    <TitledCard
      title={`Last ${RECENT_DAY_COUNT} days`}
      accessory={
        <Button
          variant="link"
          label="See all"
          aria-label="See all check-ins"
          onPress={() => router.navigate('/feelings/history')}
        />
      }
    >
      {isEmpty ? <EmptyMoodChart /> : <MoodChart dailyMoods={dailyMoods} today={today} />}
    </TitledCard>
  );
}
