import { SCHEMA_VERSION } from '@/constants/schemaVersion';
import { getLocalDate } from '@/lib/dates';

/** Returns `{ fileName, text }` in the format of docs/export-format.md. */
export function createExportFile(recordsByTable, nowMs) {
  const content = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    ...recordsByTable,
  };
  return {
    fileName: `alcove-${getLocalDate(nowMs)}.json`,
    text: JSON.stringify(content, null, 2),
  };
}
