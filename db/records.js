function quoteIdentifier(identifier) {
  return `"${identifier.replaceAll('"', '""')}"`;
}

function insertTableRecords(sql, tableName, records) {
  const columnNames = Object.keys(records[0]);
  const rows = records.map((record) => columnNames.map((columnName) => record[columnName]));
  // One JSON parameter carries every row, which avoids one native call for each row.
  return sql.runStatement(
    `INSERT INTO ${quoteIdentifier(tableName)} (${columnNames.map(quoteIdentifier).join(', ')})
     SELECT ${columnNames.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [rows],
  );
}

/**
 * Inserts `{ tableName: records }` in key order. Every record of a table must have the same keys,
 * which are its column names.
 */
export async function insertRecords(sql, recordsByTable) {
  for (const [tableName, records] of Object.entries(recordsByTable)) {
    if (records.length > 0) {
      await insertTableRecords(sql, tableName, records);
    }
  }
}

/** Applies `changes`, keyed by column name, to the only row of `tableName`. */
export function updateSingletonRecord(sql, tableName, changes) {
  const assignments = Object.keys(changes).map((name) => `${quoteIdentifier(name)} = ?`);
  return sql.runStatement(
    `UPDATE ${quoteIdentifier(tableName)} SET ${assignments.join(', ')}`,
    Object.values(changes),
  );
}

/** Returns the only row of `tableName` without its constant id, or `null` if there is none. */
export async function getSingletonRecord(sql, tableName) {
  const row = await sql.getRow(`SELECT * FROM ${quoteIdentifier(tableName)}`);
  if (row === null) {
    return null;
  }
  const { id, ...record } = row;
  return record;
}
