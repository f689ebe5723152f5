import { useEffect, useEffectEvent } from 'react';

import { subscribeToAppState } from '@/hooks/subscribeToAppState';

/** Calls `onBackground` from the event itself, because a render can miss a brief state change. */
export function useBackgroundListener(onBackground) {
  const handleBackground = useEffectEvent(onBackground);

  useEffect(() => {
    return subscribeToAppState((appState) => {
      if (appState === 'background') {
        handleBackground();
      }
    });
  }, []);
}
