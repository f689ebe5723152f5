import { estimateNextPeriod, getEstimateStatus, listPredictedRanges } from '@/lib/cycle';
import { buildPeriod, buildPeriods } from '@/test/builders/tracker';
import { setTimeZone, TIME_ZONES } from '@/test/timeZones';

describe.each(TIME_ZONES)('estimate dates in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('counts calendar days across a daylight saving change', () => {
    const estimate = estimateNextPeriod(buildPeriods(['2027-03-01', '2027-03-29']));

    expect(estimate).toEqual({
      startDate: '2027-04-26',
      windowStartDate: '2027-04-23',
      windowEndDate: '2027-04-29',
      cycleLengthDays: 28,
      periodLengthDays: 5,
    });
  });

  it('counts from a leap day', () => {
    const estimate = estimateNextPeriod(buildPeriods(['2028-02-01', '2028-02-29']));

    expect(estimate).toMatchObject({ cycleLengthDays: 28, startDate: '2028-03-28' });
  });

  it.each([
    [15, '2026-03-16'],
    [60, '2026-04-30'],
  ])('uses a cycle of %i days', (expectedLength, secondStartDate) => {
    const estimate = estimateNextPeriod(buildPeriods(['2026-03-01', secondStartDate]));

    expect(estimate.cycleLengthDays).toBe(expectedLength);
  });

  it.each([
    [14, '2026-03-15'],
    [61, '2026-05-01'],
  ])('returns null for a single cycle of %i days', (_, secondStartDate) => {
    expect(estimateNextPeriod(buildPeriods(['2026-03-01', secondStartDate]))).toBeNull();
  });

  it.each([
    ['2026-04-22', 'upcoming'],
    ['2026-04-23', 'due'],
    ['2026-04-29', 'due'],
    ['2026-04-30', 'late'],
    ['2027-04-26', 'late'],
  ])('on %s reports an estimate of 26 April 2026 as %s', (today, expectedStatus) => {
    const estimate = estimateNextPeriod(buildPeriods(['2026-03-01', '2026-03-29']));

    expect(getEstimateStatus(estimate, today)).toBe(expectedStatus);
  });
});

describe('estimateNextPeriod', () => {
  it.each([[[]], [['2026-03-01']]])('returns null for the starts %j', (startDates) => {
    expect(estimateNextPeriod(buildPeriods(startDates))).toBeNull();
  });

  it('accepts periods in any order', () => {
    const periods = buildPeriods(['2026-03-29', '2026-02-01', '2026-03-01']);

    expect(estimateNextPeriod(periods).startDate).toBe('2026-04-26');
  });

  it('rounds a mean of 26.5 days up', () => {
    const periods = buildPeriods(['2026-01-01', '2026-02-05', '2026-02-23']);

    expect(estimateNextPeriod(periods).startDate).toBe('2026-03-22');
  });

  it('counts from the latest start after a gap over 60 days', () => {
    const periods = buildPeriods(['2026-01-01', '2026-01-29', '2026-05-26']);

    expect(estimateNextPeriod(periods).startDate).toBe('2026-06-23');
  });

  it('takes the last 6 cycles after excluding invalid ones', () => {
    // The cycle lengths are 60, 38, 20, 20, 10, 20, 20 and 20.
    const periods = buildPeriods([
      '2026-01-01',
      '2026-03-02',
      '2026-04-09',
      '2026-04-29',
      '2026-05-19',
      '2026-05-29',
      '2026-06-18',
      '2026-07-08',
      '2026-07-28',
    ]);

    expect(estimateNextPeriod(periods).cycleLengthDays).toBe(23);
  });

  it('excludes a period with no end date from the period length', () => {
    const periods = [buildPeriod('2026-03-01'), buildPeriod('2026-03-29', '2026-03-31')];

    expect(estimateNextPeriod(periods).periodLengthDays).toBe(3);
  });

  it('takes the period length from the last 6 completed periods', () => {
    const recentPeriods = ['02', '03', '04', '05', '06', '07'].map((month) =>
      buildPeriod(`2026-${month}-01`, `2026-${month}-03`),
    );
    const periods = [buildPeriod('2026-01-01', '2026-01-14'), ...recentPeriods];

    expect(estimateNextPeriod(periods).periodLengthDays).toBe(3);
  });

  it('keeps the period length below the cycle length', () => {
    const periods = [
      buildPeriod('2026-03-01', '2026-03-15'),
      buildPeriod('2026-03-16', '2026-04-20'),
    ];

    expect(estimateNextPeriod(periods).periodLengthDays).toBe(14);
  });
});

describe('listPredictedRanges', () => {
  it('returns three periods, one cycle apart', () => {
    const estimate = { startDate: '2026-04-26', cycleLengthDays: 28, periodLengthDays: 5 };

    expect(listPredictedRanges(estimate)).toEqual([
      { startDate: '2026-04-26', endDate: '2026-04-30' },
      { startDate: '2026-05-24', endDate: '2026-05-28' },
      { startDate: '2026-06-21', endDate: '2026-06-25' },
    ]);
  });
});
