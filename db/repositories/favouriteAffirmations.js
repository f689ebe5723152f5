/** Lists the most recently added first. */
export async function listFavouriteIds(sql) {
  const rows = await sql.getRows(
    'SELECT affirmationId FROM favouriteAffirmations ORDER BY rowid DESC',
  );
  return rows.map((row) => row.affirmationId);
}

export function setFavourite(sql, { affirmationId, isFavourite }) {
  const statement = isFavourite
    ? 'INSERT INTO favouriteAffirmations (affirmationId) VALUES (?) ON CONFLICT DO NOTHING'
    : 'DELETE FROM favouriteAffirmations WHERE affirmationId = ?';
  return sql.runStatement(statement, [affirmationId]);
}
