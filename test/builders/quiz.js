export function buildQuizAttempt(overrides) {
  return { guideId: null, score: 5, takenAt: '2026-03-01T09:00:00.000Z', ...overrides };
}
