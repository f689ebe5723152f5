export function buildRoutineRecords() {
  return {};
}
