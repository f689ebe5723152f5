import { useSyncExternalStore } from 'react';

import { createClockSubscriber } from '@/hooks/createClockSubscriber';
import { getMillisecondsUntilNextTimeOfDay, getTimeOfDay } from '@/lib/timeOfDay';

const subscribeToTimeOfDay = createClockSubscriber(getMillisecondsUntilNextTimeOfDay);

/** Returns the current `getTimeOfDay`, updated when it changes and on return to the foreground. */
export function useTimeOfDay() {
  return useSyncExternalStore(subscribeToTimeOfDay, () => getTimeOfDay(Date.now()));
}
