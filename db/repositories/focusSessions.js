import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate } from '@/lib/dates';

export function addCompletedSession(sql, { startedAt, plannedMinutes }) {
  return sql.runStatement(
    'INSERT INTO focusSessions (startedAt, plannedMinutes, completed) VALUES (?, ?, 1)',
    [startedAt, plannedMinutes],
  );
}

/** Sums the completed sessions that started on the local `date`. */
export async function sumFocusMinutes(sql, date) {
  const { totalMinutes } = await sql.getRow(
    `SELECT total(plannedMinutes) AS totalMinutes FROM focusSessions
     WHERE completed = 1 AND startedAt >= ? AND startedAt < ?`,
    [parseISO(date).toISOString(), parseISO(addDaysToDate(date, 1)).toISOString()],
  );
  return totalMinutes;
}
