import { addDaysToDate, countDaysBetween, countDaysInRange, sortByStartDate } from '@/lib/dates';
import { getMean } from '@/lib/statistics';

export const MIN_CYCLE_DAYS = 15;
export const MAX_CYCLE_DAYS = 60;
/** The number of recent cycles or periods that a statistic uses. */
export const SAMPLE_SIZE = 6;
export const WINDOW_MARGIN_DAYS = 3;
const DEFAULT_PERIOD_DAYS = 5;
const PREDICTED_PERIOD_COUNT = 3;

export function isValidCycleLength(dayCount) {
  return dayCount >= MIN_CYCLE_DAYS && dayCount <= MAX_CYCLE_DAYS;
}

/** Returns the lengths of at most SAMPLE_SIZE valid cycles, the latest first. */
export function listRecentValidCycleLengths(sortedPeriods) {
  const lengths = [];
  for (let index = sortedPeriods.length - 1; index > 0 && lengths.length < SAMPLE_SIZE; index--) {
    const dayCount = countDaysBetween(
      sortedPeriods[index - 1].startDate,
      sortedPeriods[index].startDate,
    );
    if (isValidCycleLength(dayCount)) {
      lengths.push(dayCount);
    }
  }
  return lengths;
}

function getMeanPeriodLength(sortedPeriods) {
  const lengths = sortedPeriods
    .filter((period) => period.endDate)
    .slice(-SAMPLE_SIZE)
    .map(countDaysInRange);
  return lengths.length > 0 ? Math.round(getMean(lengths)) : DEFAULT_PERIOD_DAYS;
}

/** Estimates from `[{ startDate, endDate }]` in any order. Returns `null` if no cycle is valid. */
export function estimateNextPeriod(periods) {
  const sortedPeriods = sortByStartDate(periods);
  const cycleLengths = listRecentValidCycleLengths(sortedPeriods);
  if (cycleLengths.length === 0) {
    return null;
  }

  const cycleLengthDays = Math.round(getMean(cycleLengths));
  const startDate = addDaysToDate(sortedPeriods.at(-1).startDate, cycleLengthDays);
  return {
    startDate,
    windowStartDate: addDaysToDate(startDate, -WINDOW_MARGIN_DAYS),
    windowEndDate: addDaysToDate(startDate, WINDOW_MARGIN_DAYS),
    cycleLengthDays,
    periodLengthDays: Math.min(getMeanPeriodLength(sortedPeriods), cycleLengthDays - 1),
  };
}

export function listPredictedRanges({ startDate, cycleLengthDays, periodLengthDays }) {
  return Array.from({ length: PREDICTED_PERIOD_COUNT }, (_, index) => ({
    startDate: addDaysToDate(startDate, index * cycleLengthDays),
    endDate: addDaysToDate(startDate, index * cycleLengthDays + periodLengthDays - 1),
  }));
}

export function getEstimateWindow({ windowStartDate, windowEndDate }) {
  return { startDate: windowStartDate, endDate: windowEndDate };
}

/** Returns 'upcoming' before the estimate's window, 'due' inside it and 'late' after it. */
export function getEstimateStatus({ windowStartDate, windowEndDate }, today) {
  if (today < windowStartDate) {
    return 'upcoming';
  }
  return today <= windowEndDate ? 'due' : 'late';
}
