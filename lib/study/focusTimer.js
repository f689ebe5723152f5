// A timer is `{ kind, plannedMinutes, startedAt, deadlineMs, pausedRemainingMs }`. It has a
// `deadlineMs` while running and a `pausedRemainingMs` otherwise, which is 0 once it has finished.

import { millisecondsInMinute, millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

import { DEFAULT_BREAK_PRESET, DEFAULT_FOCUS_PRESET } from '@/constants/study';

function getDurationMs({ plannedMinutes }) {
  return plannedMinutes * millisecondsInMinute;
}

function getRemainingMs(timer, nowMs) {
  if (timer.deadlineMs === null) {
    return timer.pausedRemainingMs;
  }
  // The upper limit applies when the system clock has moved backwards.
  return Math.min(Math.max(timer.deadlineMs - nowMs, 0), getDurationMs(timer));
}

export function getRemainingSeconds(timer, nowMs) {
  return Math.ceil(getRemainingMs(timer, nowMs) / millisecondsInSecond);
}

/** Returns 'running', 'paused' or 'finished'. */
export function getTimerStatus(timer, nowMs) {
  if (getRemainingMs(timer, nowMs) === 0) {
    return 'finished';
  }
  return timer.deadlineMs === null ? 'paused' : 'running';
}

export function createTimer({ kind, plannedMinutes }, nowMs) {
  return {
    kind,
    plannedMinutes,
    startedAt: new Date(nowMs).toISOString(),
    deadlineMs: nowMs + getDurationMs({ plannedMinutes }),
    pausedRemainingMs: null,
  };
}

export function pauseTimer(timer, nowMs) {
  return { ...timer, deadlineMs: null, pausedRemainingMs: getRemainingMs(timer, nowMs) };
}

/** A finished timer stays finished. */
export function resumeTimer(timer, nowMs) {
  const remainingMs = getRemainingMs(timer, nowMs);
  if (remainingMs === 0) {
    return pauseTimer(timer, nowMs);
  }
  return { ...timer, deadlineMs: nowMs + remainingMs, pausedRemainingMs: null };
}

/** Returns true if `deadlineMs` has passed, or is more than the planned duration after `nowMs`. */
export function hasStaleDeadline(timer, nowMs) {
  const { deadlineMs } = timer;
  return deadlineMs !== null && (deadlineMs <= nowMs || deadlineMs > nowMs + getDurationMs(timer));
}

/** Finishes or clamps a timer that has a stale deadline. The caller must persist the result. */
export function reconcileTimer(timer, nowMs) {
  return hasStaleDeadline(timer, nowMs) ? resumeTimer(timer, nowMs) : timer;
}

/** Returns true only for the transition in which a focus block is first stored as finished. */
export function isFocusCompletion(previousTimer, nextTimer) {
  return (
    previousTimer.kind === 'focus' &&
    previousTimer.pausedRemainingMs !== 0 &&
    nextTimer.pausedRemainingMs === 0
  );
}

/** Returns the preset to offer after `timer`, which may be `null`. Focus and breaks alternate. */
export function getNextPreset(timer, selectedPreset) {
  if (timer === null || timer.kind !== selectedPreset.kind) {
    return selectedPreset;
  }
  return timer.kind === 'focus' ? DEFAULT_BREAK_PRESET : DEFAULT_FOCUS_PRESET;
}

/** Returns "4:05" for 245. */
export function formatCountdown(totalSeconds) {
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

export function roundUpToMinutes(totalSeconds) {
  return Math.ceil(totalSeconds / secondsInMinute);
}
