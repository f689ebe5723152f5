import { useEffect } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { deleteLockSecrets } from '@/db/repositories/lockSecrets';
import { useBackgroundListener } from '@/hooks/lock/useBackgroundListener';
import { lockApp } from '@/stores/lockStore';
import { useSettingsStore } from '@/stores/settingsStore';

export function useAutoLock() {
  useBackgroundListener(lockApp);
  // The store outlives the React tree after a render error, or when Android destroys the activity.
  useEffect(() => lockApp, []);
}

/** Deletes secrets at launch if the lock is disabled, because the iOS Keychain survives a reinstall. */
export function useOrphanedSecretCleanup() {
  const adapters = useAdapters();

  useEffect(() => {
    if (!useSettingsStore.getState().lockEnabled) {
      deleteLockSecrets(adapters).catch(console.error);
    }
  }, [adapters]);
}

export function useScreenPrivacy(isEnabled) {
  const { screenPrivacy } = useAdapters();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    screenPrivacy.enableProtection().catch(console.error);
    return () => {
      screenPrivacy.disableProtection().catch(console.error);
    };
  }, [screenPrivacy, isEnabled]);
}
