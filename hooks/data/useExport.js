import { useAdapters } from '@/context/AdaptersContext';
import { useDatabase } from '@/context/DatabaseContext';
import { countAllRecords, listAllRecords } from '@/db/repositories/userData';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { createExportFile } from '@/lib/export/createExportFile';
import { waitUntilUnlocked } from '@/stores/lockStore';

export function useRecordCounts() {
  // No mutation invalidates this key, so its data must not outlive the screen.
  return useDatabaseQuery(['recordCounts'], countAllRecords, { gcTime: 0 });
}

/** Returns an async function that opens the share sheet with every table as a JSON file. */
export function useShareExport() {
  const { files } = useAdapters();
  const database = useDatabase();

  return async function shareExport() {
    const recordsByTable = await database.runQuery(listAllRecords);
    // The app can lock during a long read, and the share sheet would open above the lock screen.
    await waitUntilUnlocked();
    await files.shareJsonFile(createExportFile(recordsByTable, Date.now()));
  };
}
