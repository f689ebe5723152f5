import initSqlJs from 'sql.js';

import { SimulatedError } from '@/test/SimulatedError';

function selectRows(engine, statement, parameters) {
  const [result] = engine.exec(statement, parameters);
  return (result?.values ?? []).map((values) =>
    Object.fromEntries(result.columns.map((columnName, index) => [columnName, values[index]])),
  );
}

// SAVEPOINT makes the ROLLBACK valid whether or not a transaction is open.
function resetConnection(engine) {
  engine.exec('SAVEPOINT closing; ROLLBACK; PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');
}

/**
 * The sqlite adapter over real SQLite (sql.js). Its file, initially `fileBytes`, outlives each
 * connection. Like a process exit, closing a connection resets its PRAGMAs and rolls back.
 */
export async function createFakeSqlite(fileBytes) {
  const { Database } = await initSqlJs();
  const engine = new Database(fileBytes);
  let failurePattern = null;
  let commitDelayMs = 0;

  async function executeSql(statement, parameters) {
    if (statement === 'COMMIT' && commitDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, commitDelayMs));
    }
    if (failurePattern?.test(statement)) {
      throw new SimulatedError(`Statement matches failurePattern ${failurePattern}`);
    }
    return selectRows(engine, statement, parameters);
  }

  return {
    openConnection: async () => ({
      execAsync: executeSql,
      runAsync: executeSql,
      getAllAsync: executeSql,
      closeAsync: async () => resetConnection(engine),
    }),
    /** Makes every statement that matches `pattern` reject. `null` ends the failures. */
    failStatements(pattern) {
      failurePattern = pattern;
    },
    /** Keeps each transaction pending until the clock has advanced by `delayMs`. */
    delayCommits(delayMs) {
      commitDelayMs = delayMs;
    },
    /** Runs SQL outside the app. Booleans are 0 or 1, and arrays are JSON text. */
    selectRows: (statement, parameters) => selectRows(engine, statement, parameters),
    /** Returns every page of the file, free pages included. */
    getFileBytes: () => engine.export(),
  };
}
