import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/navigation/TabBar';
import { pressButton } from '@/test/actions';
import { enterNewPin, enterPin, enterWrongPins, renderUnlockedApp } from '@/test/actions/lock';
import { backgroundAndResumeApp } from '@/test/deviceEvents';
import { renderApp, restartApp } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

describe('setting a PIN', () => {
  async function renderSetPinForm() {
    const adapters = await renderApp({ url: '/settings/lock' });
    await pressButton('Set a PIN');
    return adapters;
  }

  it('starts with the reinstall warning', async () => {
    await renderSetPinForm();

    expect(screen.getByText(/only way back in is to reinstall Alcove/)).toBeOnTheScreen();
  });

  it('enables the lock without locking the app', async () => {
    await renderSetPinForm();

    await enterNewPin('2580');

    expect(screen.getByText('App lock is on')).toBeOnTheScreen();
  });

  it('hides its toast when the next keypad opens', async () => {
    await renderSetPinForm();
    await enterNewPin('2580');
    const toast = screen.getByText('PIN saved');

    await pressButton('Remove PIN');

    expect(toast).not.toBeOnTheScreen();
  });

  it('starts again when the two PINs differ', async () => {
    await renderSetPinForm();

    await enterNewPin('2580', '2581');

    expect(screen.getByText('Those didn’t match. Try again.')).toBeOnTheScreen();
  });

  it('shows an error when the setting cannot be saved', async () => {
    const { sqlite } = await renderSetPinForm();
    sqlite.failStatements(/UPDATE "?settings/);

    await enterNewPin('2580');

    expect(screen.getByText('Couldn’t save, try again')).toBeOnTheScreen();
  });

  it('leaves the lock disabled when the credential cannot be saved', async () => {
    const adapters = await renderSetPinForm();
    adapters.secureStore.setItem.mockRejectedValue(new SimulatedError('setItem failed'));

    await enterNewPin('2580');
    await restartApp(adapters);

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('changing the PIN', () => {
  async function changePinAndLock(currentPin, newPin) {
    await renderUnlockedApp({ pin: currentPin, url: '/settings/lock' });
    await pressButton('Change PIN');
    await enterPin(currentPin);
    await enterNewPin(newPin);
    await backgroundAndResumeApp();
  }

  it('accepts the new PIN', async () => {
    await changePinAndLock('2580', '1379');

    await enterPin('1379');

    expect(screen.getByText('App lock is on')).toBeOnTheScreen();
  });

  it('asks for the current PIN again after a lock', async () => {
    await renderUnlockedApp({ pin: '2580', url: '/forms/set-pin' });
    await enterPin('2580');

    await backgroundAndResumeApp();
    await enterPin('2580');

    expect(screen.getByText('The one you use now')).toBeOnTheScreen();
  });

  it('refuses the previous PIN', async () => {
    await changePinAndLock('2580', '1379');

    await enterPin('2580');

    expect(screen.getByText('That PIN isn’t right. Try again.')).toBeOnTheScreen();
  });
});

describe('removing the PIN', () => {
  async function renderRemovePinForm(pin) {
    const adapters = await renderUnlockedApp({ pin, url: '/settings/lock' });
    await pressButton('Remove PIN');
    return adapters;
  }

  it('opens the app without a PIN after a restart', async () => {
    const adapters = await renderRemovePinForm('2580');

    await enterPin('2580');
    await restartApp(adapters);

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeOnTheScreen();
  });

  it('empties the secure store', async () => {
    const { secureStore } = await renderRemovePinForm('2580');

    await enterPin('2580');

    expect(secureStore.items.size).toBe(0);
  });

  it('allows screenshots again', async () => {
    const { screenPrivacy } = await renderRemovePinForm('2580');

    await enterPin('2580');

    expect(screenPrivacy.disableProtection).toHaveBeenCalledTimes(1);
  });

  it('keeps the credential when the setting cannot be saved', async () => {
    const { secureStore, sqlite } = await renderRemovePinForm('2580');
    sqlite.failStatements(/UPDATE "?settings/);

    await enterPin('2580');

    expect(secureStore.items.has('pinCredential')).toBe(true);
  });
});

describe('verifying the current PIN', () => {
  it.each(['/forms/set-pin', '/forms/remove-pin', '/forms/enable-biometrics'])(
    'refuses a wrong PIN on %s',
    async (url) => {
      await renderUnlockedApp({ pin: '2580', url });

      await enterPin('2581');

      expect(screen.getByText('That PIN isn’t right. Try again.')).toBeOnTheScreen();
    },
  );

  it('shares its attempt count with the lock screen', async () => {
    await renderUnlockedApp({ url: '/forms/remove-pin' });
    await enterWrongPins(4);
    await backgroundAndResumeApp();

    await enterWrongPins(1);

    expect(screen.getByText('Try again in 30 seconds')).toBeOnTheScreen();
  });
});
