export function buildPeriod(startDate, endDate = null, lastConfirmedDate = null) {
  return {
    id: `period-${startDate}`,
    startDate,
    endDate,
    lastConfirmedDate,
    createdAt: `${startDate}T09:00:00.000Z`,
  };
}

/** Returns periods with no end date. */
export function buildPeriods(startDates) {
  return startDates.map((startDate) => buildPeriod(startDate));
}

export function buildDayLog(overrides) {
  return {
    date: '2026-03-02',
    flow: 'none',
    discomforts: [],
    note: '',
    updatedAt: '2026-03-02T09:00:00.000Z',
    ...overrides,
  };
}
