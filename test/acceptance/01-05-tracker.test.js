import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@/test/actions';
import { pressCalendarDay, renderTracker, submitPeriodForm } from '@/test/actions/tracker';
import { buildPeriod, buildPeriods } from '@/test/builders/tracker';
import { restartApp } from '@/test/renderApp';

describe('acceptance check 1: empty tracker', () => {
  it('shows the empty state and no estimate card on a fresh install', async () => {
    await renderTracker();

    expect(screen.getByText(/Estimates need at least two period starts/)).toBeOnTheScreen();
    expect(screen.queryByText(/Next period/)).not.toBeOnTheScreen();
  });
});

describe('acceptance check 2: estimate', () => {
  it('shows an approximate window around 26 April for starts on 1 and 29 March', async () => {
    await renderTracker();

    await submitPeriodForm('1 March');
    await submitPeriodForm('29 March');

    expect(screen.getByText('Next period · approximate')).toBeOnTheScreen();
    expect(screen.getByText('Around 26 April')).toBeOnTheScreen();
    expect(screen.getByText('23 – 29 Apr, give or take 3 days')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: outlier cycle', () => {
  it('ignores a cycle of 10 days', async () => {
    await renderTracker({
      today: '2026-04-08',
      periods: buildPeriods(['2026-03-01', '2026-03-29']),
    });

    await submitPeriodForm('8 April');

    expect(screen.getByText('Around 6 May')).toBeOnTheScreen();
  });
});

describe('acceptance check 4: overlap refused', () => {
  it('refuses a start on 3 March inside 1 to 5 March', async () => {
    const { sqlite } = await renderTracker({ periods: [buildPeriod('2026-03-01', '2026-03-05')] });

    await submitPeriodForm('3 March');

    expect(screen.getByText(/This overlaps your period of 1 – 5 Mar/)).toBeOnTheScreen();
    expect(sqlite.selectRows('SELECT startDate FROM periods')).toEqual([
      { startDate: '2026-03-01' },
    ]);
  });
});

describe('acceptance check 5: day log', () => {
  it('keeps flow, discomfort and note after a restart', async () => {
    const adapters = await renderTracker({ periods: [buildPeriod('2026-03-01', '2026-03-05')] });
    await pressCalendarDay('2 March');
    await pressControl('radio', 'Medium');
    await pressControl('checkbox', 'Cramps');
    await enterText('Note', 'A bath helped.');
    await pressButton('Save');

    await restartApp(adapters, '/tracker');
    await pressCalendarDay('2 March');

    expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Cramps' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('A bath helped.');
  });
});
