import * as repository from '@/db/repositories/questions';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';

const QUESTIONS_KEY = ['questions'];

export function useQuestions() {
  return usePagedQuery([...QUESTIONS_KEY, 'list'], repository.listQuestions);
}

/** The query's data is `null` if `id` is `null` or matches no question. */
export function useQuestion(id) {
  return useDatabaseQuery([...QUESTIONS_KEY, 'byId', id], (sql) => repository.getQuestion(sql, id));
}

export function useQuestionByCheckerId(checkerId) {
  return useDatabaseQuery([...QUESTIONS_KEY, 'byCheckerId', checkerId], (sql) =>
    repository.getQuestionByCheckerId(sql, checkerId),
  );
}

export function useUnaskedQuestionCount() {
  return useDatabaseQuery([...QUESTIONS_KEY, 'unaskedCount'], repository.countUnaskedQuestions);
}

export function useAddQuestion() {
  return useDatabaseMutation(QUESTIONS_KEY, repository.addQuestion);
}

export function useUpdateQuestion() {
  return useDatabaseMutation(QUESTIONS_KEY, repository.updateQuestion);
}

export function useSetQuestionAsked() {
  return useDatabaseMutation(QUESTIONS_KEY, repository.setQuestionAsked);
}

export function useDeleteQuestion() {
  return useDatabaseMutation(QUESTIONS_KEY, repository.deleteQuestion);
}

export function useClinicianQuestions() {
  return useDatabaseQuery([...QUESTIONS_KEY, 'forClinician'], repository.listClinicianQuestions);
}
