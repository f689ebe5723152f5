import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/navigation/TabBar';
import { pressButton } from '@/test/actions';
import { enterNewPin, enterPin, enterWrongPins, renderLockedApp } from '@/test/actions/lock';
import { advanceTime } from '@/test/deviceEvents';
import { renderApp, restartApp } from '@/test/renderApp';

async function setPinAndRestart(pin) {
  const adapters = await renderApp({ url: '/settings/lock' });
  await pressButton('Set a PIN');
  await enterNewPin(pin);
  await restartApp(adapters);
}

describe('acceptance check 11: app lock', () => {
  it('requires the PIN after a restart', async () => {
    await setPinAndRestart('2580');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByText('Tracker', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('opens Home for the correct PIN', async () => {
    await setPinAndRestart('2580');

    await enterPin('2580');

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
  });

  it('starts a 30-second lockout after five wrong PINs', async () => {
    await renderLockedApp();

    await enterWrongPins(5);

    expect(screen.getByText('Try again in 30 seconds')).toBeOnTheScreen();
  });

  it('accepts the correct PIN once the lockout has ended', async () => {
    await renderLockedApp({ pin: '2580' });
    await enterWrongPins(5);

    await advanceTime(30_000);
    await enterPin('2580');

    expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
  });
});
