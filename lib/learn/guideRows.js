/**
 * Splits `guides` into grid rows of `{ id, group, isGroupStart, guides }`. A row has at most
 * `columnCount` guides, all of one group. Guides of the same group must be adjacent.
 */
export function buildGuideRows(guides, columnCount) {
  const rows = [];
  for (const guide of guides) {
    const lastRow = rows.at(-1);
    const isGroupStart = guide.group !== lastRow?.group;
    if (isGroupStart || lastRow.guides.length === columnCount) {
      rows.push({ id: guide.id, group: guide.group, isGroupStart, guides: [guide] });
    } else {
      lastRow.guides.push(guide);
    }
  }
  return rows;
}
