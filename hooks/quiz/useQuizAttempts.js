import * as repository from '@/db/repositories/quizAttempts';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const QUIZ_ATTEMPTS_KEY = ['quizAttempts'];

export function useBestScores() {
  return useDatabaseQuery([...QUIZ_ATTEMPTS_KEY, 'bestScores'], repository.getBestScores);
}

export function useAddQuizAttempt() {
  return useDatabaseMutation(QUIZ_ATTEMPTS_KEY, repository.addQuizAttempt);
}
