import { buildFeelingsRecords } from '@/dev/samples/feelings';
import { buildLearnRecords } from '@/dev/samples/learn';
import { buildRoutineRecords } from '@/dev/samples/routines';
import { buildStudyRecords } from '@/dev/samples/study';
import { buildTrackerRecords } from '@/dev/samples/tracker';
import { addDaysToDate } from '@/lib/dates';

/** With `isDailyUse`, every feature has records for every day. */
export const SAMPLE_PROFILES = {
  typical: { dayCount: 183, isDailyUse: false },
  '1-year': { dayCount: 365, isDailyUse: true },
  '10-years': { dayCount: 3650, isDailyUse: true },
};

/** Returns `{ tableName: records }`. The result depends only on the arguments. */
export function buildSampleRecords({ dayCount, isDailyUse }, today) {
  // `dates[n]` is the date `n` days before `today`.
  const dates = Array.from({ length: dayCount }, (_, daysAgo) => addDaysToDate(today, -daysAgo));
  const options = { dates, isDailyUse };
  return {
    ...buildTrackerRecords(options),
    ...buildLearnRecords(options),
    ...buildRoutineRecords(options),
    ...buildFeelingsRecords(options),
    ...buildStudyRecords(options),
  };
}
