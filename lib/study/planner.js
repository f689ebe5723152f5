import { daysInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import { UPCOMING_DAY_COUNT } from '@/constants/study';
import { addDaysToDate, countDaysBetween, getLocalDate, listDatesInRange } from '@/lib/dates';
import { formatIsoString, formatShortDate } from '@/lib/format';

const WEEKDAY_INDEXES = { sunday: 0, monday: 1 };
const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const TASK_GROUP_IDS = ['overdue', 'today', 'later', 'undated', 'done'];

function getTaskGroupId({ due, done }, today) {
  if (done) {
    return 'done';
  }
  if (due === null) {
    return 'undated';
  }
  if (due === today) {
    return 'today';
  }
  return due < today ? 'overdue' : 'later';
}

/** Returns the non-empty groups in display order, as `[{ id, tasks }]`. Tasks keep their order. */
export function groupTasks(tasks, today) {
  return TASK_GROUP_IDS.map((id) => ({
    id,
    tasks: tasks.filter((task) => getTaskGroupId(task, today) === id),
  })).filter((group) => group.tasks.length > 0);
}

/** Returns the week that contains `date`. `weekStart` is 'monday' or 'sunday'. */
export function getWeekRange(date, weekStart) {
  const weekStartsOn = WEEKDAY_INDEXES[weekStart];
  const startDate = getLocalDate(startOfWeek(parseISO(date), { weekStartsOn }));
  return { startDate, endDate: addDaysToDate(startDate, daysInWeek - 1) };
}

/** Returns the range of UPCOMING_DAY_COUNT days that starts on `today`. */
export function getUpcomingRange(today) {
  return { startDate: today, endDate: addDaysToDate(today, UPCOMING_DAY_COUNT - 1) };
}

/** Returns `{ date, taskCount }` for each date of `range`. `dueDates` has one element for each task. */
export function countTasksByDate(dueDates, range) {
  return listDatesInRange(range).map((date) => ({
    date,
    taskCount: dueDates.filter((dueDate) => dueDate === date).length,
  }));
}

function formatDueDate(due, today) {
  const relativeName = RELATIVE_DAY_NAMES[countDaysBetween(today, due)];
  return relativeName ?? `${formatIsoString(due, 'EEE')} ${formatShortDate(due, today)}`;
}

/** Returns "Maths · Due tomorrow", without any part that is `null`. */
export function formatTaskDetails({ subject, due }, today) {
  return [subject, due && `Due ${formatDueDate(due, today)}`].filter(Boolean).join(' · ');
}
