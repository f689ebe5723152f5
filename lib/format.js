import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getMonth } from '@/lib/dates';

/** Formats an ISO month, date or timestamp in local time with a date-fns `pattern`. */
export function formatIsoString(isoString, pattern) {
  return format(parseISO(isoString), pattern);
}

function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

function formatWithOptionalYear(date, today, pattern) {
  return formatIsoString(date, isSameYear(date, today) ? pattern : `${pattern} yyyy`);
}

/** Returns "2 Mar", with the year if it differs from the year of `today`. */
export function formatShortDate(date, today) {
  return formatWithOptionalYear(date, today, 'd MMM');
}

/** Returns "2 Mar 2026", for text that can be read in a later year, such as a PDF. */
export function formatDateWithYear(date) {
  return formatIsoString(date, 'd MMM yyyy');
}

/** Returns "2 March", with the year if it differs from the year of `today`. */
export function formatLongDate(date, today) {
  return formatWithOptionalYear(date, today, 'd MMMM');
}

/** Returns "Tuesday 2 March", with the year if it differs from the year of `today`. */
export function formatFullDate(date, today) {
  return formatWithOptionalYear(date, today, 'EEEE d MMMM');
}

/** Returns "1 – 5 Mar" or "26 Mar – 1 Apr", with the end year if it differs from that of `today`. */
export function formatDateRange({ startDate, endDate }, today) {
  const endText = formatShortDate(endDate, today);
  if (startDate === endDate) {
    return endText;
  }
  const startPattern = getMonth(startDate) === getMonth(endDate) ? 'd' : 'd MMM';
  return `${formatIsoString(startDate, startPattern)} – ${endText}`;
}

/** Returns "1 day" or "2 days". `noun` must have a regular plural. */
export function formatCount(count, noun) {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}
