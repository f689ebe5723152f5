/** Lists open tasks by due date with undated ones last, then done tasks with the newest first. */
export async function listTasks(sql, limit) {
  const openTasks = await sql.getRows(
    'SELECT * FROM studyTasks WHERE done = 0 ORDER BY due NULLS LAST, rowid LIMIT ?',
    [limit],
  );
  // A scan in rowid order stops at the limit. With the index, SQLite would sort every done task.
  const doneTasks = await sql.getRows(
    'SELECT * FROM studyTasks NOT INDEXED WHERE done = 1 ORDER BY rowid DESC LIMIT ?',
    [limit - openTasks.length],
  );
  return [...openTasks, ...doneTasks];
}

export function getTask(sql, id) {
  return sql.getRow('SELECT * FROM studyTasks WHERE id = ?', [id]);
}

/** Returns `{ openCount, dueCount }`: all open tasks, and those that are due in the range. */
export function countOpenTasks(sql, { startDate, endDate }) {
  return sql.getRow(
    `SELECT count(*) AS openCount, count(*) FILTER (WHERE due BETWEEN ? AND ?) AS dueCount
     FROM studyTasks WHERE done = 0`,
    [startDate, endDate],
  );
}

/** Lists the due date of each open task that is due in the range. */
export async function listOpenDueDates(sql, { startDate, endDate }) {
  const rows = await sql.getRows(
    'SELECT due FROM studyTasks WHERE done = 0 AND due BETWEEN ? AND ?',
    [startDate, endDate],
  );
  return rows.map((row) => row.due);
}

export function addTask(sql, { title, subject, due }) {
  return sql.runStatement(
    'INSERT INTO studyTasks (title, subject, due, done) VALUES (?, ?, ?, 0)',
    [title, subject, due],
  );
}

export function updateTask(sql, { id, title, subject, due }) {
  return sql.runStatement('UPDATE studyTasks SET title = ?, subject = ?, due = ? WHERE id = ?', [
    title,
    subject,
    due,
    id,
  ]);
}

export function setTaskDone(sql, { id, done }) {
  return sql.runStatement('UPDATE studyTasks SET done = ? WHERE id = ?', [done, id]);
}

export function deleteTask(sql, id) {
  return sql.runStatement('DELETE FROM studyTasks WHERE id = ?', [id]);
}
