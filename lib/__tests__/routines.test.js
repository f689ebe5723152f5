import { getPeriodKey, moveItem, summarizeDailyProgress } from '@/lib/routines';
import { setTimeZone, TIME_ZONES } from '@/test/timeZones';

describe('getPeriodKey', () => {
  it.each(['morning', 'evening', 'period_day'])('returns the date for kind %s', (kind) => {
    expect(getPeriodKey(kind, '2026-03-18')).toBe('2026-03-18');
  });

  describe.each(TIME_ZONES)('in %s', (timeZone) => {
    it.each([
      ['2025-12-29', '2026-W01'],
      ['2026-12-31', '2026-W53'],
      ['2027-01-03', '2026-W53'],
      ['2027-01-04', '2027-W01'],
    ])('puts a weekly tick on %s in %s', (date, expectedKey) => {
      setTimeZone(timeZone);

      expect(getPeriodKey('weekly', date)).toBe(expectedKey);
    });
  });
});

describe('summarizeDailyProgress', () => {
  it('omits a routine that has no items', () => {
    const items = [{ routineId: 'evening', done: true }];

    const { routines } = summarizeDailyProgress(items, { isPeriodDay: true, isEvening: false });

    expect(routines).toEqual([{ kind: 'evening', doneCount: 1, totalCount: 1 }]);
  });

  it.each([
    ['morning', false],
    ['evening', true],
  ])('takes nextItem from the %s routine when isEvening is %s', (expectedKind, isEvening) => {
    const items = [
      { routineId: 'evening', done: false },
      { routineId: 'morning', done: false },
    ];

    const { nextItem } = summarizeDailyProgress(items, { isPeriodDay: false, isEvening });

    expect(nextItem.routineId).toBe(expectedKind);
  });

  it('has no nextItem when only a weekly item is pending', () => {
    const items = [
      { routineId: 'morning', done: true },
      { routineId: 'weekly', done: false },
    ];

    const { nextItem } = summarizeDailyProgress(items, { isPeriodDay: false, isEvening: false });

    expect(nextItem).toBeNull();
  });
});

describe('moveItem', () => {
  it.each([
    [0, 2, ['b', 'c', 'a']],
    [2, 0, ['c', 'a', 'b']],
    [1, 1, ['a', 'b', 'c']],
  ])('moves index %i to index %i', (fromIndex, toIndex, expectedItems) => {
    expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expectedItems);
  });
});
