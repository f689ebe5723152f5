import { buildTimestamp, getCyclicValue } from '@/dev/samples/values';

const DAYS_SINCE_LATEST_START = 17;
const CYCLE_LENGTHS = [28, 30, 26, 29, 27];
const PERIOD_LENGTHS = [5, 5, 4, 6, 5];

const PERIOD_DAY_LOGS = [
  { flow: 'light', discomforts: ['cramps'], note: '' },
  {
    flow: 'medium',
    discomforts: ['cramps', 'tiredness'],
    note: 'Hot water bottle helped after PE today.',
  },
  { flow: 'heavy', discomforts: ['back_ache'], note: '' },
  { flow: 'light', discomforts: [], note: '' },
];
const OTHER_DAY_LOG = { flow: 'none', discomforts: ['headache'], note: 'Went to bed early.' };

export function buildTrackerRecords({ dates, isDailyUse }) {
  const loggedDates = dates.filter((_, daysAgo) => isDailyUse || daysAgo % 23 === 6);
  const dayLogsByDate = new Map(loggedDates.map((date) => [date, OTHER_DAY_LOG]));
  const periods = [];

  let daysAgo = DAYS_SINCE_LATEST_START;
  while (daysAgo < dates.length) {
    const index = periods.length;
    periods.push({
      startDate: dates[daysAgo],
      endDate: dates[daysAgo - getCyclicValue(PERIOD_LENGTHS, index) + 1],
      createdAt: buildTimestamp(dates[daysAgo], '08:00'),
    });
    for (const [dayIndex, log] of PERIOD_DAY_LOGS.entries()) {
      dayLogsByDate.set(dates[daysAgo - dayIndex], log);
    }
    daysAgo += getCyclicValue(CYCLE_LENGTHS, index);
  }

  const dayLogs = [...dayLogsByDate].map(([date, log]) => ({
    date,
    ...log,
    updatedAt: buildTimestamp(date, '19:00'),
  }));
  return { periods, dayLogs };
}
