import { findConflictingPeriod } from '@/lib/tracker/periods';

/** Lists every period by ascending start date. The table gains about 13 rows a year. */
export function listPeriods(sql) {
  return sql.getRows(
    'SELECT id, startDate, endDate, lastConfirmedDate FROM periods ORDER BY startDate',
  );
}

/** Updates `period` by its id, or inserts it if it has none. Returns the id. Rejects an overlap. */
export async function savePeriod(sql, period) {
  const { id, startDate, endDate, lastConfirmedDate = null } = period;
  const conflictingPeriod = findConflictingPeriod(period, await listPeriods(sql));
  if (conflictingPeriod) {
    throw new RangeError(`period overlaps the stored period with id ${conflictingPeriod.id}`);
  }

  if (id) {
    const updatedRow = await sql.getRow(
      `UPDATE periods SET startDate = ?, endDate = ?, lastConfirmedDate = ? WHERE id = ?
       RETURNING id`,
      [startDate, endDate, lastConfirmedDate, id],
    );
    if (updatedRow === null) {
      throw new RangeError(`No stored period has id ${id}`);
    }
    return id;
  }
  const insertedRow = await sql.getRow(
    `INSERT INTO periods (startDate, endDate, lastConfirmedDate, createdAt) VALUES (?, ?, ?, ?)
     RETURNING id`,
    [startDate, endDate, lastConfirmedDate, new Date().toISOString()],
  );
  return insertedRow.id;
}

export function deletePeriod(sql, id) {
  return sql.runStatement('DELETE FROM periods WHERE id = ?', [id]);
}
