import { useEffect, useState } from 'react';

import { subscribeToAppState } from '@/hooks/subscribeToAppState';
import { useWakeLock } from '@/hooks/useWakeLock';
import {
  advanceSession,
  INITIAL_SESSION,
  pauseSession,
  resetSession,
  startSession,
} from '@/lib/breathing';

const TICK_INTERVAL_MS = 1000;

/** A running session keeps the display on, and pauses when the app leaves the foreground. */
export function useBreathingSession() {
  const [session, setSession] = useState(INITIAL_SESSION);
  const isRunning = session.status === 'running';

  useWakeLock(isRunning);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const intervalId = setInterval(() => setSession(advanceSession), TICK_INTERVAL_MS);
    const unsubscribe = subscribeToAppState((appState) => {
      if (appState !== 'active') {
        setSession(pauseSession);
      }
    });
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [isRunning]);

  return {
    session,
    setCycleCount: (cycleCount) => setSession({ ...INITIAL_SESSION, cycleCount }),
    startBreathing: () => setSession(startSession),
    pauseBreathing: () => setSession(pauseSession),
    resetBreathing: () => setSession(resetSession),
  };
}
