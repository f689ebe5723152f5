export function listDayLogs(sql, { startDate, endDate }) {
  return sql.getRows('SELECT * FROM dayLogs WHERE date BETWEEN ? AND ? ORDER BY date', [
    startDate,
    endDate,
  ]);
}

export function getDayLog(sql, date) {
  return sql.getRow('SELECT * FROM dayLogs WHERE date = ?', [date]);
}

export function saveDayLog(sql, { date, flow, discomforts, note }) {
  return sql.runStatement(
    `INSERT INTO dayLogs (date, flow, discomforts, note, updatedAt) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (date) DO UPDATE SET
       flow = excluded.flow,
       discomforts = excluded.discomforts,
       note = excluded.note,
       updatedAt = excluded.updatedAt`,
    [date, flow, discomforts, note, new Date().toISOString()],
  );
}

export function deleteDayLog(sql, date) {
  return sql.runStatement('DELETE FROM dayLogs WHERE date = ?', [date]);
}
