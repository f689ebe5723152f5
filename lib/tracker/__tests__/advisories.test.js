import { TRACKER_ADVISORIES } from '@/constants/tracker';
import { findCheckerItem } from '@/content/checker';
import { getAdvisoryKey } from '@/lib/tracker/advisories';
import { buildPeriod, buildPeriods } from '@/test/builders/tracker';

describe('getAdvisoryKey', () => {
  it.each([
    [null, '89 days after the last start', '2026-01-05', '2026-03-31'],
    ['longGap', '90 days after the last start', '2026-01-05', '2026-04-01'],
    [null, 'a period of 7 days', '2026-01-07', '2026-01-20'],
    ['longPeriod', 'a period of 8 days', '2026-01-08', '2026-01-20'],
    [null, 'day 7 of an open period', null, '2026-01-07'],
    ['longOpenPeriod', 'day 8 of an open period', null, '2026-01-08'],
    ['longGap', 'both a long gap and a long period', '2026-01-08', '2026-04-01'],
  ])('returns %s for %s', (expectedKey, _, endDate, today) => {
    expect(getAdvisoryKey([buildPeriod('2026-01-01', endDate)], today)).toBe(expectedKey);
  });

  it.each([
    ['longPeriod', '2026-03-06'],
    [null, '2026-03-07'],
  ])('returns %s for 1 to 5 March and a period from %s to 12 March', (expectedKey, startDate) => {
    const periods = [buildPeriod('2026-03-01', '2026-03-05'), buildPeriod(startDate, '2026-03-12')];

    expect(getAdvisoryKey(periods, '2026-03-13')).toBe(expectedKey);
  });

  it.each([
    ['unusualCycles', '20, 28, 46', ['2026-01-01', '2026-01-21', '2026-02-18', '2026-04-05']],
    [null, '21, 28, 45', ['2026-01-01', '2026-01-22', '2026-02-19', '2026-04-05']],
    [
      null,
      '20, 20, 28, 26',
      ['2026-01-01', '2026-01-21', '2026-02-10', '2026-03-10', '2026-04-05'],
    ],
  ])('returns %s for the cycles %s', (expectedKey, _, startDates) => {
    expect(getAdvisoryKey(buildPeriods(startDates), '2026-04-06')).toBe(expectedKey);
  });
});

describe('TRACKER_ADVISORIES', () => {
  it.each(Object.entries(TRACKER_ADVISORIES))(
    'links %s to a see_professional answer',
    (_, { checkerId }) => {
      expect(findCheckerItem(checkerId).nextStep).toBe('see_professional');
    },
  );
});
