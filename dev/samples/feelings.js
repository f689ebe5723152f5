export function buildFeelingsRecords() {
  return {};
}
