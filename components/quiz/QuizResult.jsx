import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';

import { goBack } from '@/components/navigation/routeActions';
import { QuizReview } from '@/components/quiz/QuizReview';
import { ScoreCard } from '@/components/quiz/ScoreCard';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/cards/Card';
import { ErrorMessage } from '@/components/ui/feedback/ErrorMessage';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Footnote } from '@/components/ui/text/Footnote';
import { EDUCATION_NOTICE } from '@/constants/notices';
import { calculateScore, listMissedQuestions } from '@/lib/quiz';

export function QuizResult({ questions, answers, saveState, onRetrySave, onRestart }) {
  const missedQuestions = listMissedQuestions(questions, answers);
  return (
    <ScrollBody>
      <ScoreCard score={calculateScore(questions, answers)} saveState={saveState} />
      {saveState.status === 'failed' && (
        <Card hue="orange" className="gap-3">
          <ErrorMessage message="Couldn’t save your score." />
          <Button variant="inset" label="Try saving again" onPress={onRetrySave} />
        </Card>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          icon={RotateCcw}
          label="Play again"
          className="grow"
          onPress={onRestart}
        />
        <Button label="Done" className="grow" onPress={goBack} />
      </View>
      {missedQuestions.length > 0 && <QuizReview questions={missedQuestions} />}
      <Footnote>{EDUCATION_NOTICE}</Footnote>
    </ScrollBody>
  );
}
