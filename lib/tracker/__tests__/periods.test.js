import {
  findConflictingPeriod,
  findOverlappingPeriod,
  getLongPeriodDayCount,
  getPeriodDateRange,
  isConfirmationDue,
} from '@/lib/tracker/periods';
import { buildPeriod } from '@/test/builders/tracker';
import { setTimeZone, TIME_ZONES } from '@/test/timeZones';

describe.each(TIME_ZONES)('findOverlappingPeriod in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['a start on the end date', ['2026-03-01', '2026-03-05'], ['2026-03-05']],
    ['an enclosing range', ['2026-03-01', '2026-03-05'], ['2026-02-27', '2026-03-07']],
    ['a start on day 10 of a period with no end', ['2026-03-01'], ['2026-03-10']],
    ['an earlier start whose reserved days reach a period', ['2026-03-10'], ['2026-03-01']],
    ['a start on lastConfirmedDate', ['2026-03-01', null, '2026-03-13'], ['2026-03-13']],
  ])('detects %s', (_, storedDates, newDates) => {
    const storedPeriod = buildPeriod(...storedDates);

    expect(findOverlappingPeriod(buildPeriod(...newDates), [storedPeriod])).toBe(storedPeriod);
  });

  it.each([
    ['a start on the day after the end date', ['2026-03-01', '2026-03-05'], ['2026-03-06']],
    ['a start on day 11 of a period with no end', ['2026-03-01'], ['2026-03-11']],
    ['a start on day 31 of a period with no end', ['2026-03-01'], ['2026-03-31']],
  ])('accepts %s', (_, storedDates, newDates) => {
    expect(
      findOverlappingPeriod(buildPeriod(...newDates), [buildPeriod(...storedDates)]),
    ).toBeUndefined();
  });
});

describe('findConflictingPeriod', () => {
  it('skips the stored version of an edited period', () => {
    const period = buildPeriod('2026-03-01', '2026-03-05');

    expect(findConflictingPeriod({ ...period, endDate: '2026-03-06' }, [period])).toBeUndefined();
  });
});

describe('getPeriodDateRange', () => {
  it.each([
    ['today', null, '2026-03-04', '2026-03-04'],
    ['day 10 when unconfirmed', null, '2026-03-20', '2026-03-10'],
    ['lastConfirmedDate', '2026-03-12', '2026-03-20', '2026-03-12'],
    ['its start date when that is in the future', null, '2026-02-28', '2026-03-01'],
  ])('ends an open period on %s', (_, lastConfirmedDate, today, expectedEndDate) => {
    const period = buildPeriod('2026-03-01', null, lastConfirmedDate);

    expect(getPeriodDateRange(period, [period], today).endDate).toBe(expectedEndDate);
  });

  it.each([
    ['its start date', null, '2026-03-01'],
    ['lastConfirmedDate', '2026-03-12', '2026-03-12'],
  ])('ends an earlier period with no end date on %s', (_, lastConfirmedDate, expectedEndDate) => {
    const periods = [buildPeriod('2026-03-01', null, lastConfirmedDate), buildPeriod('2026-03-29')];

    expect(getPeriodDateRange(periods[0], periods, '2026-03-30').endDate).toBe(expectedEndDate);
  });
});

describe('isConfirmationDue', () => {
  it.each([
    [false, '2026-03-10', null],
    [true, '2026-03-11', null],
    [false, '2026-03-11', '2026-03-11'],
    [true, '2026-03-12', '2026-03-11'],
  ])(
    'returns %s on %s for a start on 1 March with lastConfirmedDate %s',
    (expected, today, lastConfirmedDate) => {
      expect(isConfirmationDue(buildPeriod('2026-03-01', null, lastConfirmedDate), today)).toBe(
        expected,
      );
    },
  );
});

describe('getLongPeriodDayCount', () => {
  it.each([
    [null, '2026-03-14', null],
    [15, '2026-03-15', null],
    [15, null, '2026-03-15'],
    [null, null, null],
  ])(
    'returns %s for 1 March with endDate %s and lastConfirmedDate %s',
    (expected, endDate, lastConfirmedDate) => {
      expect(getLongPeriodDayCount(buildPeriod('2026-03-01', endDate, lastConfirmedDate))).toBe(
        expected,
      );
    },
  );
});
