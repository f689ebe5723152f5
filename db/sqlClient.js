// SQLite has no boolean or array type. These columns hold 0 or 1, and JSON text.
const BOOLEAN_COLUMNS = new Set([
  'asked',
  'biometrics',
  'completed',
  'done',
  'haptics',
  'lockEnabled',
  'onboarded',
  'read',
  'reduceMotion',
  'showEstimateOnHome',
]);
const ARRAY_COLUMNS = new Set(['discomforts', 'tags']);

function encodeParameter(value) {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

function decodeValue(columnName, value) {
  if (BOOLEAN_COLUMNS.has(columnName)) {
    return value === 1;
  }
  return ARRAY_COLUMNS.has(columnName) ? JSON.parse(value) : value;
}

function decodeRow(row) {
  const record = {};
  for (const columnName of Object.keys(row)) {
    record[columnName] = decodeValue(columnName, row[columnName]);
  }
  return record;
}

/** Wraps an expo-sqlite `connection` as the `sql` argument that every repository function takes. */
export function createSqlClient(connection) {
  async function getRows(statement, parameters = []) {
    const rows = await connection.getAllAsync(statement, parameters.map(encodeParameter));
    return rows.map(decodeRow);
  }

  async function getRow(statement, parameters) {
    const rows = await getRows(statement, parameters);
    return rows[0] ?? null;
  }

  async function runStatement(statement, parameters = []) {
    await connection.runAsync(statement, parameters.map(encodeParameter));
  }

  function runScript(script) {
    return connection.execAsync(script);
  }

  return { getRows, getRow, runStatement, runScript };
}
