import { useState } from 'react';

import { useAddQuizAttempt } from '@/hooks/quiz/useQuizAttempts';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { calculateScore, sampleQuestions } from '@/lib/quiz';

/**
 * Holds the questions and answers of one attempt, and saves it with its last answer.
 * `saveState.status` is 'unsaved', 'failed' or 'saved'; once saved, it has `bestScore` and `isNewBest`.
 */
export function useQuizSession(guideId) {
  const addQuizAttempt = useAddQuizAttempt();
  const [questions] = useState(() => sampleQuestions(guideId, Math.random));
  const [answers, setAnswers] = useState([]);
  const [saveState, setSaveState] = useState({ status: 'unsaved' });

  async function saveAttempt(finalAnswers) {
    const bestScoreResult = await addQuizAttempt({
      guideId,
      score: calculateScore(questions, finalAnswers),
    });
    setSaveState({ status: 'saved', ...bestScoreResult });
  }

  const [submitAnswer] = useAsyncAction(
    async (optionIndex) => {
      const nextAnswers = [...answers, optionIndex];
      setAnswers(nextAnswers);
      if (nextAnswers.length === questions.length) {
        await saveAttempt(nextAnswers);
      }
    },
    { onError: () => setSaveState({ status: 'failed' }) },
  );
  const [retrySave] = useAsyncAction(() => saveAttempt(answers));

  return { questions, answers, saveState, submitAnswer, retrySave };
}
