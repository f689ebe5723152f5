import {
  calculateDailyMoods,
  filterKnownTags,
  formatDailyMood,
  getRecentRange,
  hasPersistentLowMood,
} from '@/lib/feelings/moods';
import { setTimeZone } from '@/test/timeZones';

describe('getRecentRange', () => {
  it.each([
    ['America/Los_Angeles', '2026-03-14', '2026-03-01'],
    ['Europe/London', '2026-04-02', '2026-03-20'],
    ['Pacific/Auckland', '2026-04-14', '2026-04-01'],
  ])(
    'spans 14 days across a daylight saving change in %s',
    (timeZone, today, expectedStartDate) => {
      setTimeZone(timeZone);

      expect(getRecentRange(today)).toEqual({ startDate: expectedStartDate, endDate: today });
    },
  );
});

describe('calculateDailyMoods', () => {
  it('averages the check-ins of one date', () => {
    const checkIns = [
      { date: '2026-03-01', mood: 2 },
      { date: '2026-03-01', mood: 5 },
    ];

    const dailyMoods = calculateDailyMoods(checkIns, {
      startDate: '2026-03-01',
      endDate: '2026-03-01',
    });

    expect(dailyMoods).toEqual([{ date: '2026-03-01', meanMood: 3.5 }]);
  });

  it('returns a null mean for a date with no check-in', () => {
    const checkIns = [{ date: '2026-03-02', mood: 4 }];

    const dailyMoods = calculateDailyMoods(checkIns, {
      startDate: '2026-03-01',
      endDate: '2026-03-02',
    });

    expect(dailyMoods).toEqual([
      { date: '2026-03-01', meanMood: null },
      { date: '2026-03-02', meanMood: 4 },
    ]);
  });
});

describe('hasPersistentLowMood', () => {
  it.each([
    [true, 'seven days at 2', [2, 2, 2, 2, 2, 2, 2]],
    [true, 'seven low days that are not consecutive', [1, 5, 1, 2, null, 1, 2, 4, 1.5, 2]],
    [false, 'six low days', [1, 1, 1, 1, 1, 1, 3]],
    [false, 'six low days and a day with no check-in', [1, 1, 1, 1, 1, 1, null]],
    [false, 'six low days and a mean just above 2', [1, 1, 1, 1, 1, 1, 2.25]],
  ])('returns %s for %s', (expected, _, meanMoods) => {
    const dailyMoods = meanMoods.map((meanMood) => ({ meanMood }));

    expect(hasPersistentLowMood(dailyMoods)).toBe(expected);
  });
});

describe('formatDailyMood', () => {
  it.each([
    [4, 'Monday 2 March: Good'],
    [2.5, 'Monday 2 March: between Low and Okay'],
    [null, 'Monday 2 March: no check-in'],
  ])('formats a mean of %s as "%s"', (meanMood, expectedLabel) => {
    expect(formatDailyMood({ date: '2026-03-02', meanMood }, '2026-03-10')).toBe(expectedLabel);
  });
});

describe('filterKnownTags', () => {
  it('omits a tag that has no label', () => {
    expect(filterKnownTags(['calm', 'removed', 'school'])).toEqual(['calm', 'school']);
  });
});
