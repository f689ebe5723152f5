import { openDatabase } from '@/db/openDatabase';
import { insertRecords } from '@/db/records';
import { createFakeSqlite } from '@/test/fakes/createFakeSqlite';

/** Opens a new database that holds `records`, as `{ tableName: records }`, without the app. */
export async function openSeededDatabase(records = {}) {
  const sqlite = await createFakeSqlite();
  const database = await openDatabase(sqlite);
  await database.runTransaction((sql) => insertRecords(sql, records));
  return { sqlite, database };
}

/** Reads the file's own schema, so the result does not depend on the app's list of tables. */
export function listTableNames(sqlite) {
  const rows = sqlite.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return rows.map((row) => row.name);
}

/** Returns `{ tableName: rows }` for every table in the file. */
export function dumpTables(sqlite) {
  return Object.fromEntries(
    listTableNames(sqlite).map((name) => [name, sqlite.selectRows(`SELECT * FROM ${name}`)]),
  );
}

export function isTextInDatabaseFile(sqlite, text) {
  return Buffer.from(sqlite.getFileBytes()).includes(text);
}
