import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/navigation/TabBar';
import { pressButton, pressControl } from '@/test/actions';
import {
  createAdaptersWithPin,
  enterPin,
  enterWrongPins,
  renderLockedApp,
  renderUnlockedApp,
} from '@/test/actions/lock';
import { advanceTime, backgroundAndResumeApp, setAppState } from '@/test/deviceEvents';
import { restartApp } from '@/test/renderApp';

describe('biometrics switch', () => {
  async function renderWithFingerprintEnrolled(settings) {
    const adapters = await createAdaptersWithPin('2580');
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

describe('biometric unlock', () => {
  async function renderWithFaceEnrolled({ isEnabled = true, isMatch = false } = {}) {
    const adapters = await createAdaptersWithPin('2580');
    adapters.biometrics.getEnrolledType.mockResolvedValue('face');
    adapters.biometrics.authenticateUser.mockResolvedValue(isMatch);
    return renderLockedApp({ adapters, settings: { biometrics: isEnabled } });
  }

  async function authenticateInBackground() {
    const { biometrics } = await renderWithFaceEnrolled();
    biometrics.authenticateUser.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 100, true)),
    );
    await pressButton('Unlock with your face');
    await setAppState('background');
    await advanceTime(100);
  }

  it('unlocks from the automatic prompt', async () => {
    await renderWithFaceEnrolled({ isMatch: true });

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeOnTheScreen();
  });

  it('does not prompt while the setting is off', async () => {
    const { biometrics } = await renderWithFaceEnrolled({ isEnabled: false });

    expect(biometrics.authenticateUser).not.toHaveBeenCalled();
  });

  it('does not prompt in the background', async () => {
    const { biometrics } = await renderWithFaceEnrolled({ isMatch: true });
    biometrics.authenticateUser.mockClear();

    await setAppState('background');

    expect(biometrics.authenticateUser).not.toHaveBeenCalled();
  });

  it('prompts again for the next lock', async () => {
    const { biometrics } = await renderWithFaceEnrolled({ isMatch: true });

    await backgroundAndResumeApp();

    expect(biometrics.authenticateUser).toHaveBeenCalledTimes(2);
  });

  it.each(['inactive', 'background'])(
    'does not repeat a cancelled prompt on return from the %s state',
    async (appState) => {
      const { biometrics } = await renderWithFaceEnrolled({ isMatch: false });

      await setAppState(appState);
      await setAppState('active');

      expect(biometrics.authenticateUser).toHaveBeenCalledTimes(1);
    },
  );

  it('accepts the PIN after a cancelled prompt', async () => {
    await renderWithFaceEnrolled({ isMatch: false });

    await enterPin('2580');

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeOnTheScreen();
  });

  it('suggests an export before reinstalling for a forgotten PIN', async () => {
    await renderWithFaceEnrolled();

    await pressButton('Forgot PIN?');

    expect(
      screen.getByText(/still unlock with your face. Then choose Export data/),
    ).toBeOnTheScreen();
  });

  it('removes its keypad button once nothing is enrolled', async () => {
    const { biometrics } = await renderWithFaceEnrolled();

    biometrics.getEnrolledType.mockResolvedValue(null);
    await backgroundAndResumeApp();

    expect(screen.queryByRole('button', { name: /^Unlock with/ })).not.toBeOnTheScreen();
  });

  it('does not prompt on a launch during a lockout', async () => {
    const adapters = await renderWithFaceEnrolled();
    await enterWrongPins(5);
    adapters.biometrics.authenticateUser.mockClear();

    await restartApp(adapters);

    expect(adapters.biometrics.authenticateUser).not.toHaveBeenCalled();
  });

  it('unlocks when the prompt itself paused the activity', async () => {
    await authenticateInBackground();

    await setAppState('active');

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeOnTheScreen();
  });

  it('stays locked when the app resumes long after the match', async () => {
    await authenticateInBackground();

    await advanceTime(5000);
    await setAppState('active');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});
