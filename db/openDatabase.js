import { migrateDatabase } from '@/db/migrateDatabase';
import { createSqlClient } from '@/db/sqlClient';
import { createTaskQueue } from '@/lib/taskQueue';

// With the default of 2,000 KiB, a large restore writes and rereads the same index pages many times.
const MAX_PAGE_CACHE_KIB = 20_000;

// `secure_delete` overwrites deleted text. The journal mode stays at its default, because a
// write-ahead log would keep a copy of that text.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -${MAX_PAGE_CACHE_KIB};
`;

async function runInTransaction(sql, operation) {
  await sql.runScript('BEGIN');
  try {
    const result = await operation(sql);
    await sql.runScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not mask `error`.
    await sql.runScript('ROLLBACK').catch(() => {});
    throw error;
  }
}

// expo-sqlite runs calls concurrently, so every use of the connection goes through one queue.
// An operation that awaits another call on the same database would deadlock.
function createDatabase(connection, enqueueTask = createTaskQueue()) {
  const sql = createSqlClient(connection);
  let isSuperseded = false;

  function runTransaction(operation) {
    if (isSuperseded) {
      throw new Error('Transaction rejected: runFinalTransaction superseded this database handle');
    }
    return runInTransaction(sql, operation);
  }

  // For an operation that replaces all data. After its commit this handle rejects transactions, so
  // a queued or late write cannot reinsert an old row. `nextDatabase` is the handle for new writes.
  async function runFinalTransaction(operation) {
    const result = await runTransaction(operation);
    isSuperseded = true;
    return { result, nextDatabase: createDatabase(connection, enqueueTask) };
  }

  return {
    runQuery: (operation) => enqueueTask(() => operation(sql)),
    runTransaction: (operation) => enqueueTask(() => runTransaction(operation)),
    runFinalTransaction: (operation) => enqueueTask(() => runFinalTransaction(operation)),
    closeConnection: () => enqueueTask(() => connection.closeAsync()),
  };
}

/** Opens and migrates the database. On failure it rejects and leaves the file unchanged. */
export async function openDatabase(sqliteAdapter) {
  const database = createDatabase(await sqliteAdapter.openConnection());
  try {
    await database.runQuery((sql) => sql.runScript(CONNECTION_PRAGMAS));
    await database.runTransaction(migrateDatabase);
    return database;
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}
