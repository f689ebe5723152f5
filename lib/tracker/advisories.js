// The thresholds are the referral criteria for adolescents that the linked checker answers give.

import { addDaysToDate, countDaysBetween, listDatesInRange } from '@/lib/dates';
import { listRecentCycleLengths } from '@/lib/tracker/history';
import { findPeriodOnDate, getPeriodDateRange } from '@/lib/tracker/periods';

const LONG_GAP_DAYS = 90;
const MAX_USUAL_PERIOD_DAYS = 7;
const MIN_USUAL_CYCLE_DAYS = 21;
const MAX_USUAL_CYCLE_DAYS = 45;
const RECENT_CYCLE_COUNT = 3;
const MIN_UNUSUAL_CYCLE_COUNT = 2;

function countUnusualCycles(periods) {
  return listRecentCycleLengths(periods, RECENT_CYCLE_COUNT).filter(
    (dayCount) => dayCount < MIN_USUAL_CYCLE_DAYS || dayCount > MAX_USUAL_CYCLE_DAYS,
  ).length;
}

// Counts covered dates, because continuous bleeding can be stored as several adjoining periods.
function hasProlongedBleeding(periods, today) {
  const { endDate } = getPeriodDateRange(periods.at(-1), periods, today);
  const startDate = addDaysToDate(endDate, -MAX_USUAL_PERIOD_DAYS);
  return listDatesInRange({ startDate, endDate }).every((date) =>
    findPeriodOnDate(date, periods, today),
  );
}

/** Returns the key in TRACKER_ADVISORIES with the highest priority that applies, or `null`. */
export function getAdvisoryKey(periods, today) {
  const latestPeriod = periods.at(-1);
  if (!latestPeriod) {
    return null;
  }
  if (countDaysBetween(latestPeriod.startDate, today) >= LONG_GAP_DAYS) {
    return 'longGap';
  }
  if (hasProlongedBleeding(periods, today)) {
    return latestPeriod.endDate ? 'longPeriod' : 'longOpenPeriod';
  }
  return countUnusualCycles(periods) >= MIN_UNUSUAL_CYCLE_COUNT ? 'unusualCycles' : null;
}
