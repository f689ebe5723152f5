import { router } from 'expo-router';
import { View } from 'react-native';

import { CoverPanel } from '@/components/learn/CoverPanel';
import { openGuideQuiz } from '@/components/navigation/routeActions';
import { Screen } from '@/components/navigation/Screen';
import { TrophyCard } from '@/components/quiz/TrophyCard';
import { Button } from '@/components/ui/buttons/Button';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { ListBody } from '@/components/ui/layout/ListBody';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { GUIDES } from '@/content/guides';
import { useBestScores } from '@/hooks/quiz/useQuizAttempts';
import { formatScore } from '@/lib/quiz';

function MixedQuizCard({ bestScore }) {
  return (
    <TrophyCard>
      <Heading variant="title" className="text-center">
        Mixed quiz
      </Heading>
      <Text color="muted-foreground" className="text-center">
        Ten questions from across the guides. Take all the time you need.
      </Text>
      {bestScore !== undefined && (
        <Text weight="semibold" color="amber">
          Best score: {formatScore(bestScore)}
        </Text>
      )}
      <Button
        label="Start mixed quiz"
        className="mt-3 self-stretch"
        onPress={() => router.navigate('/quiz/session')}
      />
    </TrophyCard>
  );
}

function GuideQuizRow({ guide, bestScore }) {
  return (
    <MenuRow
      leading={<CoverPanel guideId={guide.id} coverHeight={52} className="h-14 w-16 rounded-lg" />}
      title={guide.title}
      subtitle={bestScore === undefined ? 'Not tried yet' : `Best score: ${formatScore(bestScore)}`}
      className="pl-2.5"
      onPress={() => openGuideQuiz(guide.id)}
    />
  );
}

export function QuizMenuScreen() {
  const bestScoresQuery = useBestScores();
  return (
    <Screen title="Quiz">
      <QueryBoundary queries={[bestScoresQuery]}>
        {(bestScores) => (
          <ListBody
            data={GUIDES}
            initialNumToRender={6}
            renderItem={({ item }) => (
              <GuideQuizRow guide={item} bestScore={bestScores.get(item.id)} />
            )}
            ListHeaderComponent={
              <View className="gap-5">
                <MixedQuizCard bestScore={bestScores.get(null)} />
                <Heading>Or pick a guide</Heading>
              </View>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
