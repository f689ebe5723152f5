import { subscribeToAppState } from '@/hooks/subscribeToAppState';

/**
 * Returns a `subscribe` function for `useSyncExternalStore`. It notifies after each
 * `getDelayMs(nowMs)` milliseconds and on return to the foreground.
 */
export function createClockSubscriber(getDelayMs) {
  return function subscribeToClock(onChange) {
    let timeoutId;

    // Timers stop in the background, so a return to the foreground also reschedules.
    function notifyAndReschedule() {
      onChange();
      clearTimeout(timeoutId);
      timeoutId = setTimeout(notifyAndReschedule, getDelayMs(Date.now()));
    }

    notifyAndReschedule();
    const unsubscribe = subscribeToAppState(notifyAndReschedule);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  };
}
