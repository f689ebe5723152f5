import { sumFocusMinutes } from '@/db/repositories/focusSessions';
import * as repository from '@/db/repositories/focusTimer';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

// The timer and the sessions share a key, because any write to the timer can add a session.
const FOCUS_KEY = ['focus'];

export function useFocusTimer() {
  return useDatabaseQuery([...FOCUS_KEY, 'timer'], repository.getFocusTimer);
}

export function useFocusMinutes(date) {
  return useDatabaseQuery([...FOCUS_KEY, 'minutes', date], (sql) => sumFocusMinutes(sql, date));
}

export function useStartTimer() {
  return useDatabaseMutation(FOCUS_KEY, repository.startFocusTimer);
}

export function usePauseTimer() {
  return useDatabaseMutation(FOCUS_KEY, repository.pauseFocusTimer);
}

export function useResumeTimer() {
  return useDatabaseMutation(FOCUS_KEY, repository.resumeFocusTimer);
}

export function useResetTimer() {
  return useDatabaseMutation(FOCUS_KEY, repository.resetFocusTimer);
}

export function useReconcileTimer() {
  return useDatabaseMutation(FOCUS_KEY, repository.reconcileFocusTimer);
}
