import { TABLE_NAMES } from '@/constants/userData';
import { insertDefaultRecords } from '@/db/defaultRecords';

async function deleteAllRecords(sql) {
  for (const tableName of [...TABLE_NAMES].reverse()) {
    await sql.runStatement(`DELETE FROM ${tableName}`);
  }
}

/** Leaves only the rows that a new install has. */
export async function resetAllRecords(sql) {
  await deleteAllRecords(sql);
  await insertDefaultRecords(sql);
}

/** Rebuilds the file without its free pages. SQLite cannot do this inside a transaction. */
export function vacuumDatabase(sql) {
  return sql.runScript('VACUUM');
}
