import { useLocalSearchParams } from 'expo-router';

import { QuizScreen } from '@/components/quiz/QuizScreen';

// The menu opens a quiz on a route of its own, so that going back returns to the menu.
export default function QuizSessionRoute() {
  const { guideId = null } = useLocalSearchParams();
  return <QuizScreen key={guideId} guideId={guideId} />;
}
