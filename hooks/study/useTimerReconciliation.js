import { useEffect } from 'react';

import { useHasStaleDeadline } from '@/hooks/study/useCountdown';
import { useReconcileTimer } from '@/hooks/study/useFocusTimer';

/** Persists the completion of `timer`, or its clamped deadline. */
export function useTimerReconciliation(timer) {
  const reconcileTimer = useReconcileTimer();
  const hasStaleDeadline = useHasStaleDeadline(timer);

  useEffect(() => {
    if (hasStaleDeadline) {
      // A failure loses nothing: the next launch or write to the timer reconciles it too.
      reconcileTimer().catch(console.error);
    }
  }, [hasStaleDeadline, reconcileTimer]);
}
