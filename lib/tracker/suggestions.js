import { countDaysBetween } from '@/lib/dates';
import { findPeriodOnDate, getPeriodDateRange, getReservedRange } from '@/lib/tracker/periods';

const PERIOD_FLOWS = ['light', 'medium', 'heavy'];
const MAX_EXTENSION_DAYS = 2;

function isWithinExtensionLimit(earlierDate, laterDate) {
  return countDaysBetween(earlierDate, laterDate) <= MAX_EXTENSION_DAYS;
}

function canExtendForward(period, date, periods, today) {
  const { endDate } = getPeriodDateRange(period, periods, today);
  // A new period could not start on a date that `period` reserves.
  return isWithinExtensionLimit(endDate, date) || date <= getReservedRange(period).endDate;
}

function extendForward(period, date) {
  return period.endDate ? { ...period, endDate: date } : { ...period, lastConfirmedDate: date };
}

function extendBackward(period, date) {
  // Without an end date, only `lastConfirmedDate` keeps the previous start date marked.
  const lastConfirmedDate = period.endDate ? null : (period.lastConfirmedDate ?? period.startDate);
  return { ...period, startDate: date, lastConfirmedDate };
}

/**
 * Returns a period that would cover the day log's `date`: an extended copy of an adjacent period, or
 * a new one with no id. Returns `null` if `flow` is below light or a period already covers `date`.
 */
export function suggestPeriodForDayLog({ date, flow }, periods, today) {
  if (!PERIOD_FLOWS.includes(flow) || findPeriodOnDate(date, periods, today)) {
    return null;
  }

  const previousPeriod = periods.findLast((period) => period.startDate < date);
  if (previousPeriod && canExtendForward(previousPeriod, date, periods, today)) {
    return extendForward(previousPeriod, date);
  }
  const nextPeriod = periods.find((period) => period.startDate > date);
  if (nextPeriod && isWithinExtensionLimit(date, nextPeriod.startDate)) {
    return extendBackward(nextPeriod, date);
  }
  return { startDate: date, endDate: null };
}

/**
 * Returns a copy of an adjacent period that also covers a new one, or `null` if none is within
 * MAX_EXTENSION_DAYS of it. The new period must overlap none of `periods`.
 */
export function suggestMergedPeriod({ startDate, endDate }, periods) {
  const previousPeriod = periods.findLast((period) => period.startDate < startDate);
  const lastRecordedDate = previousPeriod?.endDate ?? previousPeriod?.lastConfirmedDate;
  if (lastRecordedDate && isWithinExtensionLimit(lastRecordedDate, startDate)) {
    return { ...previousPeriod, endDate, lastConfirmedDate: endDate ? null : startDate };
  }
  const nextPeriod = periods.find((period) => period.startDate > startDate);
  if (endDate && nextPeriod && isWithinExtensionLimit(endDate, nextPeriod.startDate)) {
    return extendBackward(nextPeriod, startDate);
  }
  return null;
}
