/** Returns one item for each of `labels`, in that order. An item's id equals its label. */
export function buildRoutineItems(kind, labels) {
  return labels.map((label, order) => ({ id: label, routineId: kind, label, order }));
}
