import { screen } from '@testing-library/react-native';

import { deleteListItem, doublePressControl, pressButton, selectMenuItem } from '@/test/actions';
import {
  listMarkedDays,
  pressCalendarDay,
  renderTracker,
  selectFormDate,
  submitPeriodForm,
} from '@/test/actions/tracker';
import { buildDayLog, buildPeriod, buildPeriods } from '@/test/builders/tracker';
import { advanceTime, pressHardwareBack } from '@/test/deviceEvents';
import { renderApp, restartApp } from '@/test/renderApp';
import { setTimeZone, TIME_ZONES } from '@/test/timeZones';

function selectPeriodDates(sqlite) {
  return sqlite.selectRows('SELECT startDate, endDate FROM periods ORDER BY startDate');
}

describe('starting a period today', () => {
  it.each(TIME_ZONES)('stores the local date at 23:30 in %s', async (timeZone) => {
    setTimeZone(timeZone);
    const { sqlite } = await renderApp({ url: '/tracker', now: '2026-05-25T23:30' });

    await pressButton('Period started today');

    expect(selectPeriodDates(sqlite)).toEqual([{ startDate: '2026-05-25', endDate: null }]);
  });

  it('stores one period on a double tap', async () => {
    const { sqlite } = await renderTracker();

    await doublePressControl('button', 'Period started today');

    expect(selectPeriodDates(sqlite)).toHaveLength(1);
  });

  it('removes the period on Undo', async () => {
    await renderTracker();
    await pressButton('Period started today');

    await pressButton('Undo');

    expect(screen.getByText('No periods logged yet')).toBeOnTheScreen();
  });

  it('shows an error and stores nothing when the write fails', async () => {
    const { sqlite } = await renderTracker();
    sqlite.failStatements(/COMMIT/);

    await pressButton('Period started today');

    expect(screen.getByText('Couldn’t save, try again')).toBeOnTheScreen();
    expect(selectPeriodDates(sqlite)).toEqual([]);
  });
});

describe('a start on the day after a period ended', () => {
  let sqlite;

  beforeEach(async () => {
    const periods = [buildPeriod('2026-03-01', '2026-03-05')];
    ({ sqlite } = await renderTracker({ today: '2026-03-06', periods }));
    await pressButton('Period started today');
  });

  it('reopens that period if the user joins them', async () => {
    await pressButton('Yes, join them');

    expect(selectPeriodDates(sqlite)).toEqual([{ startDate: '2026-03-01', endDate: null }]);
  });

  it('is stored as a second period if the user keeps them apart', async () => {
    await pressButton('No, keep them apart');

    expect(selectPeriodDates(sqlite)).toHaveLength(2);
  });

  it('states the dates that a merge would store', () => {
    expect(screen.getByText(/one period from 1 Mar, with no last day yet/)).toBeOnTheScreen();
  });

  it('is not stored if the user dismisses the dialog', async () => {
    await pressHardwareBack();

    expect(screen.queryByText('Part of the same period?')).not.toBeOnTheScreen();
    expect(selectPeriodDates(sqlite)).toEqual([{ startDate: '2026-03-01', endDate: '2026-03-05' }]);
  });

  it('restores the end date on Undo after a merge', async () => {
    await pressButton('Yes, join them');

    await pressButton('Undo');

    expect(selectPeriodDates(sqlite)).toEqual([{ startDate: '2026-03-01', endDate: '2026-03-05' }]);
  });
});

