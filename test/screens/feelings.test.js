import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  deleteListItem,
  doublePressControl,
  enterText,
  pressButton,
  pressControl,
} from '@/test/actions';
import { buildCheckIn, buildDailyCheckIns } from '@/test/builders/feelings';
import { advanceTime } from '@/test/deviceEvents';
import { navigateTo, renderApp, restartApp } from '@/test/renderApp';
import { setTimeZone, TIME_ZONES } from '@/test/timeZones';

const NOTE_LABEL = 'Note (optional)';

function renderWithCheckIns(url, moodCheckIns) {
  return renderApp({ url, records: { moodCheckIns } });
}

async function renderCheckInForm(moodLabel, options) {
  const adapters = await renderApp({ url: '/feelings', ...options });
  await pressButton(moodLabel);
  return adapters;
}

describe('check-in form', () => {
  it.each(['/', '/feelings'])('opens from %s with the pressed mood selected', async (url) => {
    await renderCheckInForm('Low', { url });

    expect(screen.getByRole('radio', { name: 'Low' })).toBeChecked();
  });

  it('saves a mood with no tags or note', async () => {
    await renderCheckInForm('Good', { now: '2026-03-18T09:00' });

    await pressButton('Save');

    expect(screen.getByRole('img', { name: 'Wednesday 18 March: Good' })).toBeOnTheScreen();
  });

  it('saves the mood that was selected last', async () => {
    const { sqlite } = await renderCheckInForm('Low');

    await pressControl('radio', 'Great');
    await pressButton('Save');

    expect(sqlite.selectRows('SELECT mood FROM moodCheckIns')).toEqual([{ mood: 5 }]);
  });

  it('saves tags from both groups', async () => {
    const { sqlite } = await renderCheckInForm('Low');

    await pressControl('checkbox', 'Worried');
    await pressControl('checkbox', 'School');
    await pressButton('Save');

    expect(sqlite.selectRows('SELECT tags FROM moodCheckIns')).toEqual([
      { tags: '["worried","school"]' },
    ]);
  });

  it('asks for a mood if the route has no valid one', async () => {
    await renderApp({ url: '/forms/check-in?mood=9' });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a face first.');
  });

  it('links to Get help for the lowest mood', async () => {
    await renderCheckInForm('Awful');

    await pressButton('Get help');

    expect(screen).toHavePathname('/help');
  });

  it('has no Get help link for a higher mood', async () => {
    await renderCheckInForm('Low');

    expect(screen.queryByRole('button', { name: 'Get help' })).not.toBeOnTheScreen();
  });

  it.each(TIME_ZONES)(
    'stores the date of saving if it stays open across midnight in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      const { sqlite } = await renderCheckInForm('Good', { now: '2026-05-25T23:59' });
      await advanceTime(120_000);

      await pressButton('Save');

      expect(sqlite.selectRows('SELECT date FROM moodCheckIns')).toEqual([{ date: '2026-05-26' }]);
    },
  );

  it('opens once on a double tap', async () => {
    await renderApp({ url: '/feelings' });

    await doublePressControl('button', 'Good');
    await pressButton('Close');

    expect(screen).toHavePathname('/feelings');
  });

  it('saves one check-in on a double tap', async () => {
    const { sqlite } = await renderCheckInForm('Good');

    await doublePressControl('button', 'Save');

    expect(sqlite.selectRows('SELECT * FROM moodCheckIns')).toHaveLength(1);
  });

  it('shows an error and keeps the draft when the write fails', async () => {
    const { sqlite } = await renderCheckInForm('Good');
    await enterText(NOTE_LABEL, 'Went swimming');
    sqlite.failStatements(/COMMIT/);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Went swimming');
  });

  it('measures a note in code units for both the counter and the validator', async () => {
    await renderCheckInForm('Good');
    await enterText(NOTE_LABEL, `${'😀'.repeat(149)}"\n\u0000`);

    await pressButton('Save');

    expect(screen.getByText('301 / 300')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/Keep it to 300 characters/);
  });

  it('stores a note of 300 code units with emoji, quotes and newlines, without its NUL', async () => {
    const { sqlite } = await renderCheckInForm('Good');
    await enterText(NOTE_LABEL, `"'\u0000\n${'😀'.repeat(148)}`);

    await pressButton('Save');

    expect(sqlite.selectRows('SELECT note FROM moodCheckIns')).toEqual([
      { note: `"'\n${'😀'.repeat(148)}` },
    ]);
  });
});

describe('visibility notice', () => {
  it.each(['/feelings', '/forms/check-in'])('appears on %s', async (url) => {
    await renderApp({ url });

    expect(screen.getByText(/Anyone who can open the app can see/)).toBeOnTheScreen();
  });
});

