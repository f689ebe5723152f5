import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsHiddenByLock } from '@/context/HiddenByLockContext';

/** While `isEnabled`, Android's back button calls `onBack`. The latest enabled handler takes priority. */
export function useHardwareBack(onBack, { isEnabled = true } = {}) {
  const isHiddenByLock = useIsHiddenByLock();

  const handleBack = useEffectEvent(() => {
    // Returning false passes the press on, so that it reaches the lock screen's own handler.
    if (isHiddenByLock) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
