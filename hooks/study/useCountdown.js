import { useSyncExternalStore } from 'react';

import { createClockSubscriber } from '@/hooks/createClockSubscriber';
import { getRemainingSeconds, getTimerStatus, hasStaleDeadline } from '@/lib/study/focusTimer';

// Shorter than a second, so that timeout drift never skips a displayed second.
const POLL_INTERVAL_MS = 250;

const subscribeToClock = createClockSubscriber(() => POLL_INTERVAL_MS);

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

export function useTimerStatus(timer) {
  return useTimerValue(timer, getTimerStatus, 'idle');
}

export function useRemainingSeconds(timer) {
  return useTimerValue(timer, getRemainingSeconds, null);
}

export function useHasStaleDeadline(timer) {
  return useTimerValue(timer, hasStaleDeadline, false);
}
