import { useState } from 'react';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { Screen } from '@/components/navigation/Screen';
import { ScreenFooter } from '@/components/navigation/ScreenFooter';
import { QuizProgress } from '@/components/quiz/QuizProgress';
import { QuizQuestion } from '@/components/quiz/QuizQuestion';
import { QuizResult } from '@/components/quiz/QuizResult';
import { Button } from '@/components/ui/buttons/Button';
import { findGuide } from '@/content/guides';
import { useQuizSession } from '@/hooks/quiz/useQuizSession';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { calculateScore } from '@/lib/quiz';

const DISCARD_DIALOG_OPTIONS = {
  title: 'Leave this quiz?',
  description: 'Your score won’t be saved.',
  cancelLabel: 'Stay',
};

function QuizSession({ guideId, onRestart }) {
  const { questions, answers, saveState, submitAnswer, retrySave } = useQuizSession(guideId);
  const [questionIndex, setQuestionIndex] = useState(0);
  useDiscardGuard(answers.length > 0 && saveState.status !== 'saved', {
    dialogOptions: DISCARD_DIALOG_OPTIONS,
  });

  if (questionIndex === questions.length) {
    return (
      <QuizResult
        questions={questions}
        answers={answers}
        saveState={saveState}
        onRetrySave={retrySave}
        onRestart={onRestart}
      />
    );
  }

  const selectedIndex = answers[questionIndex] ?? null;
  return (
    <>
      <QuizProgress questionIndex={questionIndex} score={calculateScore(questions, answers)} />
      <QuizQuestion
        key={questionIndex}
        question={questions[questionIndex]}
        selectedIndex={selectedIndex}
        onSelect={submitAnswer}
      />
      <ScreenFooter>
        <Button
          label={questionIndex === questions.length - 1 ? 'See your score' : 'Next question'}
          disabled={selectedIndex === null}
          className="flex-1"
          onPress={() => setQuestionIndex(questionIndex + 1)}
        />
      </ScreenFooter>
    </>
  );
}

/** The quiz for `guideId`, or the mixed quiz if it is `null`. */
export function QuizScreen({ guideId }) {
  const [sessionKey, setSessionKey] = useState(0);
  const guide = findGuide(guideId);

  if (guideId !== null && !guide) {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={guide?.title ?? 'Mixed quiz'}>
      <QuizSession
        key={sessionKey}
        guideId={guideId}
        onRestart={() => setSessionKey(sessionKey + 1)}
      />
    </Screen>
  );
}
