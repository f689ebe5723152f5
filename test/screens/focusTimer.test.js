import { screen } from '@testing-library/react-native';

import { doublePressControl, pressButton, pressControl } from '@/test/actions';
import { advanceTime, setSystemTime } from '@/test/deviceEvents';
import { launchApp, navigateTo, quitApp, renderApp } from '@/test/renderApp';

const SELECT_SESSIONS_SQL = 'SELECT startedAt, plannedMinutes, completed FROM focusSessions';
const COMPLETED_SESSION = {
  startedAt: '2026-03-18T09:00:00.000Z',
  plannedMinutes: 25,
  completed: 1,
};

function renderStudyZone(records) {
  return renderApp({ url: '/study', now: '2026-03-18T09:00', records });
}

/** Starts a 25 minute focus block at 09:00. */
async function startFocusBlock() {
  const adapters = await renderStudyZone();
  await pressButton('Start focus');
  return adapters;
}

/** Starts a 5 minute break at 09:00. */
async function startBreak() {
  const adapters = await renderStudyZone();
  await pressControl('radio', 'Break, 5 minutes');
  await pressButton('Start break');
  return adapters;
}

/** Sets the clock to `localTime`, then runs one tick of the countdown. */
async function setClockTime(localTime) {
  setSystemTime(localTime);
  await advanceTime(250);
}

async function restartAppAt(adapters, localTime, url = '/study') {
  await quitApp();
  setSystemTime(localTime);
  await launchApp(adapters, url);
}

