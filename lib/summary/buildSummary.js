import { DISCOMFORT_LABELS, FLOW_LABELS } from '@/constants/dayLog';
import { addDaysToDate } from '@/lib/dates';
import { formatCount, formatDateWithYear } from '@/lib/format';
import { buildHighlights } from '@/lib/summary/buildHighlights';
import { buildHistoryEntry } from '@/lib/tracker/history';
import { formatPeriodLength } from '@/lib/tracker/labels';
import { getDayNumber, getPeriodDateRange } from '@/lib/tracker/periods';

const SUMMARY_DAY_COUNT = 365;

export function getSummaryRange(today) {
  return { startDate: addDaysToDate(today, 1 - SUMMARY_DAY_COUNT), endDate: today };
}

function formatRangeWithYears({ startDate, endDate }) {
  return endDate
    ? `${formatDateWithYear(startDate)} – ${formatDateWithYear(endDate)}`
    : `From ${formatDateWithYear(startDate)}`;
}

function buildPeriodRows(entries, today) {
  const cycleDayCounts = entries.map(
    (entry) => entry.cycleLengthDays ?? getDayNumber(entry.period, today),
  );
  const maxDayCount = Math.max(...cycleDayCounts, ...entries.map((entry) => entry.periodDayCount));

  return entries.map((entry, index) => ({
    dates: formatRangeWithYears(entry.period),
    periodLength: formatPeriodLength(entry),
    cycleLength:
      entry.cycleLengthDays === null
        ? `Day ${cycleDayCounts[index]} so far`
        : formatCount(entry.cycleLengthDays, 'day'),
    periodRatio: entry.periodDayCount / maxDayCount,
    cycleRatio: cycleDayCounts[index] / maxDayCount,
  }));
}

function buildCountTable(title, labels, values) {
  const counts = Object.entries(labels)
    .map(([key, label]) => ({ label, count: values.filter((value) => value === key).length }))
    .filter(({ count }) => count > 0);
  const maxCount = Math.max(...counts.map(({ count }) => count));
  const rows = counts.map(({ label, count }) => ({
    label,
    value: formatCount(count, 'day'),
    ratio: count / maxCount,
  }));
  return { title, rows };
}

function buildCountTables(dayLogs) {
  // 'none' is the form's default, so it does not show that the user recorded a flow.
  const flows = dayLogs.map((dayLog) => dayLog.flow).filter((flow) => flow !== 'none');
  const discomforts = dayLogs.flatMap((dayLog) => dayLog.discomforts);
  return [
    buildCountTable('Days by flow', FLOW_LABELS, flows),
    buildCountTable('Days by discomfort', DISCOMFORT_LABELS, discomforts),
  ].filter((table) => table.rows.length > 0);
}

function buildNotes(dayLogs) {
  return dayLogs
    .filter((dayLog) => dayLog.note !== '')
    .map(({ id, date, note }) => ({ id, date: formatDateWithYear(date), text: note }));
}

/**
 * Returns the formatted values that both the screen and the PDF show. `dayLogs` must be those of
 * `getSummaryRange(today)`. Each ratio is the length of a bar, from 0 to 1.
 */
export function buildSummary({ periods, dayLogs, questions, options, today }) {
  const range = getSummaryRange(today);
  const entries = periods
    .filter((period) => getPeriodDateRange(period, periods, today).endDate >= range.startDate)
    .map((period) => buildHistoryEntry(period, periods, today))
    .reverse();

  return {
    dates: formatRangeWithYears(range),
    highlights: buildHighlights(entries, today),
    periodRows: buildPeriodRows(entries, today),
    countTables: buildCountTables(dayLogs),
    questions: options.includesQuestions ? questions : [],
    notes: options.includesNotes ? buildNotes(dayLogs) : [],
  };
}
