// These read the fake sqlite adapter directly, so they do not depend on the app's list of tables.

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
