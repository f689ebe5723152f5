import { insertRecords } from '@/db/records';
import { getWeekKey } from '@/lib/routines';

/** Lists the items of every routine. `done` is true if the item has a tick for `date` or its ISO week. */
export function listRoutineItems(sql, date) {
  return sql.getRows(
    `SELECT id, routineId, label, EXISTS (
       SELECT 1 FROM routineTicks WHERE itemId = routineItems.id AND periodKey IN (?, ?)
     ) AS done
     FROM routineItems ORDER BY "order"`,
    [date, getWeekKey(date)],
  );
}

export function getRoutineItem(sql, id) {
  return sql.getRow('SELECT * FROM routineItems WHERE id = ?', [id]);
}

/** Appends an item to the routine. */
export function addRoutineItem(sql, { routineId, label }) {
  return sql.runStatement(
    `INSERT INTO routineItems (routineId, label, "order")
     SELECT ?, ?, coalesce(max("order") + 1, 0) FROM routineItems WHERE routineId = ?`,
    [routineId, label, routineId],
  );
}

/** Inserts one item for each of `labels`. Does nothing if the routine already has an item. */
export async function populateRoutine(sql, { routineId, labels }) {
  const existingItem = await sql.getRow('SELECT id FROM routineItems WHERE routineId = ? LIMIT 1', [
    routineId,
  ]);
  if (existingItem === null) {
    const routineItems = labels.map((label, order) => ({ routineId, label, order }));
    await insertRecords(sql, { routineItems });
  }
}

export function renameRoutineItem(sql, { id, label }) {
  return sql.runStatement('UPDATE routineItems SET label = ? WHERE id = ?', [label, id]);
}

/** Sets the `order` of each item to the index of its id in `itemIds`. */
export async function reorderRoutineItems(sql, itemIds) {
  for (const [order, id] of itemIds.entries()) {
    await sql.runStatement('UPDATE routineItems SET "order" = ? WHERE id = ?', [order, id]);
  }
}

/** The foreign key cascades the deletion to the item's ticks. */
export function deleteRoutineItem(sql, id) {
  return sql.runStatement('DELETE FROM routineItems WHERE id = ?', [id]);
}

export function setRoutineItemDone(sql, { id, periodKey, done }) {
  const statement = done
    ? 'INSERT INTO routineTicks (itemId, periodKey) VALUES (?, ?) ON CONFLICT DO NOTHING'
    : 'DELETE FROM routineTicks WHERE itemId = ? AND periodKey = ?';
  return sql.runStatement(statement, [id, periodKey]);
}
