import initSqlJs from 'sql.js';

import { SimulatedError } from '@/test/SimulatedError';

function selectRows(engine, source, parameters) {
  const [result] = engine.exec(source, parameters);
  return (result?.values ?? []).map((values) =>
    Object.fromEntries(result.columns.map((columnName, index) => [columnName, values[index]])),
  );
}

/**
 * The sqlite adapter over real SQLite (sql.js). Its file, initially `fileBytes`, outlives each
 * connection. Like a process exit, closing a connection resets its PRAGMAs and rolls back.
 */
export async function createFakeSqlite(fileBytes) {
  const { Database } = await initSqlJs();
  const engine = new Database(fileBytes);
  let failurePattern = null;

  async function executeSql(source, parameters) {
    if (failurePattern?.test(source)) {
      throw new SimulatedError(`Statement matches failurePattern ${failurePattern}`);
    }
    return selectRows(engine, source, parameters);
  }

  // sql.js exports by closing and reopening its connection.
  function getFileBytes() {
    return engine.export();
  }

  return {
    openConnection: async () => ({
      execAsync: executeSql,
      runAsync: executeSql,
      getAllAsync: executeSql,
      closeAsync: async () => void getFileBytes(),
    }),
    /** Makes every statement that matches `pattern` reject. `null` ends the failures. */
    failStatements(pattern) {
      failurePattern = pattern;
    },
    /** Runs SQL outside the app. Booleans are 0 or 1, and arrays are JSON text. */
    selectRows: (source, parameters) => selectRows(engine, source, parameters),
    getFileBytes,
  };
}
