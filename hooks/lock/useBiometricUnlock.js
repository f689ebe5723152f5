import { useEffect, useRef } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { useBiometricType } from '@/hooks/lock/useBiometricType';
import { useAppState } from '@/hooks/useAppState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { unlockApp } from '@/stores/lockStore';
import { useSettingsStore } from '@/stores/settingsStore';

/**
 * Returns `{ type, showPrompt }`, or `null` if biometrics are off or not enrolled. The prompt shows
 * automatically once for each mount, when `isPromptAllowed` and the app is active.
 */
export function useBiometricUnlock(isPromptAllowed) {
  const { biometrics } = useAdapters();
  const isEnabled = useSettingsStore((settings) => settings.biometrics);
  const type = useBiometricType();
  const appState = useAppState();
  const hasPromptedRef = useRef(false);

  const [showPrompt] = useAsyncAction(
    async () => {
      hasPromptedRef.current = true;
      if (await biometrics.authenticateUser()) {
        unlockApp();
      }
    },
    // The keypad stays available, so a failed prompt needs no message.
    { onError: () => {} },
  );

  const isAvailable = isEnabled && type !== null;
  const canPrompt = isAvailable && isPromptAllowed && appState === 'active';
  useEffect(() => {
    if (canPrompt && !hasPromptedRef.current) {
      showPrompt();
    }
  }, [canPrompt, showPrompt]);

  return isAvailable ? { type, showPrompt } : null;
}
