import { listRecentValidCycleLengths, SAMPLE_SIZE } from '@/lib/cycle';
import { countDaysBetween, countDaysInRange } from '@/lib/dates';
import { getMedian } from '@/lib/statistics';
import { getOpenPeriod, getPeriodDateRange } from '@/lib/tracker/periods';

const MISSED_LOG_RATIO = 1.6;
const MIN_BASELINE_CYCLE_COUNT = 2;
const MAX_REGULAR_SPREAD_DAYS = 7;

export function listRecentCycleLengths(periods, cycleCount) {
  const recentPeriods = periods.slice(-(cycleCount + 1));
  return recentPeriods
    .slice(1)
    .map((period, index) => countDaysBetween(recentPeriods[index].startDate, period.startDate));
}

function isMissedLogLikely(cycleLengthDays, baselinePeriods) {
  const baselineLengths = listRecentValidCycleLengths(baselinePeriods);
  return (
    baselineLengths.length >= MIN_BASELINE_CYCLE_COUNT &&
    cycleLengthDays / getMedian(baselineLengths) >= MISSED_LOG_RATIO
  );
}

/** `period` must be an element of `periods`. The latest one has a null `cycleLengthDays`. */
export function buildHistoryEntry(period, periods, today) {
  const nextIndex = periods.indexOf(period) + 1;
  const nextPeriod = periods[nextIndex];
  const cycleLengthDays = nextPeriod
    ? countDaysBetween(period.startDate, nextPeriod.startDate)
    : null;
  return {
    id: period.id,
    period,
    isOpen: period === getOpenPeriod(periods),
    periodDayCount: countDaysInRange(getPeriodDateRange(period, periods, today)),
    cycleLengthDays,
    isMissedLogLikely:
      cycleLengthDays !== null && isMissedLogLikely(cycleLengthDays, periods.slice(0, nextIndex)),
  };
}

/** Returns the entries of the latest `entryCount` periods, the latest first. */
export function buildRecentHistory(periods, today, entryCount) {
  return periods
    .slice(-entryCount)
    .map((period) => buildHistoryEntry(period, periods, today))
    .reverse();
}

/** Returns `{ minDays, maxDays }` of the recent cycles, valid or not, or `null` if they are regular. */
export function getIrregularCycleRange(periods) {
  const lengths = listRecentCycleLengths(periods, SAMPLE_SIZE);
  const minDays = Math.min(...lengths);
  const maxDays = Math.max(...lengths);
  return maxDays - minDays > MAX_REGULAR_SPREAD_DAYS ? { minDays, maxDays } : null;
}
