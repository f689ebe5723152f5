import { useLocalSearchParams } from 'expo-router';

import { QuizMenuScreen } from '@/components/quiz/QuizMenuScreen';
import { QuizScreen } from '@/components/quiz/QuizScreen';

export default function QuizRoute() {
  const { guideId } = useLocalSearchParams();
  return guideId ? <QuizScreen key={guideId} guideId={guideId} /> : <QuizMenuScreen />;
}
