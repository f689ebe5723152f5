import { migrateDatabase } from '@/db/migrateDatabase';
import { createSqlClient } from '@/db/sqlClient';
import { createTaskQueue } from '@/lib/taskQueue';

// `secure_delete` overwrites deleted text. The journal mode stays at its default, because a
// write-ahead log would keep a copy of that text.
const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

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
function createDatabase(connection) {
  const sql = createSqlClient(connection);
  const enqueueTask = createTaskQueue();
  return {
    runQuery: (operation) => enqueueTask(() => operation(sql)),
    runTransaction: (operation) => enqueueTask(() => runInTransaction(sql, operation)),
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
