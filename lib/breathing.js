import { millisecondsInSecond } from 'date-fns/constants';

import {
  BREATHING_PHASES,
  CYCLE_COUNTS_BY_MINUTES,
  CYCLE_DURATION_SECONDS,
} from '@/constants/breathing';

/** `status` is 'idle', 'running', 'paused' or 'finished'. */
export const INITIAL_SESSION = {
  status: 'idle',
  cycleCount: CYCLE_COUNTS_BY_MINUTES[1],
  elapsedSeconds: 0,
};

/** Returns the zero-based `cycleIndex`, the `phase`, and the one-based `phaseSecond` within it. */
export function getCyclePosition(elapsedSeconds) {
  const cycleSeconds = elapsedSeconds % CYCLE_DURATION_SECONDS;
  const phase = BREATHING_PHASES.find(({ endSeconds }) => cycleSeconds < endSeconds);
  return {
    cycleIndex: Math.floor(elapsedSeconds / CYCLE_DURATION_SECONDS),
    phase,
    phaseSecond: cycleSeconds - phase.startSeconds + 1,
  };
}

export function getPhaseDurationMs({ startSeconds, endSeconds }) {
  return (endSeconds - startSeconds) * millisecondsInSecond;
}

/** Adds one second to a running session, which finishes at the end of its last cycle. */
export function advanceSession(session) {
  if (session.status !== 'running') {
    return session;
  }
  const elapsedSeconds = session.elapsedSeconds + 1;
  const isFinished = elapsedSeconds === session.cycleCount * CYCLE_DURATION_SECONDS;
  return { ...session, elapsedSeconds, status: isFinished ? 'finished' : 'running' };
}

/** Rewinds a running session to the start of its current cycle, so that it resumes by inhaling. */
export function pauseSession(session) {
  if (session.status !== 'running') {
    return session;
  }
  const { cycleIndex } = getCyclePosition(session.elapsedSeconds);
  return { ...session, status: 'paused', elapsedSeconds: cycleIndex * CYCLE_DURATION_SECONDS };
}

/** Starts an idle session, or resumes a paused one. */
export function startSession(session) {
  return { ...session, status: 'running' };
}

export function resetSession(session) {
  return { ...INITIAL_SESSION, cycleCount: session.cycleCount };
}
