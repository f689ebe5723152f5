import { buildSummary } from '@/lib/summary/buildSummary';
import { renderSummaryHtml } from '@/lib/summary/renderSummaryHtml';
import { buildDayLog, buildPeriod } from '@/test/builders/tracker';

function createSummary(overrides) {
  return buildSummary({
    periods: [],
    dayLogs: [],
    questions: [],
    options: { includesQuestions: true, includesNotes: true },
    today: '2026-06-01',
    ...overrides,
  });
}

function getTableRows(summary, title) {
  return summary.countTables.find((table) => table.title === title).rows;
}

describe('buildSummary', () => {
  const periods = [
    buildPeriod('2026-01-01', '2026-01-04'),
    buildPeriod('2026-01-29'),
    buildPeriod('2026-05-26', '2026-05-31'),
  ];

  it('lists the dates, length and cycle length of each period', () => {
    expect(createSummary({ periods }).periodRows).toMatchObject([
      { dates: '26 May 2026 – 31 May 2026', periodLength: '6 days', cycleLength: 'Day 7 so far' },
      { dates: 'From 29 Jan 2026', periodLength: 'End not recorded', cycleLength: '117 days' },
      { dates: '1 Jan 2026 – 4 Jan 2026', periodLength: '4 days', cycleLength: '28 days' },
    ]);
  });

  it('scales the bars to the longest cycle', () => {
    expect(createSummary({ periods }).periodRows[2]).toMatchObject({
      periodRatio: 4 / 117,
      cycleRatio: 28 / 117,
    });
  });

  it('includes a cycle over 60 days in the statistics', () => {
    expect(createSummary({ periods }).highlights).toContainEqual({
      label: 'Average cycle',
      value: '73 days',
      detail: 'Shortest 28, longest 117',
    });
  });

  it('excludes a period with no end from the period statistics', () => {
    expect(createSummary({ periods }).highlights).toContainEqual({
      label: 'Average period',
      value: '5 days',
      detail: 'Shortest 4, longest 6',
    });
  });

  it('has no averages for one open period', () => {
    const { highlights } = createSummary({ periods: [buildPeriod('2026-05-30')] });

    expect(highlights.map(({ value }) => value)).toEqual(['30 May 2026', 'Not known', 'Not known']);
  });

  it.each([
    ['2026-06-01', '6 days ago'],
    ['2026-05-25', ''],
  ])('on %s, describes a latest start on 26 May as %p', (today, expectedDetail) => {
    expect(createSummary({ periods, today }).highlights[0].detail).toBe(expectedDetail);
  });

  it('omits a period that ended over 12 months ago', () => {
    const summary = createSummary({ periods: [buildPeriod('2025-05-28', '2025-06-01')] });

    expect(summary.periodRows).toEqual([]);
  });

  it('counts days by flow', () => {
    const dayLogs = ['heavy', 'light', 'none', 'heavy'].map((flow) => buildDayLog({ flow }));

    expect(getTableRows(createSummary({ dayLogs }), 'Days by flow')).toEqual([
      { label: 'Light', value: '1 day', ratio: 0.5 },
      { label: 'Heavy', value: '2 days', ratio: 1 },
    ]);
  });

  it('counts days by discomfort', () => {
    const dayLogs = [
      buildDayLog({ discomforts: ['cramps', 'headache'] }),
      buildDayLog({ discomforts: ['cramps'] }),
    ];

    expect(getTableRows(createSummary({ dayLogs }), 'Days by discomfort')).toEqual([
      { label: 'Cramps', value: '2 days', ratio: 1 },
      { label: 'Headache', value: '1 day', ratio: 0.5 },
    ]);
  });
});

describe('renderSummaryHtml', () => {
  it.each([
    ['a question', { questions: [{ text: '<img src="x"> & more' }] }],
    ['a note', { dayLogs: [buildDayLog({ note: '<img src="x"> & more' })] }],
  ])('escapes markup in %s', (_, overrides) => {
    expect(renderSummaryHtml(createSummary(overrides))).toContain(
      '&#60;img src=&#34;x&#34;&#62; &#38; more',
    );
  });
});
