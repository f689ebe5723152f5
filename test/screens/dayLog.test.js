import { fireEventAsync, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { enterText, pressButton, pressControl } from '@/test/actions';
import {
  getCalendarDay,
  listMarkedDays,
  pressCalendarDay,
  renderTracker,
} from '@/test/actions/tracker';
import { buildDayLog, buildPeriod } from '@/test/builders/tracker';
import { advanceTime } from '@/test/deviceEvents';
import { renderApp } from '@/test/renderApp';

async function saveFlow(day, flowLabel) {
  await pressCalendarDay(day);
  await pressControl('radio', flowLabel);
  await pressButton('Save');
}

describe('day log form', () => {
  it('saves cramps and a note with no flow, and starts no period', async () => {
    await renderTracker();
    await pressCalendarDay('10 March');
    await pressControl('checkbox', 'Cramps');
    await enterText('Note', 'Sore after PE');

    await pressButton('Save');

    expect(getCalendarDay('10 March')).toHaveAccessibleName('Tuesday 10 March, has a log');
  });

  it('shows the saved values when it is reopened', async () => {
    await renderTracker({ dayLogs: [buildDayLog({ date: '2026-03-10', flow: 'none' })] });
    await saveFlow('10 March', 'Spotting');

    await pressCalendarDay('10 March');

    expect(screen.getByRole('radio', { name: 'Spotting' })).toBeChecked();
  });

  it('shows the day number inside a period', async () => {
    await renderTracker({ periods: [buildPeriod('2026-03-01', '2026-03-05')] });

    await pressCalendarDay('2 March');

    expect(screen.getByText('Period day 2')).toBeOnTheScreen();
  });

  it('deletes a log after confirmation', async () => {
    await renderTracker({ dayLogs: [buildDayLog({ date: '2026-03-10' })] });
    await pressCalendarDay('10 March');

    await pressButton('Delete this day’s log');
    await pressButton('Delete');

    expect(getCalendarDay('10 March')).toHaveAccessibleName('Tuesday 10 March');
  });

  it('saves to the date it was opened for after midnight', async () => {
    const { sqlite } = await renderApp({ url: '/tracker', now: '2026-03-10T23:59' });
    await pressCalendarDay('10 March');
    await enterText('Note', 'Late note');
    await advanceTime(120_000);

    await pressButton('Save');

    expect(sqlite.selectRows('SELECT date, note FROM dayLogs')).toEqual([
      { date: '2026-03-10', note: 'Late note' },
    ]);
  });

  it('shows an error and keeps the draft when the write fails', async () => {
    const { sqlite } = await renderTracker({
      dayLogs: [buildDayLog({ date: '2026-03-10', note: 'Old' })],
    });
    await pressCalendarDay('10 March');
    await enterText('Note', 'New');
    sqlite.failStatements(/COMMIT/);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('New');
  });

  it('keeps the stored log when the write fails', async () => {
    const { sqlite } = await renderTracker({
      dayLogs: [buildDayLog({ date: '2026-03-10', note: 'Old' })],
    });
    await pressCalendarDay('10 March');
    await enterText('Note', 'New');
    sqlite.failStatements(/COMMIT/);

    await pressButton('Save');

    expect(sqlite.selectRows('SELECT note FROM dayLogs')).toEqual([{ note: 'Old' }]);
  });

  it('measures a note in code units for both the counter and the validator', async () => {
    await renderApp({ url: '/forms/day-log?date=2026-03-10' });
    await enterText('Note', `${'a'.repeat(499)}\u{1F600}`);

    await pressButton('Save');

    expect(screen.getByText('501 / 500')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
  });

  it('stores emoji, quotes and newlines, and strips U+0000', async () => {
    const { sqlite } = await renderApp({ url: '/forms/day-log?date=2026-03-10' });
    await enterText('Note', '"It\'s"\n\u0000\u{1F600}');

    await pressButton('Save');

    expect(sqlite.selectRows('SELECT note FROM dayLogs')).toEqual([{ note: '"It\'s"\n\u{1F600}' }]);
  });
});

describe('day log form with the keyboard open', () => {
  afterEach(() => {
    Keyboard.isVisible.mockRestore();
    TextInput.State.currentlyFocusedInput.mockRestore();
  });

  it('scrolls the focused note to 16 points above the bottom of the resized viewport', async () => {
    await renderApp({ url: '/forms/day-log?date=2026-03-10' });
    const noteLayout = { top: 400, height: 120 };
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_, onSuccess) => onSuccess(0, noteLayout.top, 0, noteLayout.height),
    });

    await fireEventAsync(screen.getByLabelText('Note'), 'layout', {
      nativeEvent: { layout: { height: 300 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 236 });
  });
});

describe('future dates', () => {
  const dayLogs = [buildDayLog({ date: '2026-03-11' })];

  it('refuses a tap on a future day', async () => {
    await renderTracker({ today: '2026-03-10' });

    await pressCalendarDay('11 March');

    expect(screen.getByText(/hasn’t happened yet/)).toBeOnTheScreen();
  });

  it('refuses to save a stored log that is in the future', async () => {
    await renderTracker({ today: '2026-03-10', dayLogs });

    await saveFlow('11 March', 'Spotting');

    expect(screen.getByRole('alert')).toHaveTextContent(/hasn’t happened yet/);
  });

  it('deletes a stored log that is in the future', async () => {
    const { sqlite } = await renderTracker({ today: '2026-03-10', dayLogs });
    await pressCalendarDay('11 March');

    await pressButton('Delete this day’s log');
    await pressButton('Delete');

    expect(sqlite.selectRows('SELECT * FROM dayLogs')).toEqual([]);
  });
});

describe('flow outside a period', () => {
  it('starts a period on request', async () => {
    await renderTracker({ today: '2026-03-11' });
    await saveFlow('10 March', 'Light');

    await pressButton('Start a period that day');

    expect(listMarkedDays('period')).toEqual([10, 11]);
  });

  it('starts no period when the offer is declined', async () => {
    await renderTracker({ today: '2026-03-11' });
    await saveFlow('10 March', 'Light');

    await pressButton('No, just keep the log');

    expect(getCalendarDay('10 March')).toHaveAccessibleName('Tuesday 10 March, has a log');
  });

  it('makes no second offer when only the note changes', async () => {
    await renderTracker({ dayLogs: [buildDayLog({ date: '2026-03-10', flow: 'medium' })] });
    await pressCalendarDay('10 March');
    await enterText('Note', 'Sore after PE');

    await pressButton('Save');

    expect(screen.getByText('Log saved')).toBeOnTheScreen();
    expect(screen.queryByText('Did a period start?')).not.toBeOnTheScreen();
  });

  it('extends an adjacent period on request', async () => {
    await renderTracker({ periods: [buildPeriod('2026-03-01', '2026-03-03')] });
    await saveFlow('5 March', 'Medium');

    await pressButton('Add this day to it');

    expect(listMarkedDays('period')).toEqual([1, 2, 3, 4, 5]);
  });

  it('opens the period form when the new period needs an end date', async () => {
    await renderTracker({ periods: [buildPeriod('2026-03-15', '2026-03-18')] });
    await saveFlow('10 March', 'Heavy');

    await pressButton('Start a period that day');

    expect(screen.getByRole('button', { name: 'First day: Tuesday 10 March' })).toBeOnTheScreen();
  });
});
