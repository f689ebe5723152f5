import { useSyncExternalStore } from 'react';

import { createClockSubscriber } from '@/hooks/createClockSubscriber';
import { getLocalDate, getMillisecondsUntilMidnight } from '@/lib/dates';

const subscribeToDateChanges = createClockSubscriber(getMillisecondsUntilMidnight);

function getCurrentDate() {
  return getLocalDate(Date.now());
}

/** Returns today's local date, updated at midnight and on return to the foreground. */
export function useCurrentDate() {
  return useSyncExternalStore(subscribeToDateChanges, getCurrentDate);
}