describe('a start that a time zone change puts in the future', () => {
  beforeEach(async () => {
    setTimeZone('Pacific/Kiritimati');
    const adapters = await renderTracker({ today: '2026-03-18' });
    await pressButton('Period started today');
    setTimeZone('Pacific/Pago_Pago');
    await restartApp(adapters, '/tracker');
  });

  it('stays marked on its stored date, one day after today', () => {
    expect(listMarkedDays('today')).toEqual([17]);
    expect(listMarkedDays('period')).toEqual([18]);
  });

  it('shows a positive day count', () => {
    expect(screen.getByText('Day 1 so far')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await deleteListItem('From 18 Mar');

    expect(listMarkedDays('period')).toEqual([]);
  });
});

describe('ending a period', () => {
  const periods = buildPeriods(['2026-03-02']);

  it('ends it today', async () => {
    await renderTracker({ today: '2026-03-06', periods });

    await pressButton('Period ended');
    await pressButton('It ended today');

    expect(screen.getByText('2 – 6 Mar')).toBeOnTheScreen();
  });

  it('reopens it on Undo', async () => {
    const { sqlite } = await renderTracker({ today: '2026-03-06', periods });
    await pressButton('Period ended');
    await pressButton('It ended today');

    await pressButton('Undo');

    expect(selectPeriodDates(sqlite)).toEqual([{ startDate: '2026-03-02', endDate: null }]);
  });

  it.each([
    ['1 March', /can’t end before it starts/],
    ['7 March', /hasn’t happened yet/],
  ])('refuses an end on %s for a period from 2 to 6 March', async (day, expectedMessage) => {
    await renderTracker({ today: '2026-03-06', periods });

    await pressButton('Period ended');
    await pressCalendarDay(day);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('asks before it ends a period on day 15', async () => {
    await renderTracker({ today: '2026-03-16', periods });

    await pressButton('Period ended');
    await pressButton('It ended today');

    expect(screen.getByText('That makes it 15 days long')).toBeOnTheScreen();
  });

  it.each([
    ['Yes, save it', '2026-03-16'],
    ['No, go back', null],
  ])('on "%s" for day 15 stores endDate %s', async (answer, expectedEndDate) => {
    const { sqlite } = await renderTracker({ today: '2026-03-16', periods });
    await pressButton('Period ended');
    await pressButton('It ended today');

    await pressButton(answer);

    expect(selectPeriodDates(sqlite)[0].endDate).toBe(expectedEndDate);
  });
});

describe('open period prompt', () => {
  const periods = buildPeriods(['2026-03-01']);

  it('extends the marked days through today on Yes', async () => {
    await renderTracker({ today: '2026-03-12', periods });

    await pressButton('Yes');

    expect(listMarkedDays('period')).toHaveLength(12);
  });

  it('asks before Yes extends a period to day 15', async () => {
    await renderTracker({ today: '2026-03-15', periods });

    await pressButton('Yes');

    expect(screen.getByText('That makes it 15 days long')).toBeOnTheScreen();
  });

  it('hides after Yes', async () => {
    await renderTracker({ today: '2026-03-11', periods });

    await pressButton('Yes');

    expect(screen.queryByText('Still going?')).not.toBeOnTheScreen();
  });

  it('returns at midnight after Yes', async () => {
    await renderApp({ url: '/tracker', now: '2026-03-11T23:59', records: { periods } });
    await pressButton('Yes');

    await advanceTime(60_000);

    expect(screen.getByText('Still going?')).toBeOnTheScreen();
  });

  it('ends the period on the date chosen after "It ended"', async () => {
    await renderTracker({ today: '2026-03-20', periods });

    await pressButton('It ended');
    await pressCalendarDay('5 March');

    expect(listMarkedDays('period')).toEqual([1, 2, 3, 4, 5]);
  });
});

describe('period form', () => {
  it('adds a past period with both dates', async () => {
    await renderTracker();

    await submitPeriodForm('2 March', '4 March');

    expect(listMarkedDays('period')).toEqual([2, 3, 4]);
  });

  it('stores no end date for a period that was open for 30 days', async () => {
    const { sqlite } = await renderTracker({ periods: buildPeriods(['2026-03-01']) });

    await submitPeriodForm('31 March');

    expect(screen.getByText('End not recorded')).toBeOnTheScreen();
    expect(selectPeriodDates(sqlite)).toEqual([
      { startDate: '2026-03-01', endDate: null },
      { startDate: '2026-03-31', endDate: null },
    ]);
  });

  it.each([
    ['a future start', ['21 March'], /hasn’t happened yet/],
    ['a future end', ['18 March', '21 March'], /hasn’t happened yet/],
    ['an end before the start', ['18 March', '17 March'], /can’t end before it starts/],
    ['a start on the last day of a period', ['6 March'], /overlaps your period of 2 – 6 Mar/],
    ['a range that encloses a period', ['1 March', '8 March'], /overlaps your period of 2 – 6 Mar/],
    ['a start with no end just before a period', ['1 March'], /Add the day it ended/],
  ])('refuses %s', async (_, days, expectedMessage) => {
    const periods = [buildPeriod('2026-03-02', '2026-03-06')];
    const { sqlite } = await renderTracker({ today: '2026-03-20', periods });

    await submitPeriodForm(...days);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(selectPeriodDates(sqlite)).toHaveLength(1);
  });

  it('offers to edit the overlapped period', async () => {
    await renderTracker({ periods: [buildPeriod('2026-03-01', '2026-03-05')] });
    await submitPeriodForm('3 March');

    await pressButton('Edit the other period');

    expect(screen.getByRole('button', { name: 'Last day: Thursday 5 March' })).toBeOnTheScreen();
  });

  it('clears the error of the last day when the first day is corrected', async () => {
    await renderTracker();
    await submitPeriodForm('10 March', '5 March');
    const errorMessage = screen.getByText('A period can’t end before it starts.');

    await selectFormDate('First day', '1 March');

    expect(errorMessage).not.toBeOnTheScreen();
  });

  it('updates the estimate when a start date moves', async () => {
    await renderTracker({ periods: buildPeriods(['2026-03-01', '2026-03-29']) });

    await selectMenuItem('From 29 Mar', 'Edit');
    await selectFormDate('First day', '31 March');
    await pressButton('Save');

    expect(screen.getByText('Around 30 April')).toBeOnTheScreen();
  });

  it('clears lastConfirmedDate when a date changes', async () => {
    const { sqlite } = await renderTracker({
      periods: [buildPeriod('2026-03-01', null, '2026-03-13')],
    });

    await selectMenuItem('From 1 Mar', 'Edit');
    await selectFormDate('First day', '2 March');
    await pressButton('Save');

    expect(sqlite.selectRows('SELECT lastConfirmedDate FROM periods')).toEqual([
      { lastConfirmedDate: null },
    ]);
  });
});

describe('deleting a period', () => {
  it('returns to the empty state when the form deletes the only period', async () => {
    await renderTracker({ periods: [buildPeriod('2026-03-01', '2026-03-05')] });

    await selectMenuItem('1 – 5 Mar', 'Edit');
    await pressButton('Delete this period');
    await pressButton('Delete');

    expect(screen.getByText('No periods logged yet')).toBeOnTheScreen();
  });

  it('keeps its day logs', async () => {
    await renderTracker({
      periods: [buildPeriod('2026-03-01', '2026-03-05')],
      dayLogs: [buildDayLog({ date: '2026-03-02' })],
    });

    await deleteListItem('1 – 5 Mar');

    expect(listMarkedDays('has a log')).toEqual([2]);
  });

  it('reopens an earlier period with no end date', async () => {
    await renderTracker({ periods: buildPeriods(['2026-03-01', '2026-03-29']) });

    await deleteListItem('From 29 Mar');

    expect(listMarkedDays('period')).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });
});
