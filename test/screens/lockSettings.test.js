import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/actions';
import {
  backgroundAndResumeApp,
  buildAdaptersWithPin,
  enterPin,
  enterWrongPins,
  renderUnlockedApp,
} from '@/test/actions/lock';
import { renderApp, restartApp } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

async function enterNewPin(firstPin, secondPin = firstPin) {
  await pressButton('I understand');
  await enterPin(firstPin);
  await enterPin(secondPin);
}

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

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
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

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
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

describe('biometrics switch', () => {
  async function renderWithFingerprintEnrolled(settings) {
    const adapters = await buildAdaptersWithPin('2580');
    adapters.biometrics.getEnrolledType.mockResolvedValue('fingerprint');
    return renderUnlockedApp({ adapters, settings, pin: '2580', url: '/settings/lock' });
  }

  async function enableBiometrics() {
    await pressControl('switch', /Quick unlock/);
    await pressButton('Turn on');
    await enterPin('2580');
  }

  it('is absent when nothing is enrolled', async () => {
    await renderUnlockedApp({ url: '/settings/lock' });

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('stays visible while it is on with nothing enrolled', async () => {
    await renderUnlockedApp({ url: '/settings/lock', settings: { biometrics: true } });

    expect(screen.getByRole('switch', { name: /Quick unlock/ })).toBeChecked();
  });

  it('warns that anyone enrolled on the phone can unlock', async () => {
    await renderWithFingerprintEnrolled();

    await pressControl('switch', /Quick unlock/);

    expect(screen.getByText(/Anyone whose face or fingerprint is saved/)).toBeOnTheScreen();
  });

  it('turns on after the PIN and a successful prompt', async () => {
    const { biometrics } = await renderWithFingerprintEnrolled();
    biometrics.authenticateUser.mockResolvedValue(true);

    await enableBiometrics();

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('stays off when the prompt is refused', async () => {
    const { biometrics } = await renderWithFingerprintEnrolled();
    biometrics.authenticateUser.mockResolvedValue(false);

    await enableBiometrics();

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('turns off without the PIN', async () => {
    await renderWithFingerprintEnrolled({ biometrics: true });

    await pressControl('switch', /Quick unlock/);

    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});
