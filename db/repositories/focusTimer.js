import { getSingletonRecord, insertRecords, updateSingletonRecord } from '@/db/records';
import { addCompletedSession } from '@/db/repositories/focusSessions';
import {
  createTimer,
  isFocusCompletion,
  pauseTimer,
  reconcileTimer,
  resumeTimer,
} from '@/lib/study/focusTimer';

/** Returns `null` while the timer is idle. */
export function getFocusTimer(sql) {
  return getSingletonRecord(sql, 'focusTimer');
}

// The read and the write share one transaction, so a focus block records at most one session.
async function applyTransition(sql, getNextTimer) {
  const timer = await getFocusTimer(sql);
  if (timer === null) {
    return;
  }
  const nextTimer = getNextTimer(timer, Date.now());
  await updateSingletonRecord(sql, 'focusTimer', nextTimer);
  if (isFocusCompletion(timer, nextTimer)) {
    await addCompletedSession(sql, timer);
  }
}

export function reconcileFocusTimer(sql) {
  return applyTransition(sql, reconcileTimer);
}

export function pauseFocusTimer(sql) {
  return applyTransition(sql, pauseTimer);
}

export function resumeFocusTimer(sql) {
  return applyTransition(sql, resumeTimer);
}

/** Deletes the timer. A focus block that is already past its deadline is recorded first. */
export async function resetFocusTimer(sql) {
  await reconcileFocusTimer(sql);
  await sql.runStatement('DELETE FROM focusTimer');
}

/** Replaces any existing timer. `preset` is `{ kind, plannedMinutes }`. */
export async function startFocusTimer(sql, preset) {
  await resetFocusTimer(sql);
  await insertRecords(sql, { focusTimer: [createTimer(preset, Date.now())] });
}
