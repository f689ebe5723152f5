import { buildRecentHistory, getIrregularCycleRange } from '@/lib/tracker/history';
import { buildPeriods } from '@/test/builders/tracker';

describe('buildRecentHistory', () => {
  it('lists cycle lengths with the latest period first', () => {
    const history = buildRecentHistory(
      buildPeriods(['2026-01-01', '2026-02-05', '2026-02-23']),
      '2026-03-01',
      3,
    );

    expect(history.map((entry) => entry.cycleLengthDays)).toEqual([null, 18, 35]);
  });

  it.each([
    [true, '28, 28, 56', ['2026-01-01', '2026-01-29', '2026-02-26', '2026-04-23']],
    [true, '30, 30, 48', ['2026-01-01', '2026-01-31', '2026-03-02', '2026-04-19']],
    [false, '30, 30, 47', ['2026-01-01', '2026-01-31', '2026-03-02', '2026-04-18']],
    [false, '28, 56', ['2026-01-29', '2026-02-26', '2026-04-23']],
    [false, '10, 28, 56', ['2026-01-19', '2026-01-29', '2026-02-26', '2026-04-23']],
  ])('sets isMissedLogLikely to %s on the last of the cycles %s', (expected, _, startDates) => {
    const history = buildRecentHistory(buildPeriods(startDates), '2026-05-01', 2);

    expect(history[1].isMissedLogLikely).toBe(expected);
  });
});

describe('getIrregularCycleRange', () => {
  it('returns null for cycles of 28 and 35 days', () => {
    expect(
      getIrregularCycleRange(buildPeriods(['2026-01-01', '2026-01-29', '2026-03-05'])),
    ).toBeNull();
  });

  it('includes a cycle that is too long for the estimate', () => {
    const periods = buildPeriods(['2026-01-01', '2026-01-29', '2026-05-26']);

    expect(getIrregularCycleRange(periods)).toEqual({ minDays: 28, maxDays: 117 });
  });

  it('ignores a cycle before the last 6', () => {
    const periods = buildPeriods([
      '2025-06-01',
      '2026-01-01',
      '2026-02-01',
      '2026-03-01',
      '2026-04-01',
      '2026-05-01',
      '2026-06-01',
      '2026-07-01',
    ]);

    expect(getIrregularCycleRange(periods)).toBeNull();
  });
});
