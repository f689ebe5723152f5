import { useAdapters } from '@/context/AdaptersContext';
import { restoreAllRecords } from '@/db/repositories/userData';
import { useReplaceUserData } from '@/hooks/data/useReplaceUserData';
import { formatExportError } from '@/lib/export/formatExportError';
import { InvalidExportError } from '@/lib/export/InvalidExportError';
import { readExportFile } from '@/lib/export/readExportFile';

async function readSelection(blob) {
  try {
    return { exportContent: await readExportFile(blob) };
  } catch (error) {
    if (error instanceof InvalidExportError) {
      return { errorMessage: formatExportError(error) };
    }
    throw error;
  }
}

/**
 * Returns an async function that opens the file picker. It resolves to `{ exportContent }` for a valid
 * file, to `{ errorMessage }` for an invalid one, and to `null` if the user cancels.
 */
export function usePickExportFile() {
  const { files } = useAdapters();
  return () => files.pickFile(readSelection);
}

/** Returns an async function that replaces all data with `recordsByTable` and then shows Home. */
export function useRestoreRecords() {
  const replaceUserData = useReplaceUserData();
  return (recordsByTable) => replaceUserData((sql) => restoreAllRecords(sql, recordsByTable));
}