describe('focus timer controls', () => {
  it.each([
    ['Focus, 15 minutes', '14:00'],
    ['Focus, 25 minutes', '24:00'],
    ['Focus, 45 minutes', '44:00'],
    ['Break, 5 minutes', '4:00'],
    ['Break, 10 minutes', '9:00'],
  ])('counts "%s" down to %s in one minute', async (presetName, expectedText) => {
    await renderStudyZone();
    await pressControl('radio', presetName);
    await pressButton(/^Start (focus|break)$/);

    await setClockTime('2026-03-18T09:01');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('resumes from the paused remainder', async () => {
    await startFocusBlock();
    await setClockTime('2026-03-18T09:10');
    await pressButton('Pause');
    setSystemTime('2026-03-18T10:00');

    await pressButton('Resume');
    await advanceTime(2000);

    expect(screen.getByText('14:58')).toBeOnTheScreen();
  });

  it('returns to the presets on reset', async () => {
    await startFocusBlock();

    await pressButton('Reset');

    expect(screen.getByRole('radio', { name: 'Focus, 25 minutes' })).toBeChecked();
  });

  it('starts a break from a finished focus block', async () => {
    await startFocusBlock();
    await setClockTime('2026-03-18T09:25');

    await pressButton('Start break');

    expect(screen.getByRole('timer', { name: 'Break, 5 minutes left' })).toBeOnTheScreen();
  });

  it('starts without an error on a double tap', async () => {
    await renderStudyZone();

    await doublePressControl('button', 'Start focus');

    expect(screen.getByText('Time to focus')).toBeOnTheScreen();
  });

  it('shows an error and stays idle when the start cannot be saved', async () => {
    const { sqlite } = await renderStudyZone();
    sqlite.failStatements(/COMMIT/);

    await pressButton('Start focus');

    expect(screen.getByText('Couldn’t save, try again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start focus' })).toBeOnTheScreen();
  });

  it('says that no alarm sounds while the app is closed', async () => {
    await renderStudyZone();

    expect(screen.getByText(/no alarm will sound/)).toBeOnTheScreen();
  });
});

describe('focus sessions', () => {
  it('records a completed block', async () => {
    const { sqlite } = await startFocusBlock();

    await setClockTime('2026-03-18T09:25');

    expect(sqlite.selectRows(SELECT_SESSIONS_SQL)).toEqual([COMPLETED_SESSION]);
  });

  it('records nothing for a reset block', async () => {
    const { sqlite } = await startFocusBlock();
    await setClockTime('2026-03-18T09:24');

    await pressButton('Reset');
    await setClockTime('2026-03-18T09:30');

    expect(sqlite.selectRows(SELECT_SESSIONS_SQL)).toEqual([]);
  });

  it('records nothing for a finished break', async () => {
    const { sqlite } = await startBreak();

    await setClockTime('2026-03-18T09:05');

    expect(screen.getByText('Break finished')).toBeOnTheScreen();
    expect(sqlite.selectRows(SELECT_SESSIONS_SQL)).toEqual([]);
  });

  it('records a block on dismissal if the write failed when it finished', async () => {
    const { sqlite } = await startFocusBlock();
    sqlite.failStatements(/INSERT INTO focusSessions/);
    await setClockTime('2026-03-18T09:25');
    sqlite.failStatements(null);

    await pressButton('Done');

    expect(sqlite.selectRows(SELECT_SESSIONS_SQL)).toEqual([COMPLETED_SESSION]);
  });

  it('totals the minutes of today’s sessions only', async () => {
    await renderStudyZone({
      focusSessions: [
        { startedAt: '2026-03-17T23:00:00.000Z', plannedMinutes: 45, completed: true },
        { startedAt: '2026-03-18T07:00:00.000Z', plannedMinutes: 15, completed: true },
        { startedAt: '2026-03-18T08:00:00.000Z', plannedMinutes: 25, completed: true },
      ],
    });

    expect(screen.getByText('40 min today')).toBeOnTheScreen();
  });
});

describe('focus timer across a restart', () => {
  it('has 15 minutes left after 10 minutes closed', async () => {
    const adapters = await startFocusBlock();

    await restartAppAt(adapters, '2026-03-18T09:10');

    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  it('shows a block that ended while the app was closed as finished', async () => {
    const adapters = await startFocusBlock();

    await restartAppAt(adapters, '2026-03-18T12:00');

    expect(screen.getByText('You did it')).toBeOnTheScreen();
  });

  it('records a block that ended while the app was closed as soon as Home opens', async () => {
    const adapters = await startFocusBlock();

    await restartAppAt(adapters, '2026-03-18T12:00', '/');

    expect(adapters.sqlite.selectRows(SELECT_SESSIONS_SQL)).toEqual([COMPLETED_SESSION]);
  });

  it('records one session over several restarts', async () => {
    const adapters = await startFocusBlock();

    await restartAppAt(adapters, '2026-03-18T12:00');
    await restartAppAt(adapters, '2026-03-18T13:00');

    expect(adapters.sqlite.selectRows(SELECT_SESSIONS_SQL)).toEqual([COMPLETED_SESSION]);
  });

  it('keeps a paused remainder', async () => {
    const adapters = await startFocusBlock();
    await setClockTime('2026-03-18T09:10');
    await pressButton('Pause');

    await restartAppAt(adapters, '2026-03-18T12:00');

    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });
});

describe('focus timer after the clock moves back a year', () => {
  it('counts down from the planned duration', async () => {
    await startFocusBlock();

    await setClockTime('2025-03-18T09:00');
    await advanceTime(2000);

    expect(screen.getByText('24:58')).toBeOnTheScreen();
  });

  it('keeps the clamped deadline across a restart', async () => {
    const adapters = await startFocusBlock();

    await restartAppAt(adapters, '2025-03-18T09:00');
    await restartAppAt(adapters, '2025-03-18T09:10');

    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });
});

describe('focus timer on the device', () => {
  it('acquires the wake lock during a focus block', async () => {
    const { wakeLock } = await startFocusBlock();

    expect(wakeLock.acquireLock).toHaveBeenCalledTimes(1);
  });

  it.each(['Pause', 'Reset'])('releases the wake lock on "%s"', async (buttonName) => {
    const { wakeLock } = await startFocusBlock();

    await pressButton(buttonName);

    expect(wakeLock.releaseLock).toHaveBeenCalledTimes(1);
  });

  it('releases the wake lock when the block finishes', async () => {
    const { wakeLock } = await startFocusBlock();

    await setClockTime('2026-03-18T09:25');

    expect(wakeLock.releaseLock).toHaveBeenCalledTimes(1);
  });

  it('acquires no wake lock during a break', async () => {
    const { wakeLock } = await startBreak();

    expect(wakeLock.acquireLock).not.toHaveBeenCalled();
  });

  it('plays one haptic pulse when the block finishes', async () => {
    const { haptics } = await startFocusBlock();

    await setClockTime('2026-03-18T09:25');

    expect(haptics.playPulse).toHaveBeenCalledTimes(1);
  });
});

describe('focus timer after the study zone closes', () => {
  it('keeps the wake lock', async () => {
    const { wakeLock } = await startFocusBlock();

    await pressButton('Back');

    expect(wakeLock.releaseLock).not.toHaveBeenCalled();
  });

  it('shows a toast when the block finishes', async () => {
    await startFocusBlock();
    await pressButton('Back');

    await setClockTime('2026-03-18T09:25');

    expect(screen.getByText('Focus time is up')).toBeOnTheScreen();
  });
});

describe('focus timer on the Me tab', () => {
  it('shows the minutes left of a running block', async () => {
    const adapters = await startFocusBlock();

    await restartAppAt(adapters, '2026-03-18T09:10', '/me');

    expect(screen.getByText('Focus · 15 min left')).toBeOnTheScreen();
  });

  it('shows that the timer is paused', async () => {
    await startFocusBlock();
    await pressButton('Pause');

    await navigateTo('/me');

    expect(screen.getByText('Paused · 25 min left')).toBeOnTheScreen();
  });
});
