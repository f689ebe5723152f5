import { useTimerStatus } from '@/hooks/study/useCountdown';
import { useFocusTimer } from '@/hooks/study/useFocusTimer';
import { useTimerCompletionFeedback } from '@/hooks/study/useTimerCompletionFeedback';
import { useTimerReconciliation } from '@/hooks/study/useTimerReconciliation';
import { useWakeLock } from '@/hooks/useWakeLock';

/** Runs the timer's side effects. The root layout mounts it, because a timer outlives its screen. */
export function FocusTimerMonitor() {
  const { data: timer } = useFocusTimer();
  const status = useTimerStatus(timer);

  useTimerReconciliation(timer);
  useTimerCompletionFeedback(timer, status);
  useWakeLock(status === 'running' && timer.kind === 'focus');

  return null;
}
