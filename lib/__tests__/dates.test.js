import { getLocalDate, getMillisecondsUntilMidnight, getMonthRange } from '@/lib/dates';
import { setTimeZone } from '@/test/timeZones';

describe('getLocalDate', () => {
  it.each([
    ['America/Los_Angeles', '2026-05-26T06:30:00Z', '2026-05-25'],
    ['Europe/London', '2026-05-25T23:30:00Z', '2026-05-26'],
    ['Pacific/Auckland', '2026-05-25T12:30:00Z', '2026-05-26'],
  ])('in %s maps %s to %s', (timeZone, timestamp, expectedDate) => {
    setTimeZone(timeZone);

    expect(getLocalDate(new Date(timestamp))).toBe(expectedDate);
  });
});

describe('getMonthRange', () => {
  it('ends February of a leap year on day 29', () => {
    expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
  });
});

describe('getMillisecondsUntilMidnight', () => {
  it('returns 23 hours at the start of the day on which London enters summer time', () => {
    expect(getMillisecondsUntilMidnight(Date.parse('2026-03-29T00:00:00Z'))).toBe(82_800_000);
  });
});
