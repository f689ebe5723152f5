export function buildStudyRecords() {
  return {};
}
