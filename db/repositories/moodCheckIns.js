import { getLocalDate } from '@/lib/dates';

/** Lists the newest check-ins first. */
export function listCheckIns(sql, limit) {
  return sql.getRows('SELECT * FROM moodCheckIns ORDER BY date DESC, at DESC LIMIT ?', [limit]);
}

export function listMoodsInRange(sql, { startDate, endDate }) {
  return sql.getRows('SELECT date, mood FROM moodCheckIns WHERE date BETWEEN ? AND ?', [
    startDate,
    endDate,
  ]);
}

export async function hasCheckInOnDate(sql, date) {
  return (await sql.getRow('SELECT 1 FROM moodCheckIns WHERE date = ? LIMIT 1', [date])) !== null;
}

/** Stores the local date too, so that a later time zone change does not move the check-in. */
export function addCheckIn(sql, { mood, tags, note }) {
  const now = new Date();
  return sql.runStatement(
    'INSERT INTO moodCheckIns (at, date, mood, tags, note) VALUES (?, ?, ?, ?, ?)',
    [now.toISOString(), getLocalDate(now), mood, tags, note],
  );
}

export function deleteCheckIn(sql, id) {
  return sql.runStatement('DELETE FROM moodCheckIns WHERE id = ?', [id]);
}
