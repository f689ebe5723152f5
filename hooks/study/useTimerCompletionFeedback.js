import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showToast } from '@/components/ui/feedback/toast';
import { TIMER_KINDS } from '@/constants/study';
import { useHapticPulse } from '@/hooks/useHapticPulse';

export function useTimerCompletionFeedback(timer, status) {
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
