// A `guideId` of `null` identifies the mixed quiz.

/** Returns a Map from `guideId` to its best score. */
export async function getBestScores(sql) {
  const rows = await sql.getRows(
    'SELECT guideId, max(score) AS bestScore FROM quizAttempts GROUP BY guideId',
  );
  return new Map(rows.map(({ guideId, bestScore }) => [guideId, bestScore]));
}

/** Returns `{ bestScore, isNewBest }` for `guideId`. `isNewBest` is false for a first attempt. */
export async function addQuizAttempt(sql, { guideId, score }) {
  const previousBestScore = (await getBestScores(sql)).get(guideId) ?? score;
  await sql.runStatement('INSERT INTO quizAttempts (guideId, score, takenAt) VALUES (?, ?, ?)', [
    guideId,
    score,
    new Date().toISOString(),
  ]);
  return { bestScore: Math.max(score, previousBestScore), isNewBest: score > previousBestScore };
}
