export function buildGuideProgress(readGuideIds) {
  return readGuideIds.map((guideId) => ({
    guideId,
    read: true,
    readAt: '2026-03-01T09:00:00.000Z',
  }));
}
