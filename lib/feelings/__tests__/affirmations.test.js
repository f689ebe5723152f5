import { listDatesInRange } from '@/lib/dates';
import {
  getAffirmationForDate,
  listAffirmationsByIds,
  listAffirmationsFromDate,
} from '@/lib/feelings/affirmations';
import { setTimeZone, TIME_ZONES } from '@/test/timeZones';

describe('getAffirmationForDate', () => {
  it.each(TIME_ZONES)('returns the same affirmation for a date in %s', (timeZone) => {
    setTimeZone(timeZone);

    expect(getAffirmationForDate('2026-03-18').id).toBe('affirmation-11');
  });

  it('repeats no affirmation within 60 days', () => {
    const dates = listDatesInRange({ startDate: '2026-12-01', endDate: '2027-01-29' });

    expect(new Set(dates.map(getAffirmationForDate)).size).toBe(60);
  });
});

describe('listAffirmationsFromDate', () => {
  it('starts with the affirmation for the date', () => {
    expect(listAffirmationsFromDate('2026-03-18')[0].id).toBe('affirmation-11');
  });

  it('wraps around to the affirmation for the previous date', () => {
    expect(listAffirmationsFromDate('2026-03-18').at(-1).id).toBe('affirmation-10');
  });
});

describe('listAffirmationsByIds', () => {
  it('keeps the order of the ids', () => {
    expect(listAffirmationsByIds(['affirmation-08', 'affirmation-05'])).toMatchObject([
      { id: 'affirmation-08' },
      { id: 'affirmation-05' },
    ]);
  });

  it('omits an unknown id', () => {
    expect(listAffirmationsByIds(['unknown-id'])).toEqual([]);
  });
});
