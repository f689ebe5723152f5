import { useLocalSearchParams } from 'expo-router';

import { QuizScreen } from '@/components/quiz/QuizScreen';

export default function QuizSessionRoute() {
  const { guideId = null } = useLocalSearchParams();
  return <QuizScreen key={guideId} guideId={guideId} />;
}
