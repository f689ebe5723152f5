import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onBackground` from the event itself, because a render can miss a brief state change. */
export function useBackgroundListener(onBackground) {
  const handleBackground = useEffectEvent(onBackground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        handleBackground();
      }
    });
    return () => subscription.remove();
  }, []);
}
