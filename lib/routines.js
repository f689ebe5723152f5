import { formatIsoString } from '@/lib/format';

const ISO_WEEK_PATTERN = "RRRR-'W'II";

/** Returns the ISO week of `date` as YYYY-Www. Its year can differ from the calendar year. */
export function getWeekKey(date) {
  return formatIsoString(date, ISO_WEEK_PATTERN);
}

/** Returns the `periodKey` of a tick that is made on `date` in the routine of `kind`. */
export function getPeriodKey(kind, date) {
  return kind === 'weekly' ? getWeekKey(date) : date;
}

export function filterItemsByKind(items, kind) {
  return items.filter((item) => item.routineId === kind);
}

export function calculateProgress(items) {
  return { doneCount: items.filter((item) => item.done).length, totalCount: items.length };
}

/**
 * Returns the combined progress of the daily routines, the progress of each one that has items,
 * and `nextItem`, which is `null` if every item is done.
 */
export function summarizeDailyProgress(items, { isPeriodDay, isEvening }) {
  const kinds = isPeriodDay ? ['morning', 'period_day', 'evening'] : ['morning', 'evening'];
  const dailyItems = kinds.flatMap((kind) => filterItemsByKind(items, kind));
  const pendingItems = dailyItems.filter((item) => !item.done);
  const priorityItems = isEvening ? filterItemsByKind(pendingItems, 'evening') : [];

  return {
    ...calculateProgress(dailyItems),
    routines: kinds
      .map((kind) => ({ kind, ...calculateProgress(filterItemsByKind(items, kind)) }))
      .filter((routine) => routine.totalCount > 0),
    nextItem: priorityItems[0] ?? pendingItems[0] ?? null,
  };
}

/** Returns a copy of `items` with the element at `fromIndex` moved to `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const reorderedItems = items.filter((_, index) => index !== fromIndex);
  reorderedItems.splice(toIndex, 0, items[fromIndex]);
  return reorderedItems;
}
