import { ROUTINE_KINDS } from '@/constants/routines';
import ROUTINE_SUGGESTIONS from '@/content/routineSuggestions.json';
import { filterItemsByKind, getPeriodKey } from '@/lib/routines';

const TYPICAL_LABELS = {
  ...ROUTINE_SUGGESTIONS,
  morning: ['Wash my face', 'Brush my teeth', 'Put on deodorant', 'Pack my bag'],
  evening: ROUTINE_SUGGESTIONS.evening.slice(0, 4),
};
// 13 daily and 5 weekly items give about 50,000 ticks in 10 years.
const DAILY_USE_LABELS = {
  ...ROUTINE_SUGGESTIONS,
  morning: [...TYPICAL_LABELS.morning, 'Eat breakfast', 'Make my bed', 'Feed the cat'],
  evening: [...ROUTINE_SUGGESTIONS.evening, 'Read a chapter'],
};
// The number of items that are ticked in the current period. Other routines have no ticks.
const CURRENT_DONE_COUNTS = { morning: 3, evening: 0, weekly: 2 };

function buildItems(kind, labels) {
  return labels.map((label, order) => ({ id: `${kind}-${order}`, routineId: kind, label, order }));
}

function buildTicks(kind, items, dates) {
  const periodKeys = [...new Set(dates.map((date) => getPeriodKey(kind, date)))];
  return periodKeys.flatMap((periodKey, periodsAgo) => {
    const doneItems = periodsAgo === 0 ? items.slice(0, CURRENT_DONE_COUNTS[kind]) : items;
    return doneItems.map((item) => ({ itemId: item.id, periodKey }));
  });
}

export function buildRoutineRecords({ dates, isDailyUse }) {
  const labelsByKind = isDailyUse ? DAILY_USE_LABELS : TYPICAL_LABELS;
  const routineItems = ROUTINE_KINDS.flatMap((kind) => buildItems(kind, labelsByKind[kind]));
  const routineTicks = Object.keys(CURRENT_DONE_COUNTS).flatMap((kind) =>
    buildTicks(kind, filterItemsByKind(routineItems, kind), dates),
  );
  return { routineItems, routineTicks };
}
