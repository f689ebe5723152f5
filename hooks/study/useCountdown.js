import { useEffect, useSyncExternalStore } from 'react';

import { useReconcileTimer } from '@/hooks/study/useFocusTimer';
import { getRemainingSeconds, getTimerStatus, hasStaleDeadline } from '@/lib/focusTimer';

// Shorter than a second, so that interval drift never skips a displayed second.
const POLL_INTERVAL_MS = 250;

function subscribeToClock(onChange) {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function skipSubscription() {
  return () => {};
}

/** Returns the live result of `selectValue(timer, nowMs)`, or `idleValue` if there is no timer. */
function useTimerValue(timer, selectValue, idleValue) {
  const subscribe = timer?.deadlineMs ? subscribeToClock : skipSubscription;
  return useSyncExternalStore(subscribe, () =>
    timer ? selectValue(timer, Date.now()) : idleValue,
  );
}

/**
 * Returns the live `{ status, remainingSeconds }` of `timer`, and persists its completion or its
 * clamped deadline. Without a timer, `status` is 'idle'.
 */
export function useCountdown(timer) {
  const reconcileTimer = useReconcileTimer();
  const status = useTimerValue(timer, getTimerStatus, 'idle');
  const remainingSeconds = useTimerValue(timer, getRemainingSeconds, null);
  const isDeadlineStale = useTimerValue(timer, hasStaleDeadline, false);

  useEffect(() => {
    if (isDeadlineStale) {
      // A failure loses nothing: the next write to the timer reconciles it too.
      reconcileTimer().catch(console.error);
    }
  }, [isDeadlineStale, reconcileTimer]);

  return { status, remainingSeconds };
}
