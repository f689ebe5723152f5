import { useEffect } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { deleteLockSecrets } from '@/db/repositories/lockSecrets';
import { useSettingsStore } from '@/stores/settingsStore';

/** Deletes secrets at launch if the lock is disabled, because the iOS Keychain survives a reinstall. */
export function useOrphanedSecretCleanup() {
  const adapters = useAdapters();

  useEffect(() => {
    if (!useSettingsStore.getState().lockEnabled) {
      deleteLockSecrets(adapters).catch(console.error);
    }
  }, [adapters]);
}
