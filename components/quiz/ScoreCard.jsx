import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { TrophyCard } from '@/components/quiz/TrophyCard';
import { Icon } from '@/components/ui/icons/Icon';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { QUIZ_QUESTION_COUNT } from '@/constants/quiz';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatScore } from '@/lib/quiz';

const SCORE_MESSAGES = [
  { minScore: QUIZ_QUESTION_COUNT, message: 'You got every one' },
  { minScore: 7, message: 'You know a lot' },
  { minScore: 4, message: 'You’re getting there' },
  { minScore: 0, message: 'Now you know more' },
];

function BestScoreLabel({ bestScore, isNewBest }) {
  return (
    <View className="mb-1 mt-2 flex-row items-center gap-2 rounded-3xl bg-background px-4 py-2">
      <Icon icon={Star} color="amber" size={18} isFilled={isNewBest} />
      <Text weight="semibold" color="amber" className="shrink">
        {isNewBest ? 'New best' : 'Best score'}: {formatScore(bestScore)}
      </Text>
    </View>
  );
}

export function ScoreCard({ score, saveState }) {
  const { message } = SCORE_MESSAGES.find(({ minScore }) => score >= minScore);
  const scoreLabel = `You scored ${score} out of ${QUIZ_QUESTION_COUNT}`;
  useAnnouncement(scoreLabel);

  return (
    <TrophyCard>
      <Heading
        aria-label={scoreLabel}
        variant="numeral"
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatScore(score)}
      </Heading>
      <Text variant="heading" className="text-center">
        {message}
      </Text>
      {saveState.status === 'saved' && (
        <BestScoreLabel bestScore={saveState.bestScore} isNewBest={saveState.isNewBest} />
      )}
    </TrophyCard>
  );
}
