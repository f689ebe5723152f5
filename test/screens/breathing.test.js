import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { doublePressControl, pressButton, pressControl } from '@/test/actions';
import { advanceTime, setAppState } from '@/test/deviceEvents';
import { renderApp } from '@/test/renderApp';

async function renderRunningSession(settings) {
  const adapters = await renderApp({ url: '/breathing', settings });
  await pressButton('Start');
  return adapters;
}

describe('breathing session', () => {
  it('shows the safety notice before it starts', async () => {
    await renderApp({ url: '/breathing' });

    expect(screen.getByText(/You can skip the hold\. If you feel dizzy, stop/)).toBeOnTheScreen();
  });

  it.each([
    ['1', 'Breath 1 of 5'],
    ['2', 'Breath 1 of 9'],
    ['3', 'Breath 1 of 13'],
    ['4', 'Breath 1 of 17'],
    ['5', 'Breath 1 of 21'],
  ])('starts a %s min session at "%s"', async (minutes, expectedProgressText) => {
    await renderApp({ url: '/breathing' });

    await pressControl('radio', minutes);
    await pressButton('Start');

    expect(screen.getByText(expectedProgressText)).toBeOnTheScreen();
  });

  it('shows the instruction of the current phase', async () => {
    await renderRunningSession();

    await advanceTime(8000);

    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  });

  it('runs at normal speed after a double tap on Start', async () => {
    await renderApp({ url: '/breathing' });

    await doublePressControl('button', 'Start');
    await advanceTime(3000);

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  it('resumes at the start of the interrupted cycle', async () => {
    await renderRunningSession();
    await advanceTime(23_000);

    await pressButton('Pause');
    await pressButton('Carry on');

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
    expect(screen.getByText('Breath 2 of 5')).toBeOnTheScreen();
  });

  it.each(['inactive', 'background'])(
    'stays paused after the app state was %s',
    async (appState) => {
      await renderRunningSession();

      await setAppState(appState);
      await advanceTime(120_000);
      await setAppState('active');

      expect(screen.getByText('Paused')).toBeOnTheScreen();
    },
  );

  it('returns to the setup when stopped', async () => {
    await renderRunningSession();

    await pressButton('Stop');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('runs a second session from its first cycle', async () => {
    await renderRunningSession();
    await advanceTime(70_000);

    await pressButton('Go again');
    await pressButton('Start');

    expect(screen.getByText('Breath 1 of 5')).toBeOnTheScreen();
  });
});

describe('breathing circle', () => {
  it('shows no count of seconds by default', async () => {
    await renderRunningSession({ reduceMotion: false });

    await advanceTime(2000);

    expect(screen.queryByText('3')).not.toBeOnTheScreen();
  });

  it('is replaced by a count of seconds when motion is reduced', async () => {
    await renderRunningSession({ reduceMotion: true });

    await advanceTime(2000);

    expect(screen.getByText('3')).toBeOnTheScreen();
    expect(screen.queryByTestId('breathing-disc')).not.toBeOnTheScreen();
  });
});

describe('breathing feedback', () => {
  it.each([
    ['Breathe in', 0],
    ['Hold', 4000],
    ['Breathe out', 8000],
    ['All done. You took 5 slow breaths.', 70_000],
  ])('announces "%s" after %i ms', async (expectedMessage, elapsedMs) => {
    await renderRunningSession();

    await advanceTime(elapsedMs);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
  });

  it.each([
    [2, true],
    [0, false],
  ])('plays %i pulses in two phases when haptics is %s', async (expectedCount, isEnabled) => {
    const { haptics } = await renderRunningSession({ haptics: isEnabled });

    await advanceTime(4000);

    expect(haptics.playPulse).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('breathing wake lock', () => {
  it('is not acquired before the session starts', async () => {
    const { wakeLock } = await renderApp({ url: '/breathing' });

    expect(wakeLock.acquireLock).not.toHaveBeenCalled();
  });

  it('is held while the session runs', async () => {
    const { wakeLock } = await renderRunningSession();

    await advanceTime(69_000);

    expect(wakeLock.acquireLock).toHaveBeenCalledTimes(1);
    expect(wakeLock.releaseLock).not.toHaveBeenCalled();
  });

  it('is released when the session finishes', async () => {
    const { wakeLock } = await renderRunningSession();

    await advanceTime(70_000);

    expect(wakeLock.releaseLock).toHaveBeenCalledTimes(1);
  });

  it.each(['Pause', 'Back'])('is released by the %s button', async (buttonName) => {
    const { wakeLock } = await renderRunningSession();

    await pressButton(buttonName);

    expect(wakeLock.releaseLock).toHaveBeenCalledTimes(1);
  });
});
