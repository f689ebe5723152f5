import { useAdapters } from '@/context/AdaptersContext';
import { useDatabase } from '@/context/DatabaseContext';
import { resetAllRecords, vacuumDatabase } from '@/db/repositories/userData';
import { useReplaceUserData } from '@/hooks/data/useReplaceUserData';
import { useClearLockSecrets } from '@/hooks/lock/useClearLockSecrets';

/** Returns an async function that resets the app to a new install. If it rejects, nothing changed. */
export function useDeleteAllData() {
  const { files } = useAdapters();
  const database = useDatabase();
  const replaceUserData = useReplaceUserData();
  const clearLockSecrets = useClearLockSecrets();

  return async function deleteAllData() {
    await replaceUserData(resetAllRecords);

    // A failure after the commit is not a failed deletion: `secure_delete` has already overwritten
    // the rows, and the next launch clears the secrets and the cached files again.
    await database.runQuery(vacuumDatabase).catch(console.error);
    await clearLockSecrets();
    await files.clearCachedFiles().catch(console.error);
  };
}
