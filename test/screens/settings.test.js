import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TAB_ROLE } from '@/components/navigation/TabBar';
import { pressButton, pressControl } from '@/test/actions';
import { selectCountry } from '@/test/actions/help';
import { renderUnlockedApp } from '@/test/actions/lock';
import { buildPeriods } from '@/test/builders/tracker';
import { navigateTo, renderApp, restartApp } from '@/test/renderApp';

jest.mock('expo-constants', () => {
  const actualModule = jest.requireActual('expo-constants');
  return {
    ...actualModule,
    __esModule: true,
    default: { ...actualModule.default, expoConfig: { version: '4.5.6' } },
  };
});

function getTextSample() {
  return screen.getByText(/Words will look like this/);
}

describe('changing a setting', () => {
  it('scales the text sample at once', async () => {
    await renderApp({ url: '/settings' });

    await pressControl('radio', 'Largest');

    expect(getTextSample()).toHaveStyle({ fontSize: 22.1 });
  });

  it('applies the dark theme at once', async () => {
    await renderApp({ url: '/settings' });

    await pressControl('radio', 'Dark');

    expect(getTextSample()).toHaveStyle({ color: '#FFFFFF' });
  });

  it('turns off screen transitions at once', async () => {
    await renderApp({ url: '/settings' });

    await pressControl('switch', /Reduce motion/);

    expect(screen.UNSAFE_queryAllByProps({ stackAnimation: 'none' })).not.toHaveLength(0);
  });

  it('stops haptic pulses at once', async () => {
    const { haptics } = await renderApp({ url: '/settings' });

    await pressControl('switch', /Haptics/);
    await pressButton('Back');
    await pressControl(TAB_ROLE, 'Me');

    expect(haptics.playPulse).not.toHaveBeenCalled();
  });

  it('starts the calendar week on Sunday at once', async () => {
    await renderApp({ url: '/tracker' });
    await navigateTo('/settings');

    await pressControl('radio', 'Sunday');
    await pressButton('Back');

    const weekdayInitials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
    expect(weekdayInitials[0]).toHaveTextContent('S');
  });

  it('shows the estimate on Home at once', async () => {
    await renderApp({
      url: '/settings',
      settings: { showEstimateOnHome: false },
      records: { periods: buildPeriods(['2026-02-01', '2026-03-01']) },
    });

    await pressControl('switch', 'Show period estimate on Home');
    await pressButton('Back');

    expect(screen.getByText('Next period')).toBeOnTheScreen();
  });

  it('applies the help country at once', async () => {
    await renderApp({ url: '/settings' });

    await selectCountry('Australia');
    await navigateTo('/help');

    expect(screen.getByText('Call 000')).toBeOnTheScreen();
  });

  it.each([
    ['radio', /Largest/, true],
    ['radio', /Dark/, true],
    ['radio', /Sunday/, true],
    ['switch', /Reduce motion/, true],
    ['switch', /Haptics/, false],
    ['switch', /estimate on Home/, false],
  ])('persists the %s %s across a restart', async (role, name, checked) => {
    const adapters = await renderApp({ url: '/settings' });
    await pressControl(role, name);

    await restartApp(adapters, '/settings');

    expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
  });

  it('shows an error and keeps the old value when the write fails', async () => {
    const { sqlite } = await renderApp({ url: '/settings' });
    sqlite.failStatements(/COMMIT/);

    await pressControl('radio', 'Dark');

    expect(screen.getByText('Couldn’t save, try again')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Automatic' })).toBeChecked();
  });
});

describe('system reduce motion setting', () => {
  afterEach(() => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  });

  it('turns off screen transitions while reduceMotion is false', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

    await renderApp({ url: '/settings', settings: { reduceMotion: false } });

    expect(screen.UNSAFE_queryAllByProps({ stackAnimation: 'none' })).not.toHaveLength(0);
  });
});

describe('settings information', () => {
  it('shows that the app lock is on', async () => {
    await renderUnlockedApp({ url: '/settings' });

    expect(screen.getByRole('button', { name: /App lock/ })).toHaveTextContent(/On/);
  });

  it('shows that the app lock is off', async () => {
    await renderApp({ url: '/settings' });

    expect(screen.getByRole('button', { name: /App lock/ })).toHaveTextContent(/Off/);
  });

  it.each([
    ['Health notice', /It is not a medical device/],
    ['About', 'Version 4.5.6'],
    ['About', 'Saved on this phone'],
    ['About', /No doctor, nurse or other clinician has reviewed/],
  ])('opens %s, which states %s', async (rowName, expectedText) => {
    await renderApp({ url: '/settings' });

    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists the sources on request', async () => {
    await renderApp({ url: '/settings/about' });

    await pressButton('Show all sources');

    expect(screen.getByText('Mayo Clinic')).toBeOnTheScreen();
  });
});
