// Export and restore on an open database, without the screens.

import { openDatabase } from '@/db/openDatabase';
import { insertRecords } from '@/db/records';
import { listAllRecords, restoreAllRecords } from '@/db/repositories/userData';
import { createExportFile } from '@/lib/export/createExportFile';
import { readExportFile } from '@/lib/export/readExportFile';
import { createFakeSqlite } from '@/test/fakes/createFakeSqlite';

export async function openSeededDatabase(records = {}) {
  const sqlite = await createFakeSqlite();
  const database = await openDatabase(sqlite);
  await database.runTransaction((sql) => insertRecords(sql, records));
  return { sqlite, database };
}

export async function exportText(database) {
  return createExportFile(await database.runQuery(listAllRecords), Date.now()).text;
}

export async function restoreBlob(database, blob) {
  const { recordsByTable } = await readExportFile(blob);
  await database.runTransaction((sql) => restoreAllRecords(sql, recordsByTable));
}
