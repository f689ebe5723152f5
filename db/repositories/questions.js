/** Lists unasked questions first, and the newest first within each group. */
export function listQuestions(sql, limit) {
  return sql.getRows('SELECT * FROM questions ORDER BY asked, createdAt DESC LIMIT ?', [limit]);
}

export function getQuestion(sql, id) {
  return sql.getRow('SELECT * FROM questions WHERE id = ?', [id]);
}

export function getQuestionByCheckerId(sql, checkerId) {
  return sql.getRow('SELECT * FROM questions WHERE sourceCheckerId = ?', [checkerId]);
}

export async function countUnaskedQuestions(sql) {
  const { rowCount } = await sql.getRow(
    'SELECT count(*) AS rowCount FROM questions WHERE asked = 0',
  );
  return rowCount;
}

/** Does nothing if a question with the same `sourceCheckerId` exists. */
export function addQuestion(sql, { text, forWhom, sourceCheckerId = null }) {
  return sql.runStatement(
    `INSERT INTO questions (text, forWhom, asked, createdAt, sourceCheckerId) VALUES (?, ?, 0, ?, ?)
     ON CONFLICT (sourceCheckerId) DO NOTHING`,
    [text, forWhom, new Date().toISOString(), sourceCheckerId],
  );
}

export function updateQuestion(sql, { id, text, forWhom }) {
  return sql.runStatement('UPDATE questions SET text = ?, forWhom = ? WHERE id = ?', [
    text,
    forWhom,
    id,
  ]);
}

export function setQuestionAsked(sql, { id, asked }) {
  return sql.runStatement('UPDATE questions SET asked = ? WHERE id = ?', [asked, id]);
}

export function deleteQuestion(sql, id) {
  return sql.runStatement('DELETE FROM questions WHERE id = ?', [id]);
}

export function listClinicianQuestions(sql) {
  return sql.getRows(
    "SELECT * FROM questions WHERE asked = 0 AND forWhom IN ('nurse', 'doctor') ORDER BY createdAt",
  );
}
