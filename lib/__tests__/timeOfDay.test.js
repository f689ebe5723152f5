import { millisecondsInHour } from 'date-fns/constants';

import { getMillisecondsUntilNextTimeOfDay, getTimeOfDay } from '@/lib/timeOfDay';

describe('getTimeOfDay', () => {
  it.each([
    ['00:00', 'night'],
    ['04:59', 'night'],
    ['05:00', 'morning'],
    ['11:59', 'morning'],
    ['12:00', 'afternoon'],
    ['16:59', 'afternoon'],
    ['17:00', 'evening'],
    ['23:59', 'evening'],
  ])('classifies %s as %s', (time, expectedTimeOfDay) => {
    expect(getTimeOfDay(Date.parse(`2026-03-18T${time}`))).toBe(expectedTimeOfDay);
  });
});

describe('getMillisecondsUntilNextTimeOfDay', () => {
  it('counts to midnight in the evening', () => {
    expect(getMillisecondsUntilNextTimeOfDay(Date.parse('2026-03-18T22:00'))).toBe(
      2 * millisecondsInHour,
    );
  });

  it('omits the hour that daylight saving time skips', () => {
    expect(getMillisecondsUntilNextTimeOfDay(Date.parse('2026-03-29T00:00'))).toBe(
      4 * millisecondsInHour,
    );
  });
});
