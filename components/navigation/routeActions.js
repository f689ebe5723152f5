import { router } from 'expo-router';

import { DEFAULT_ROUTINE_KIND } from '@/constants/routines';

/** Returns to the previous route, or to the root route if there is none. */
export function goBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function openHelp() {
  router.navigate('/help');
}

export function openGuide(id) {
  router.navigate({ pathname: '/guides/[id]', params: { id } });
}

export function openCheckerAnswer(id) {
  router.navigate({ pathname: '/checker/[id]', params: { id } });
}

export function openMyth(mythId) {
  router.navigate({ pathname: '/myths', params: { mythId } });
}

export function openGlossaryEntry(termId) {
  router.navigate({ pathname: '/glossary', params: { termId } });
}

export function openGuideQuiz(guideId) {
  router.navigate({ pathname: '/quiz/session', params: { guideId } });
}

export function openRoutines(kind = DEFAULT_ROUTINE_KIND) {
  router.navigate({ pathname: '/routines', params: { kind } });
}

/** `params` is `{ id }` to rename an item, or `{ kind }` to add one. */
export function openRoutineItemForm(params) {
  router.navigate({ pathname: '/forms/routine-item', params });
}

/** `params` is `{ id }` to edit a task. To add one, omit it or pass `{ due }`. */
export function openTaskForm(params) {
  router.navigate({ pathname: '/forms/study-task', params });
}

/** `params` is `{ id }` to edit a question. To add one, omit it. */
export function openQuestionForm(params) {
  router.navigate({ pathname: '/forms/question', params });
}

/** `params` is `{ id }` to edit a period. To add one, omit it or pass `{ startDate, initialDate }`. */
export function openPeriodForm(params) {
  router.navigate({ pathname: '/forms/period', params });
}

/** Unlike `goBack`, this is idempotent: the user can close a form while its save is pending. */
export function closeLockForm() {
  router.dismissTo('/settings/lock');
}
