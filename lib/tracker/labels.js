import { formatCount, formatDateRange, formatShortDate } from '@/lib/format';

export function formatPeriodDates(period, today) {
  return period.endDate
    ? formatDateRange(period, today)
    : `From ${formatShortDate(period.startDate, today)}`;
}

/** Takes the result of `buildHistoryEntry`. */
export function formatPeriodLength({ period, periodDayCount, isOpen }) {
  if (period.endDate) {
    return formatCount(periodDayCount, 'day');
  }
  return isOpen ? 'No end logged yet' : 'End not recorded';
}
