import { listDatesInRange } from '@/lib/dates';

export function buildCheckIn({ date = '2026-03-17', time = '19:15', ...overrides } = {}) {
  return {
    at: new Date(`${date}T${time}`).toISOString(),
    date,
    mood: 3,
    tags: [],
    note: '',
    ...overrides,
  };
}

/** Builds one check-in with `mood` for each date of `range`. */
export function buildDailyCheckIns(range, mood) {
  return listDatesInRange(range).map((date) => buildCheckIn({ date, mood }));
}
