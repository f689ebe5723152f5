import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, getMillisecondsUntilMidnight } from '@/lib/dates';

function subscribeToDateChanges(onChange) {
  let timeoutId;

  // Timers stop in the background, so a return to the foreground also reschedules.
  function notifyAndReschedule() {
    onChange();
    clearTimeout(timeoutId);
    timeoutId = setTimeout(notifyAndReschedule, getMillisecondsUntilMidnight(Date.now()));
  }

  notifyAndReschedule();
  const subscription = AppState.addEventListener('change', notifyAndReschedule);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

function getCurrentDate() {
  return getLocalDate(Date.now());
}

/** Returns today's local date, updated at midnight and on return to the foreground. */
export function useCurrentDate() {
  return useSyncExternalStore(subscribeToDateChanges, getCurrentDate);
}
