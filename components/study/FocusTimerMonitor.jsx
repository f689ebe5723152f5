import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showToast } from '@/components/ui/feedback/toast';
import { TIMER_KINDS } from '@/constants/study';
import { useHasStaleDeadline, useTimerStatus } from '@/hooks/study/useCountdown';
import { useFocusTimer, useReconcileTimer } from '@/hooks/study/useFocusTimer';
import { useHapticPulse } from '@/hooks/useHapticPulse';
import { useWakeLock } from '@/hooks/useWakeLock';

/** Persists the completion of `timer`, or its clamped deadline. */
function useTimerReconciliation(timer) {
  const reconcileTimer = useReconcileTimer();
  const hasStaleDeadline = useHasStaleDeadline(timer);

  useEffect(() => {
    if (hasStaleDeadline) {
      // A failure loses nothing: the next launch or write to the timer reconciles it too.
      reconcileTimer().catch(console.error);
    }
  }, [hasStaleDeadline, reconcileTimer]);
}

function useCompletionFeedback(timer, status) {
  const playHapticPulse = useHapticPulse();
  const isTimerVisible = usePathname() === '/study';
  const previousStatusRef = useRef(status);

  const notifyUser = useEffectEvent(() => {
    playHapticPulse();
    if (!isTimerVisible) {
      showToast(`${TIMER_KINDS[timer.kind].label} time is up`);
    }
  });

  useEffect(() => {
    if (previousStatusRef.current === 'running' && status === 'finished') {
      notifyUser();
    }
    previousStatusRef.current = status;
  }, [status]);
}

/** Runs the timer's side effects. The root layout mounts it, because a timer outlives its screen. */
export function FocusTimerMonitor() {
  const { data: timer } = useFocusTimer();
  const status = useTimerStatus(timer);

  useTimerReconciliation(timer);
  useCompletionFeedback(timer, status);
  useWakeLock(status === 'running' && timer.kind === 'focus');

  return null;
}
