import { formatTaskDetails, getWeekRange, groupTasks } from '@/lib/study/planner';
import { buildStudyTask } from '@/test/builders/study';

const TODAY = '2026-03-18';

describe('groupTasks', () => {
  it.each([
    [{ due: '2026-03-17' }, 'overdue'],
    [{ due: '2026-03-18' }, 'today'],
    [{ due: '2026-03-19' }, 'later'],
    [{ due: null }, 'undated'],
    [{ due: '2026-03-17', done: true }, 'done'],
  ])('puts %j in the %s group', (fields, expectedId) => {
    const task = buildStudyTask(fields);

    expect(groupTasks([task], TODAY)).toEqual([{ id: expectedId, tasks: [task] }]);
  });
});

describe('getWeekRange', () => {
  it.each([
    ['monday', { startDate: '2026-03-16', endDate: '2026-03-22' }],
    ['sunday', { startDate: '2026-03-22', endDate: '2026-03-28' }],
  ])('finds the week of Sunday 22 March when weeks start on %s', (weekStart, expectedRange) => {
    expect(getWeekRange('2026-03-22', weekStart)).toEqual(expectedRange);
  });
});

describe('formatTaskDetails', () => {
  it.each([
    [{ subject: 'Maths', due: '2026-03-19' }, 'Maths · Due tomorrow'],
    [{ subject: 'Maths', due: null }, 'Maths'],
    [{ subject: null, due: '2026-03-18' }, 'Due today'],
    [{ subject: null, due: '2026-03-17' }, 'Due yesterday'],
    [{ subject: null, due: '2026-03-20' }, 'Due Fri 20 Mar'],
    [{ subject: null, due: '2027-01-04' }, 'Due Mon 4 Jan 2027'],
    [{ subject: null, due: null }, ''],
  ])('formats %j as "%s"', (task, expectedText) => {
    expect(formatTaskDetails(task, TODAY)).toBe(expectedText);
  });
});
