import { countDaysBetween } from '@/lib/dates';
import { findPeriodOnDate, getPeriodDateRange, getReservedRange } from '@/lib/tracker/periods';

const PERIOD_FLOWS = ['light', 'medium', 'heavy'];
const MAX_EXTENSION_DAYS = 2;

function canExtendForward(period, date, periods, today) {
  const { endDate } = getPeriodDateRange(period, periods, today);
  // A new period could not start on a date that `period` reserves.
  return (
    countDaysBetween(endDate, date) <= MAX_EXTENSION_DAYS ||
    date <= getReservedRange(period).endDate
  );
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
  if (nextPeriod && countDaysBetween(date, nextPeriod.startDate) <= MAX_EXTENSION_DAYS) {
    return extendBackward(nextPeriod, date);
  }
  return { startDate: date, endDate: null };
}