describe('mood chart', () => {
  it('shows the empty state with no recent check-in', async () => {
    await renderWithCheckIns('/feelings', [buildCheckIn({ date: '2026-03-04' })]);

    expect(screen.getByText(/Your days will show here/)).toBeOnTheScreen();
  });

  it('labels each of 14 days', async () => {
    await renderWithCheckIns('/feelings', [buildCheckIn({ date: '2026-03-05' })]);

    expect(screen.getAllByRole('img', { name: /March: / })).toHaveLength(14);
  });

  it('shows the mean of several check-ins on one day', async () => {
    await renderWithCheckIns('/feelings', [
      buildCheckIn({ date: '2026-03-17', mood: 1 }),
      buildCheckIn({ date: '2026-03-17', mood: 5 }),
    ]);

    expect(screen.getByRole('img', { name: 'Tuesday 17 March: Okay' })).toBeOnTheScreen();
  });

  it('adds the new day at midnight', async () => {
    await renderApp({
      url: '/feelings',
      now: '2026-03-18T23:59',
      records: { moodCheckIns: [buildCheckIn()] },
    });

    await advanceTime(60_000);

    expect(screen.getByRole('img', { name: 'Thursday 19 March: no check-in' })).toBeOnTheScreen();
  });

  it('leaves Get help reachable when its read fails', async () => {
    const { sqlite } = await renderApp();
    sqlite.failStatements(/FROM moodCheckIns/);
    await navigateTo('/feelings');

    await pressButton('I need to talk to someone');

    expect(screen).toHavePathname('/help');
  });
});

describe('low mood advisory', () => {
  const SEVEN_DAYS = { startDate: '2026-03-05', endDate: '2026-03-11' };

  it('links to its checker answer after seven low days', async () => {
    await renderWithCheckIns('/feelings', buildDailyCheckIns(SEVEN_DAYS, 2));

    await pressButton('See what to do');

    expect(screen).toHavePathname('/checker/low-mood-for-weeks');
  });

  it('ignores a low day that is older than 14 days', async () => {
    const range = { startDate: '2026-03-04', endDate: '2026-03-10' };

    await renderWithCheckIns('/feelings', buildDailyCheckIns(range, 2));

    expect(screen.queryByText(/You’ve felt low/)).not.toBeOnTheScreen();
  });

  it('does not appear on Home', async () => {
    await renderWithCheckIns('/', buildDailyCheckIns(SEVEN_DAYS, 2));

    expect(screen.queryByText(/You’ve felt low/)).not.toBeOnTheScreen();
  });
});

describe('check-in history', () => {
  it('shows the empty state when no check-in is saved', async () => {
    await renderApp({ url: '/feelings' });

    await pressButton('See all check-ins');

    expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
  });

  it('shows the mood, tags and note of a check-in', async () => {
    await renderWithCheckIns('/feelings/history', [
      buildCheckIn({ mood: 2, tags: ['worried'], note: 'Maths test' }),
    ]);

    expect(screen.getByText('Low')).toBeOnTheScreen();
    expect(screen.getByText('Worried')).toBeOnTheScreen();
    expect(screen.getByText('Maths test')).toBeOnTheScreen();
  });

  it('lists the newest check-in first', async () => {
    await renderWithCheckIns('/feelings/history', [
      buildCheckIn({ date: '2026-03-17', time: '08:00' }),
      buildCheckIn({ date: '2026-03-17', time: '19:15' }),
      buildCheckIn({ date: '2026-03-16', time: '21:00' }),
    ]);

    expect(screen.getAllByRole('button', { name: /^Options/ })[0]).toHaveAccessibleName(
      /17 March, 7:15 pm/,
    );
  });

  it('groups the check-ins of one day under one heading', async () => {
    await renderWithCheckIns('/feelings/history', [
      buildCheckIn({ date: '2026-03-17', time: '08:00' }),
      buildCheckIn({ date: '2026-03-17', time: '19:15' }),
    ]);

    expect(screen.getAllByText('Tuesday 17 March')).toHaveLength(1);
  });

  it('loads one more page of 40 at the end of the list', async () => {
    const range = { startDate: '2025-01-01', endDate: '2025-12-31' };
    await renderWithCheckIns('/feelings/history', buildDailyCheckIns(range, 3));

    await fireEventAsync(screen.getByTestId('check-in-list'), 'endReached');

    expect(screen.getByTestId('check-in-list').props.data).toHaveLength(80);
  });

  it('deletes a check-in after confirmation', async () => {
    await renderWithCheckIns('/feelings/history', [
      buildCheckIn({ date: '2026-03-18', time: '08:00' }),
    ]);

    await deleteListItem('Today, 8:00 am');

    expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
  });

  it('keeps the date of a check-in after a time zone change', async () => {
    setTimeZone('Pacific/Kiritimati');
    const adapters = await renderCheckInForm('Good', { now: '2026-03-18T09:00' });
    await pressButton('Save');

    setTimeZone('Pacific/Pago_Pago');
    await restartApp(adapters, '/feelings/history');

    expect(screen.getByText('Wednesday 18 March')).toBeOnTheScreen();
  });
});

describe('Feelings row on the Me tab', () => {
  it.each([
    ['You checked in today', '2026-03-18'],
    ['Check-ins, affirmations, breathing', '2026-03-17'],
  ])('shows "%s" after a check-in on %s', async (expectedSubtitle, date) => {
    await renderWithCheckIns('/me', [buildCheckIn({ date })]);

    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
  });
});
