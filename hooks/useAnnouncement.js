import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsHiddenByLock } from '@/context/HiddenByLockContext';

/**
 * Announces `message` to the screen reader whenever it changes to a non-empty value. Behind the
 * lock screen, the announcement waits for the unlock.
 */
export function useAnnouncement(message) {
  const isHiddenByLock = useIsHiddenByLock();
  useEffect(() => {
    if (message && !isHiddenByLock) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isHiddenByLock]);
}
