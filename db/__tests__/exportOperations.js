// Export and restore on an open database, without the screens.

import { listAllRecords, restoreAllRecords } from '@/db/repositories/userData';
import { createExportFile } from '@/lib/export/createExportFile';
import { readExportFile } from '@/lib/export/readExportFile';

export async function exportDatabase(database) {
  return createExportFile(await database.runQuery(listAllRecords), Date.now()).text;
}

export async function restoreDatabase(database, blob) {
  const { recordsByTable } = await readExportFile(blob);
  await database.runTransaction((sql) => restoreAllRecords(sql, recordsByTable));
}
