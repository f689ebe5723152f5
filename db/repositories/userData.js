import { TABLE_NAMES } from '@/constants/userData';
import { DEFAULT_ROUTINES, insertDefaultRecords } from '@/db/defaultRecords';
import { insertRecords } from '@/db/records';
import { getSettings } from '@/db/repositories/settings';

/** Returns `{ tableName: records }`, with the records of each table in insertion order. */
export async function listAllRecords(sql) {
  const recordsByTable = {};
  for (const tableName of TABLE_NAMES) {
    recordsByTable[tableName] = await sql.getRows(`SELECT * FROM ${tableName} ORDER BY rowid`);
  }
  return recordsByTable;
}

/** Returns `{ tableName: recordCount }`. */
export function countAllRecords(sql) {
  const columns = TABLE_NAMES.map((name) => `(SELECT count(*) FROM ${name}) AS ${name}`);
  return sql.getRow(`SELECT ${columns.join(', ')}`);
}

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

// An export may give a routine any id, but the app's queries require the id to equal the kind.
function normalizeRoutineIds({ routines, routineItems }) {
  const kindsById = new Map(routines.map(({ id, kind }) => [id, kind]));
  return {
    routines: DEFAULT_ROUTINES,
    routineItems: routineItems.map((item) => ({
      ...item,
      routineId: kindsById.get(item.routineId),
    })),
  };
}

/** Replaces every row with the `recordsByTable` of `readExportFile`. The lock settings are kept. */
export async function restoreAllRecords(sql, recordsByTable) {
  const { lockEnabled, biometrics } = await getSettings(sql);
  await deleteAllRecords(sql);
  await insertRecords(sql, {
    ...recordsByTable,
    ...normalizeRoutineIds(recordsByTable),
    settings: [{ ...recordsByTable.settings[0], onboarded: true, lockEnabled, biometrics }],
    focusTimer: [],
  });
}

/** Rebuilds the file without its free pages. SQLite cannot do this inside a transaction. */
export function vacuumDatabase(sql) {
  return sql.runScript('VACUUM');
}
