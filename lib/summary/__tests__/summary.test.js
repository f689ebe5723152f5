import { buildSummary } from '@/lib/summary/buildSummary';
import { renderSummaryHtml } from '@/lib/summary/renderSummaryHtml';
import { buildDayLog, buildPeriod } from '@/test/builders/tracker';

function createSummary(options) {
  return buildSummary({
    periods: [],
    dayLogs: [],
    questions: [],
    includesNotes: false,
    today: '2026-06-01',
    ...options,
  });
}

function getTableRows(summary, title) {
  return summary.tables.find((table) => table.title === title).rows;
}

describe('buildSummary', () => {
  const periods = [
    buildPeriod('2026-01-01', '2026-01-04'),
    buildPeriod('2026-01-29'),
    buildPeriod('2026-05-26', '2026-05-31'),
  ];

  it('lists the dates, length and cycle length of each period', () => {
    expect(getTableRows(createSummary({ periods }), 'Periods')).toEqual([
      ['26 – 31 May', '6 days', '–'],
      ['From 29 Jan', 'End not recorded', '117 days'],
      ['1 – 4 Jan', '4 days', '28 days'],
    ]);
  });

  it('includes a cycle over 60 days in the statistics', () => {
    expect(getTableRows(createSummary({ periods }), 'At a glance')).toEqual([
      ['Shortest', '4 days', '28 days'],
      ['Longest', '6 days', '117 days'],
      ['Average', '5 days', '73 days'],
    ]);
  });

  it('omits a period that ended over 12 months ago', () => {
    const summary = createSummary({ periods: [buildPeriod('2025-05-28', '2025-06-01')] });

    expect(summary.tables).toEqual([]);
  });

  it('counts days by flow', () => {
    const dayLogs = ['heavy', 'light', 'heavy'].map((flow) => buildDayLog({ flow }));

    expect(getTableRows(createSummary({ dayLogs }), 'Days by flow')).toEqual([
      ['Light', '1 day'],
      ['Heavy', '2 days'],
    ]);
  });

  it('counts days by discomfort', () => {
    const dayLogs = [
      buildDayLog({ discomforts: ['cramps', 'headache'] }),
      buildDayLog({ discomforts: ['cramps'] }),
    ];

    expect(getTableRows(createSummary({ dayLogs }), 'Days by discomfort')).toEqual([
      ['Cramps', '2 days'],
      ['Headache', '1 day'],
    ]);
  });
});

describe('renderSummaryHtml', () => {
  it.each([
    ['a question', { questions: [{ text: '<img src="x"> & more' }] }],
    ['a note', { dayLogs: [buildDayLog({ note: '<img src="x"> & more' })], includesNotes: true }],
  ])('escapes markup in %s', (_, options) => {
    expect(renderSummaryHtml(createSummary(options))).toContain(
      '&#60;img src=&#34;x&#34;&#62; &#38; more',
    );
  });
});
