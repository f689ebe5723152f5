import { DISCOMFORT_LABELS, FLOW_LABELS } from '@/constants/dayLog';
import { EDUCATION_NOTICE } from '@/constants/notices';
import { addDaysToDate } from '@/lib/dates';
import { formatCount, formatIsoString, formatShortDate } from '@/lib/format';
import { getMean } from '@/lib/statistics';
import { buildCycleHistory } from '@/lib/tracker/history';
import { formatPeriodDates, formatPeriodLength } from '@/lib/tracker/labels';
import { getPeriodDateRange } from '@/lib/tracker/periods';

const SUMMARY_DAY_COUNT = 365;
const MISSING_VALUE = '–';

export function getSummaryRange(today) {
  return { startDate: addDaysToDate(today, 1 - SUMMARY_DAY_COUNT), endDate: today };
}

function formatDays(dayCount) {
  return dayCount === null ? MISSING_VALUE : formatCount(dayCount, 'day');
}

function buildStatisticRow(label, getStatistic, samples) {
  return [
    label,
    ...samples.map((values) => formatDays(values.length > 0 ? getStatistic(values) : null)),
  ];
}

// Unlike the estimate, these include every cycle: the outliers are what a clinician looks for.
function buildStatisticsTable(entries) {
  const samples = [
    entries.filter(({ period }) => period.endDate).map((entry) => entry.periodDayCount),
    entries.map((entry) => entry.cycleLengthDays).filter((dayCount) => dayCount !== null),
  ];
  const rows = [
    buildStatisticRow('Shortest', (values) => Math.min(...values), samples),
    buildStatisticRow('Longest', (values) => Math.max(...values), samples),
    buildStatisticRow('Average', (values) => Math.round(getMean(values)), samples),
  ];
  return {
    title: 'At a glance',
    columns: ['Length', 'Period', 'Cycle'],
    rows: entries.length > 0 ? rows : [],
  };
}

function buildPeriodTable(entries, today) {
  const rows = entries.map((entry) => [
    formatPeriodDates(entry.period, today),
    formatPeriodLength(entry),
    formatDays(entry.cycleLengthDays),
  ]);
  return { title: 'Periods', columns: ['Dates', 'Period', 'Cycle'], rows };
}

function buildCountTable(title, labels, values) {
  const rows = Object.entries(labels)
    .filter(([key]) => values.includes(key))
    .map(([key, label]) => [label, formatDays(values.filter((value) => value === key).length)]);
  return { title, rows };
}

/**
 * Returns the text that both the screen and the PDF show. `dayLogs` must be those of
 * `getSummaryRange(today)`. A table is `{ title, columns?, rows }` and a list is `{ title, items }`.
 */
export function buildSummary({ periods, dayLogs, questions, includesNotes, today }) {
  const { startDate, endDate } = getSummaryRange(today);
  const entries = buildCycleHistory(periods, today).filter(
    ({ period }) => getPeriodDateRange(period, periods, today).endDate >= startDate,
  );
  const noteLogs = includesNotes ? dayLogs.filter((dayLog) => dayLog.note !== '') : [];

  const tables = [
    buildStatisticsTable(entries),
    buildPeriodTable(entries, today),
    buildCountTable(
      'Days by flow',
      FLOW_LABELS,
      dayLogs.map((dayLog) => dayLog.flow),
    ),
    buildCountTable(
      'Days by discomfort',
      DISCOMFORT_LABELS,
      dayLogs.flatMap((dayLog) => dayLog.discomforts),
    ),
  ];
  const lists = [
    { title: 'Questions to ask', items: questions.map((question) => question.text) },
    {
      title: 'Notes',
      items: noteLogs.map(({ date, note }) => `${formatShortDate(date, today)}: ${note}`),
    },
  ];

  return {
    title: 'Period summary',
    subtitle: [startDate, endDate].map((date) => formatIsoString(date, 'd MMMM yyyy')).join(' to '),
    tables: tables.filter((table) => table.rows.length > 0),
    lists: lists.filter((list) => list.items.length > 0),
    notice: `Logged by the person who uses this app. Some days may be missing. ${EDUCATION_NOTICE}`,
  };
}
