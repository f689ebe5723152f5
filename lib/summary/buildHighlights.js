import { countDaysBetween } from '@/lib/dates';
import { formatCount, formatDateWithYear } from '@/lib/format';
import { getMean } from '@/lib/statistics';

function buildLatestPeriodHighlight({ startDate }, today) {
  const elapsedDayCount = countDaysBetween(startDate, today);
  return {
    label: 'Last period started',
    value: formatDateWithYear(startDate),
    // A clock change can make the count negative.
    detail: elapsedDayCount > 0 ? `${formatCount(elapsedDayCount, 'day')} ago` : '',
  };
}

function buildLengthHighlight(label, dayCounts) {
  if (dayCounts.length === 0) {
    return { label, value: 'Not known', detail: 'Not enough logged yet' };
  }
  return {
    label,
    value: formatCount(Math.round(getMean(dayCounts)), 'day'),
    detail: `Shortest ${Math.min(...dayCounts)}, longest ${Math.max(...dayCounts)}`,
  };
}

/**
 * Returns `[{ label, value, detail }]` for `entries` of `buildHistoryEntry`. Unlike the estimate, the
 * statistics include every cycle, because the outliers are what a clinician looks for.
 */
export function buildHighlights(entries, today) {
  if (entries.length === 0) {
    return [];
  }
  const cycleLengths = entries
    .map((entry) => entry.cycleLengthDays)
    .filter((dayCount) => dayCount !== null);
  const periodLengths = entries
    .filter((entry) => entry.period.endDate)
    .map((entry) => entry.periodDayCount);

  return [
    buildLatestPeriodHighlight(entries[0].period, today),
    buildLengthHighlight('Average cycle', cycleLengths),
    buildLengthHighlight('Average period', periodLengths),
  ];
}
