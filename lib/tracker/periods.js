// A period is `{ id, startDate, endDate, lastConfirmedDate }`, and the last two can be null.
// Unless stated otherwise, a `periods` parameter is sorted by ascending start date.

import { addDaysToDate, countDaysInRange, isDateInRange } from '@/lib/dates';

/** A period with no end date extends past this day only through `lastConfirmedDate`. */
const MAX_UNCONFIRMED_DAYS = 10;
const LONG_PERIOD_THRESHOLD_DAYS = 14;

/** Returns the latest period if it has no end date, or else `null`. */
export function getOpenPeriod(periods) {
  const latestPeriod = periods.at(-1);
  return latestPeriod && !latestPeriod.endDate ? latestPeriod : null;
}

/** Returns the dates that no other period may use. The result does not depend on today. */
export function getReservedRange({ startDate, endDate, lastConfirmedDate }) {
  if (endDate) {
    return { startDate, endDate };
  }
  const unconfirmedEndDate = addDaysToDate(startDate, MAX_UNCONFIRMED_DAYS - 1);
  const isConfirmedLater = Boolean(lastConfirmedDate) && lastConfirmedDate > unconfirmedEndDate;
  return { startDate, endDate: isConfirmedLater ? lastConfirmedDate : unconfirmedEndDate };
}

/** Returns the first of `otherPeriods` (in any order) that overlaps `period`, or `undefined`. */
export function findOverlappingPeriod(period, otherPeriods) {
  const range = getReservedRange(period);
  return otherPeriods.find((otherPeriod) => {
    const otherRange = getReservedRange(otherPeriod);
    return range.startDate <= otherRange.endDate && otherRange.startDate <= range.endDate;
  });
}

/** Like `findOverlappingPeriod`, but skips the stored version of `period`, which has the same id. */
export function findConflictingPeriod(period, storedPeriods) {
  return findOverlappingPeriod(
    period,
    storedPeriods.filter(({ id }) => id !== period.id),
  );
}

/** Returns the dates that the app shows as period days. `period` must be an element of `periods`. */
export function getPeriodDateRange(period, periods, today) {
  const { startDate, endDate, lastConfirmedDate } = period;
  if (period !== getOpenPeriod(periods)) {
    return { startDate, endDate: endDate ?? lastConfirmedDate ?? startDate };
  }
  // A clock change can put a stored start date after `today`.
  if (today < startDate) {
    return { startDate, endDate: startDate };
  }
  const reservedRange = getReservedRange(period);
  return today < reservedRange.endDate ? { startDate, endDate: today } : reservedRange;
}

/** Counts the start date as day 1. Returns 1 for an earlier `date`, which a clock change can cause. */
export function getDayNumber(period, date) {
  return Math.max(countDaysInRange({ startDate: period.startDate, endDate: date }), 1);
}

export function findPeriodOnDate(date, periods, today) {
  return periods.find((period) => isDateInRange(date, getPeriodDateRange(period, periods, today)));
}

export function isConfirmationDue(openPeriod, today) {
  return today > getReservedRange(openPeriod).endDate;
}

/** Returns the recorded length of `period` if it exceeds LONG_PERIOD_THRESHOLD_DAYS, or else `null`. */
export function getLongPeriodDayCount(period) {
  const dayCount = getDayNumber(
    period,
    period.endDate ?? period.lastConfirmedDate ?? period.startDate,
  );
  return dayCount > LONG_PERIOD_THRESHOLD_DAYS ? dayCount : null;
}
