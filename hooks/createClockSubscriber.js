import { AppState } from 'react-native';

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
    const subscription = AppState.addEventListener('change', notifyAndReschedule);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  };
}
