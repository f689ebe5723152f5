import { suggestMergedPeriod, suggestPeriodForDayLog } from '@/lib/tracker/suggestions';
import { buildPeriod, buildPeriods } from '@/test/builders/tracker';

function suggestPeriod(date, periods, flow = 'light') {
  return suggestPeriodForDayLog({ date, flow }, periods, '2026-03-31');
}

describe('suggestPeriodForDayLog', () => {
  const period = buildPeriod('2026-03-10', '2026-03-14');

  it.each(['none', 'spotting'])('returns null for flow %s', (flow) => {
    expect(suggestPeriod('2026-03-20', [], flow)).toBeNull();
  });

  it('returns null for a date inside a period', () => {
    expect(suggestPeriod('2026-03-14', [period])).toBeNull();
  });

  it('moves an end date that is 2 days earlier', () => {
    expect(suggestPeriod('2026-03-16', [period])).toEqual({ ...period, endDate: '2026-03-16' });
  });

  it('moves a start date that is 2 days later', () => {
    expect(suggestPeriod('2026-03-08', [period])).toEqual({ ...period, startDate: '2026-03-08' });
  });

  it.each(['2026-03-07', '2026-03-17'])('starts a period on %s, 3 days from another', (date) => {
    expect(suggestPeriod(date, [period])).toEqual({ startDate: date, endDate: null });
  });

  it('extends an open period without ending it', () => {
    const suggestion = suggestPeriod('2026-03-12', buildPeriods(['2026-03-01']));

    expect(suggestion).toMatchObject({ endDate: null, lastConfirmedDate: '2026-03-12' });
  });

  it('extends an earlier period with no end date to a date that it reserves', () => {
    const suggestion = suggestPeriod('2026-03-05', buildPeriods(['2026-03-01', '2026-03-29']));

    expect(suggestion).toMatchObject({ startDate: '2026-03-01', lastConfirmedDate: '2026-03-05' });
  });
});

describe('suggestMergedPeriod', () => {
  const period = buildPeriod('2026-03-10', '2026-03-14');

  it('moves an end date that is 2 days before the new start', () => {
    const newPeriod = { startDate: '2026-03-16', endDate: '2026-03-18' };

    expect(suggestMergedPeriod(newPeriod, [period])).toEqual({ ...period, endDate: '2026-03-18' });
  });

  it('moves a start date that is 2 days after the new end', () => {
    const newPeriod = { startDate: '2026-03-07', endDate: '2026-03-08' };

    expect(suggestMergedPeriod(newPeriod, [period])).toEqual({
      ...period,
      startDate: '2026-03-07',
    });
  });

  it('confirms a reopened period through the new start', () => {
    const suggestion = suggestMergedPeriod({ startDate: '2026-03-16', endDate: null }, [period]);

    expect(suggestion).toMatchObject({ endDate: null, lastConfirmedDate: '2026-03-16' });
  });

  it.each([
    ['2026-03-05', '2026-03-07'],
    ['2026-03-17', null],
  ])('returns null for %s to %s, 3 days from another', (startDate, endDate) => {
    expect(suggestMergedPeriod({ startDate, endDate }, [period])).toBeNull();
  });

  it('returns null for a start on day 11 of an unconfirmed period', () => {
    const newPeriod = { startDate: '2026-03-11', endDate: null };

    expect(suggestMergedPeriod(newPeriod, buildPeriods(['2026-03-01']))).toBeNull();
  });
});
