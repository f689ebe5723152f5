// A "date" is a local calendar day as a YYYY-MM-DD string, so dates compare with < and >.
// A "month" is a YYYY-MM string.

import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/** Returns the local date of `instant`, which is a Date or a timestamp in milliseconds. */
export function getLocalDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

export function addDaysToDate(date, dayCount) {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns `endDate` minus `startDate` in calendar days, regardless of daylight saving time. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Counts the days of a range, including both ends. */
export function countDaysInRange({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listDatesInRange(range) {
  return Array.from({ length: countDaysInRange(range) }, (_, index) =>
    addDaysToDate(range.startDate, index),
  );
}

export function isDateInRange(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}

/** Returns a copy of `ranges` by ascending `startDate`. */
export function sortByStartDate(ranges) {
  return [...ranges].sort((first, second) => (first.startDate < second.startDate ? -1 : 1));
}

export function getMonth(date) {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMonthsToMonth(month, monthCount) {
  return getMonth(getLocalDate(addMonths(parseISO(month), monthCount)));
}

export function getMonthRange(month) {
  return { startDate: `${month}-01`, endDate: getLocalDate(lastDayOfMonth(parseISO(month))) };
}

export function getMillisecondsUntilMidnight(nowMs) {
  return startOfDay(addDays(nowMs, 1)).getTime() - nowMs;
}
