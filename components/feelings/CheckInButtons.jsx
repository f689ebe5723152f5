import { router } from 'expo-router';
import { View } from 'react-native';

import { MoodButton } from '@/components/feelings/MoodButton';
import { MOODS } from '@/constants/feelings';

/** One button for each mood, which opens the check-in form with that mood selected. */
export function CheckInButtons() {
  return (
    <View className="flex-row px-2 py-3">
      {MOODS.map((mood) => (
        <MoodButton
          key={mood}
          mood={mood}
          accessibilityHint="Starts a check-in"
          onPress={() => router.navigate({ pathname: '/forms/check-in', params: { mood } })}
        />
      ))}
    </View>
  );
}
