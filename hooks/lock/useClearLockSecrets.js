import { useAdapters } from '@/context/AdaptersContext';
import { deleteLockSecrets } from '@/db/repositories/lockSecrets';
import { lockApp } from '@/stores/lockStore';

/**
 * Returns an async function to call once `lockEnabled` is false in the database and the settings
 * store. It never rejects: a disabled lock ignores stored secrets, and the next launch deletes them.
 */
export function useClearLockSecrets() {
  const adapters = useAdapters();

  return async function clearLockSecrets() {
    lockApp();
    await deleteLockSecrets(adapters).catch(console.error);
  };
}
