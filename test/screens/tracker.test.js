import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/actions';
import { listMarkedDays, renderTracker } from '@/test/actions/tracker';
import { buildPeriod, buildPeriods } from '@/test/builders/tracker';
import { resumeAppAt } from '@/test/deviceEvents';
import { renderApp } from '@/test/renderApp';

const LATE_MESSAGE = 'Your period may be late; timing varies, especially in the first years.';
const MARCH_PERIODS = [
  buildPeriod('2026-03-01', '2026-03-03'),
  buildPeriod('2026-03-29', '2026-04-04'),
];

describe('empty state', () => {
  it('links to the first period guide', async () => {
    await renderTracker();

    await pressButton(/Your first period/);

    expect(screen).toHavePathname('/guides/first-period');
  });
});

describe('calendar', () => {
  it('marks predicted dates for the mean period length', async () => {
    await renderTracker({ today: '2026-04-10', periods: MARCH_PERIODS });

    expect(listMarkedDays('estimated period')).toEqual([26, 27, 28, 29, 30]);
  });

  it('marks the second predicted period in the next month', async () => {
    await renderTracker({ today: '2026-04-10', periods: MARCH_PERIODS });

    await pressButton('Next month');

    expect(listMarkedDays('estimated period')).toEqual([24, 25, 26, 27, 28]);
  });

  it('returns to the current month', async () => {
    await renderTracker({ today: '2026-04-10' });
    await pressButton('Previous month');

    await pressButton('Go to this month');

    expect(screen.getByText('April 2026')).toBeOnTheScreen();
  });

  it('moves today on return to the foreground', async () => {
    await renderTracker({ today: '2026-03-31' });

    await resumeAppAt('2026-04-02T08:00');

    expect(screen.getByLabelText('Thursday 2 April, today')).toBeOnTheScreen();
  });
});

describe('estimate card', () => {
  it('has no late message on the last day of the window', async () => {
    await renderTracker({ today: '2026-04-29', periods: MARCH_PERIODS });

    expect(screen.queryByText(LATE_MESSAGE)).not.toBeOnTheScreen();
  });

  it.each([
    ['2026-04-30', 'Around 26 April'],
    ['2027-04-26', 'Around 26 April 2026'],
  ])('on %s shows the late message with the original date', async (today, expectedText) => {
    await renderTracker({ today, periods: MARCH_PERIODS });

    expect(screen.getByText(LATE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['one start', ['2026-03-01'], /Once you’ve logged the start of your next period/],
    ['starts 14 days apart', ['2026-03-01', '2026-03-15'], /15 to 60 days apart/],
    ['starts 61 days apart', ['2026-01-01', '2026-03-03'], /15 to 60 days apart/],
  ])('explains why there is no estimate for %s', async (_, startDates, expectedText) => {
    await renderTracker({ periods: buildPeriods(startDates) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('explains the estimate from the latest start', async () => {
    await renderTracker({ periods: buildPeriods(['2026-03-01', '2026-03-29']) });

    await pressButton('How the estimate works');

    expect(screen.getByLabelText('How the estimate works')).toHaveTextContent(
      /29 March.*28 days.*26 April/,
    );
  });

  it('gives the range of irregular cycles', async () => {
    await renderTracker({ periods: buildPeriods(['2026-01-01', '2026-01-23', '2026-03-05']) });

    expect(screen.getByText(/Your cycles have been 22 to 41 days long\./)).toBeOnTheScreen();
  });
});

describe('cycle history', () => {
  it('says that a cycle of 10 days is not used for estimates', async () => {
    await renderTracker({ periods: buildPeriods(['2026-03-01', '2026-03-11']) });

    expect(screen.getByText(/not used for estimates/)).toBeOnTheScreen();
  });

  it.each([
    ['on the row and the estimate card while it is the latest', [], 2],
    ['only on the row once a later cycle exists', ['2026-05-21'], 1],
  ])('offers to add a missed log %s', async (_, laterStartDates, expectedCount) => {
    const periods = buildPeriods([
      '2026-01-01',
      '2026-01-29',
      '2026-02-26',
      '2026-04-23',
      ...laterStartDates,
    ]);

    await renderTracker({ today: '2026-05-22', periods });

    expect(screen.getAllByText('Missed logging one? Add it')).toHaveLength(expectedCount);
  });

  it('offers to add the end date of an earlier period', async () => {
    await renderTracker({ periods: buildPeriods(['2026-03-01', '2026-03-29']) });

    await pressButton('Add the end date');

    expect(screen.getByLabelText('First day: Sunday 1 March')).toBeOnTheScreen();
  });

  it('lists every period under See all', async () => {
    await renderTracker({
      periods: buildPeriods(['2025-12-01', '2026-01-01', '2026-02-01', '2026-03-01']),
    });

    await pressButton('See all');

    expect(screen.getAllByLabelText(/^Options for/)).toHaveLength(4);
  });
});

describe('health advisory', () => {
  it('is conditional on day 8 of an open period', async () => {
    await renderTracker({ today: '2026-03-08', periods: buildPeriods(['2026-03-01']) });

    expect(screen.getByText(/^If you are still bleeding/)).toBeOnTheScreen();
  });

  it('opens its checker answer', async () => {
    await renderTracker({ today: '2026-03-08', periods: buildPeriods(['2026-03-01']) });

    await pressButton('See what to do');

    expect(screen.getByText('See a nurse or doctor')).toBeOnTheScreen();
  });
});

describe('estimate on Home', () => {
  const records = { periods: MARCH_PERIODS };

  it.each([
    ['2026-04-15', 'In about 11 days'],
    ['2026-04-23', 'Any day now'],
    ['2026-04-30', LATE_MESSAGE],
  ])('on %s says "%s"', async (today, expectedText) => {
    await renderApp({ now: `${today}T09:00`, records });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is hidden when showEstimateOnHome is false', async () => {
    await renderApp({ now: '2026-04-15T09:00', records, settings: { showEstimateOnHome: false } });

    expect(screen.queryByText('Next period')).not.toBeOnTheScreen();
  });
});
