import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { TAB_ROLE } from '@/components/navigation/TabBar';
import { doublePressControl, pressButton } from '@/test/actions';
import {
  createAdaptersWithPin,
  enterPin,
  enterWrongPins,
  renderLockedApp,
  renderUnlockedApp,
} from '@/test/actions/lock';
import {
  advanceTime,
  backgroundAndResumeApp,
  setAppState,
  setSystemTime,
} from '@/test/deviceEvents';
import { renderApp, restartApp } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

describe('keypad', () => {
  it('shows an error for a wrong PIN', async () => {
    await renderLockedApp({ pin: '2580' });

    await enterPin('2581');

    expect(screen.getByText('That PIN isn’t right. Try again.')).toBeOnTheScreen();
  });

  it('announces every wrong PIN', async () => {
    await renderLockedApp();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await enterWrongPins(2);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['That PIN isn’t right. Try again.'],
      ['That PIN isn’t right. Try again.'],
    ]);
  });

  it('deletes the last digit', async () => {
    await renderLockedApp({ pin: '2580' });
    await enterPin('259');

    await pressButton('Delete last number');
    await enterPin('80');

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeOnTheScreen();
  });

  it('counts a double tap on the last digit as one attempt', async () => {
    await renderLockedApp();
    await enterWrongPins(3);
    await enterPin('111');

    await doublePressControl('button', '1');

    expect(screen.getByText(/One more try before a short wait/)).toBeOnTheScreen();
  });

  it('clears a partial PIN in the background', async () => {
    await renderLockedApp();
    await enterPin('258');

    await backgroundAndResumeApp();

    expect(screen.getByLabelText('0 of 4 numbers entered')).toBeOnTheScreen();
  });
});

describe('lockout', () => {
  it('counts wrong PINs across a restart', async () => {
    const adapters = await renderLockedApp();
    await enterWrongPins(4);
    await restartApp(adapters);

    await enterWrongPins(1);

    expect(screen.getByText('Try again in 30 seconds')).toBeOnTheScreen();
  });

  it('continues its countdown after a restart', async () => {
    const adapters = await renderLockedApp();
    await enterWrongPins(5);
    await advanceTime(10_000);

    await restartApp(adapters);

    expect(screen.getByText('Try again in 20 seconds')).toBeOnTheScreen();
  });

  it('refuses the correct PIN in its last second', async () => {
    await renderLockedApp({ pin: '2580' });
    await enterWrongPins(5);
    await advanceTime(29_000);

    await enterPin('2580');

    expect(screen.getByText('Try again in 1 second')).toBeOnTheScreen();
  });

  it('counts down from 30 seconds when the clock moves back a year', async () => {
    const adapters = await renderLockedApp({ now: '2026-03-18T09:00' });
    await enterWrongPins(5);

    setSystemTime('2025-03-18T09:00');
    await restartApp(adapters);
    await advanceTime(5000);

    expect(screen.getByText('Try again in 25 seconds')).toBeOnTheScreen();
  });
});

describe('screens that need no PIN', () => {
  it('explains that a forgotten PIN needs a reinstall', async () => {
    await renderLockedApp();

    await pressButton('Forgot PIN?');

    expect(screen.getByText(/only way to clear the lock is to reinstall/)).toBeOnTheScreen();
  });

  it('shows helplines', async () => {
    await renderLockedApp();

    await pressButton('Get help');

    expect(screen.getByText('Childline')).toBeOnTheScreen();
  });

  it('collapses an expanded help topic in the background', async () => {
    await renderLockedApp();
    await pressButton('Get help');
    await pressButton(/Help at school/);

    await backgroundAndResumeApp();

    expect(screen.getByRole('button', { name: /Help at school/ })).toBeCollapsed();
  });

  it('keeps Get help open on return to the foreground', async () => {
    await renderLockedApp();
    await pressButton('Get help');

    await backgroundAndResumeApp();

    expect(screen.getByText('Childline')).toBeOnTheScreen();
  });
});

describe('reinstall with the previous Keychain values', () => {
  async function renderReinstalledApp() {
    return renderApp({ adapters: await createAdaptersWithPin(), settings: { onboarded: false } });
  }

  it('opens onboarding with no PIN prompt', async () => {
    await renderReinstalledApp();

    expect(screen).toHavePathname('/onboarding');
    expect(screen.queryByText('Enter your PIN')).not.toBeOnTheScreen();
  });

  it('deletes the values', async () => {
    const { secureStore } = await renderReinstalledApp();

    expect(secureStore.items.size).toBe(0);
  });
});

describe('secure store failures', () => {
  async function renderAfterFailedRead() {
    const adapters = await createAdaptersWithPin();
    adapters.secureStore.getItem.mockRejectedValueOnce(new SimulatedError('getItem failed'));
    await renderLockedApp({ adapters });
  }

  it('stays locked when a read throws', async () => {
    await renderAfterFailedRead();

    expect(screen.getByText('Couldn’t check the lock')).toBeOnTheScreen();
    expect(screen.queryByRole(TAB_ROLE, { name: 'Home' })).not.toBeOnTheScreen();
  });

  it('shows the keypad after a successful retry', async () => {
    await renderAfterFailedRead();

    await pressButton('Try again');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('replaces the keypad with reinstall steps when the credential is missing', async () => {
    await renderApp({ settings: { lockEnabled: true } });

    expect(screen.getByText(/only way to clear the lock is to reinstall/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '1' })).not.toBeOnTheScreen();
  });

  it('shows an error when an attempt cannot be saved', async () => {
    const { secureStore } = await renderLockedApp({ pin: '2580' });
    secureStore.setItem.mockRejectedValueOnce(new SimulatedError('setItem failed'));

    await enterPin('2580');

    expect(screen.getByText('Couldn’t check your PIN. Try again.')).toBeOnTheScreen();
  });

  it('reads nothing in the background, where the Keychain can be unavailable', async () => {
    const { secureStore } = await renderUnlockedApp();
    secureStore.getItem.mockClear();

    await setAppState('background');

    expect(secureStore.getItem).not.toHaveBeenCalled();
  });
});

describe('system views', () => {
  it('dismisses the keyboard on lock', async () => {
    await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await setAppState('background');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('revokes the file of a share sheet on lock', async () => {
    const { files } = await renderUnlockedApp();
    files.revokeSharedFile.mockClear();

    await setAppState('background');

    expect(files.revokeSharedFile).toHaveBeenCalledTimes(1);
  });

  it('closes the in-app browser on lock', async () => {
    const { links } = await renderUnlockedApp();
    links.closeBrowser.mockClear();

    await setAppState('background');

    expect(links.closeBrowser).toHaveBeenCalledTimes(1);
  });
});

describe('app switcher', () => {
  it('shows the privacy overlay while the app is inactive', async () => {
    await renderUnlockedApp();

    await setAppState('inactive');

    expect(screen.getByRole('img', { name: 'Alcove' })).toBeOnTheScreen();
  });

  it('does not lock an app that was only inactive', async () => {
    await renderUnlockedApp();

    await setAppState('inactive');
    await setAppState('active');

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeOnTheScreen();
  });

  it('enables native protection while a PIN is set', async () => {
    const { screenPrivacy } = await renderUnlockedApp();

    expect(screenPrivacy.enableProtection).toHaveBeenCalledTimes(1);
  });

  it('leaves screenshots allowed without a PIN', async () => {
    const { screenPrivacy } = await renderApp();

    expect(screenPrivacy.enableProtection).not.toHaveBeenCalled();
  });
});
