export async function listReadGuideIds(sql) {
  const rows = await sql.getRows('SELECT guideId FROM guideProgress WHERE read = 1');
  return rows.map((row) => row.guideId);
}

/** Does nothing if `read` is unchanged, so reading a guide again keeps its `readAt`. */
export function setGuideRead(sql, { guideId, read }) {
  return sql.runStatement(
    `INSERT INTO guideProgress (guideId, read, readAt) VALUES (?, ?, ?)
     ON CONFLICT (guideId) DO UPDATE SET read = excluded.read, readAt = excluded.readAt
     WHERE read <> excluded.read`,
    [guideId, read, read ? new Date().toISOString() : null],
  );
}
