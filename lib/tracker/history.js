import { isValidCycleLength, SAMPLE_SIZE } from '@/lib/cycle';
import { countDaysBetween, countDaysInRange } from '@/lib/dates';
import { getMedian } from '@/lib/statistics';
import { getOpenPeriod, getPeriodDateRange } from '@/lib/tracker/periods';

const MISSED_LOG_RATIO = 1.6;
const MIN_BASELINE_CYCLE_COUNT = 2;
const MAX_REGULAR_SPREAD_DAYS = 7;

/** The element at index N is the length of the cycle that `periods[N]` starts. */
function listCycleLengths(periods) {
  return periods
    .slice(1)
    .map((period, index) => countDaysBetween(periods[index].startDate, period.startDate));
}

export function listRecentCycleLengths(periods, cycleCount) {
  return listCycleLengths(periods.slice(-(cycleCount + 1)));
}

function isMissedLogLikely(cycleLengths, index) {
  const baselineLengths = cycleLengths
    .slice(0, index)
    .filter(isValidCycleLength)
    .slice(-SAMPLE_SIZE);
  return (
    baselineLengths.length >= MIN_BASELINE_CYCLE_COUNT &&
    cycleLengths[index] / getMedian(baselineLengths) >= MISSED_LOG_RATIO
  );
}

/** Returns one entry for each period, the latest first. The latest has a null `cycleLengthDays`. */
export function buildCycleHistory(periods, today) {
  const cycleLengths = listCycleLengths(periods);
  const entries = periods.map((period, index) => ({
    id: period.id,
    period,
    isOpen: period === getOpenPeriod(periods),
    periodDayCount: countDaysInRange(getPeriodDateRange(period, periods, today)),
    cycleLengthDays: cycleLengths[index] ?? null,
    isMissedLogLikely: index < cycleLengths.length && isMissedLogLikely(cycleLengths, index),
  }));
  return entries.reverse();
}

/** Returns `{ minDays, maxDays }` of the recent cycles, valid or not, or `null` if they are regular. */
export function getIrregularCycleRange(periods) {
  const lengths = listRecentCycleLengths(periods, SAMPLE_SIZE);
  const minDays = Math.min(...lengths);
  const maxDays = Math.max(...lengths);
  return maxDays - minDays > MAX_REGULAR_SPREAD_DAYS ? { minDays, maxDays } : null;
}
