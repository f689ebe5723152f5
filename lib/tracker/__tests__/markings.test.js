import { buildMonthMarkings } from '@/lib/tracker/markings';
import { buildPeriod } from '@/test/builders/tracker';

describe('buildMonthMarkings', () => {
  it('marks a date that is both logged and predicted as logged', () => {
    const periods = [
      buildPeriod('2026-03-01', '2026-03-05'),
      buildPeriod('2026-03-16', '2026-03-31'),
    ];

    const markings = buildMonthMarkings({
      month: '2026-03',
      periods,
      dayLogDates: [],
      today: '2026-04-01',
    });

    expect(markings['2026-03-31'].rangeKind).toBe('logged');
  });

  it('names every mark of a date in its label', () => {
    const markings = buildMonthMarkings({
      month: '2026-03',
      periods: [buildPeriod('2026-03-01')],
      dayLogDates: ['2026-03-02'],
      today: '2026-03-02',
    });

    expect(markings['2026-03-02'].label).toBe('Monday 2 March, today, period, has a log');
  });
});
