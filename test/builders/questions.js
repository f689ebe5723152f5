export function buildQuestion(overrides) {
  return {
    text: 'Can I swim on my period?',
    forWhom: 'nurse',
    asked: false,
    createdAt: '2026-03-01T09:00:00.000Z',
    sourceCheckerId: null,
    ...overrides,
  };
}
