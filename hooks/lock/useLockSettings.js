import { useAdapters } from '@/context/AdaptersContext';
import { savePin } from '@/db/repositories/lockSecrets';
import { useClearLockSecrets } from '@/hooks/lock/useClearLockSecrets';
import { useUpdateSettings } from '@/hooks/settings/useUpdateSettings';
import { unlockApp } from '@/stores/lockStore';
import { useSettingsStore } from '@/stores/settingsStore';

// No transaction spans the secure store and the database. Each function orders its writes so that a
// crash never leaves `lockEnabled` true without a stored PIN.

export function useSetPin() {
  const adapters = useAdapters();
  const updateSettings = useUpdateSettings();
  const isLockEnabled = useSettingsStore((settings) => settings.lockEnabled);

  return async function setPin(pin) {
    await savePin(adapters, pin);
    if (!isLockEnabled) {
      unlockApp();
      await updateSettings({ lockEnabled: true });
    }
  };
}

export function useRemovePin() {
  const updateSettings = useUpdateSettings();
  const clearLockSecrets = useClearLockSecrets();

  return async function removePin() {
    await updateSettings({ lockEnabled: false, biometrics: false });
    await clearLockSecrets();
  };
}

/** Returns an async function that resolves to false, and changes nothing, if the prompt is refused. */
export function useEnableBiometrics() {
  const { biometrics } = useAdapters();
  const updateSettings = useUpdateSettings();

  return async function enableBiometrics() {
    const isAuthenticated = await biometrics.authenticateUser();
    if (isAuthenticated) {
      // An Android prompt that pauses the activity has locked the app.
      unlockApp();
      await updateSettings({ biometrics: true });
    }
    return isAuthenticated;
  };
}
