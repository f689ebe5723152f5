import { useEffect, useEffectEvent } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHapticPulse } from '@/hooks/useHapticPulse';

/** Announces each new `phase` and plays a haptic pulse. Does nothing while `phase` is `null`. */
export function usePhaseFeedback(phase) {
  const playHapticPulse = useEffectEvent(useHapticPulse());

  useAnnouncement(phase?.label);
  useEffect(() => {
    if (phase) {
      playHapticPulse();
    }
  }, [phase]);
}
