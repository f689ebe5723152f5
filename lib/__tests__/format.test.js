import { formatDateRange } from '@/lib/format';

describe('formatDateRange', () => {
  it.each([
    ['2026-03-01', '2026-03-01', '1 Mar'],
    ['2026-03-01', '2026-03-05', '1 – 5 Mar'],
    ['2026-03-26', '2026-04-01', '26 Mar – 1 Apr'],
    ['2025-03-01', '2025-03-05', '1 – 5 Mar 2025'],
  ])('formats %s to %s in 2026 as "%s"', (startDate, endDate, expectedText) => {
    expect(formatDateRange({ startDate, endDate }, '2026-06-01')).toBe(expectedText);
  });
});
