import { useLocalSearchParams } from 'expo-router';

import { CheckInForm } from '@/components/feelings/CheckInForm';
import { MOODS } from '@/constants/feelings';

export default function CheckInFormRoute() {
  const mood = Number(useLocalSearchParams().mood);
  return <CheckInForm initialMood={MOODS.includes(mood) ? mood : null} />;
}
