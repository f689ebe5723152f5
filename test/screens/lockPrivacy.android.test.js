import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Linking } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { announceMessage } from '@/components/ui/feedback/announcements';
import { showErrorToast } from '@/components/ui/feedback/toast';
import { enterText, pressButton } from '@/test/actions';
import { enterPin, renderLockedApp, renderUnlockedApp } from '@/test/actions/lock';
import { advanceTime, backgroundAndResumeApp, pressHardwareBack } from '@/test/deviceEvents';
import { navigateTo } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

async function openDeepLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(() => listener({ url }));
}

async function renderDraft(text) {
  await renderUnlockedApp({ pin: '2580', url: '/forms/question' });
  await enterText('Your question', text);
}

describe('locking with a draft and a dialog open', () => {
  async function lockWithDiscardDialog(draftText) {
    await renderDraft(draftText);
    await pressButton('Close');
    await backgroundAndResumeApp();
  }

  it('hides the draft', async () => {
    await renderDraft('Can I sw');

    await backgroundAndResumeApp();

    expect(screen.queryByDisplayValue('Can I sw')).not.toBeOnTheScreen();
  });

  it('unmounts the dialog', async () => {
    await lockWithDiscardDialog('Can I sw');

    expect(
      screen.queryByText('Leave without saving?', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  describe.each([
    ['a deep link', () => openDeepLink('alcove://questions')],
    ['a link to the sitemap', () => openDeepLink('alcove://_sitemap')],
    ['Android back', pressHardwareBack],
  ])('after %s', (_, sendEvent) => {
    it('still shows the lock screen', async () => {
      await lockWithDiscardDialog('Can I sw');

      await sendEvent();

      expect(screen.getByRole('heading')).toHaveTextContent('Enter your PIN');
    });

    it('restores the dialog and the draft on unlock', async () => {
      await lockWithDiscardDialog('Can I sw');
      await sendEvent();

      await enterPin('2580');
      await pressButton('Keep editing');

      expect(screen.getByDisplayValue('Can I sw')).toBeOnTheScreen();
    });
  });
});

describe('Android back on the lock screen', () => {
  it('leaves the app from the keypad', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
    await renderLockedApp();

    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it.each(['Forgot PIN?', 'Get help'])('returns to the keypad from "%s"', async (buttonName) => {
    await renderLockedApp();
    await pressButton(buttonName);

    await pressHardwareBack();

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('messages behind the lock screen', () => {
  it('hides a toast', async () => {
    await renderDraft('Can I swim?');
    await pressButton('Save');

    await backgroundAndResumeApp();

    expect(screen.getByText('Question saved', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('holds an error toast until the unlock', async () => {
    await renderUnlockedApp({ pin: '2580' });
    await backgroundAndResumeApp();

    showErrorToast('Couldn’t save, try again');
    await advanceTime(60_000);
    await enterPin('2580');

    expect(screen.getByText('Couldn’t save, try again')).toBeOnTheScreen();
  });

  it('drops an announcement', async () => {
    await renderUnlockedApp();
    await backgroundAndResumeApp();

    announceMessage('Period saved');

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Period saved');
  });
});

describe('entry points', () => {
  it('redirects a launch link to the root route', () => {
    expect(redirectSystemPath({ path: 'alcove://questions', initial: true })).toBe('/');
  });

  it('requires the PIN after the retry of a render error', async () => {
    const { locale } = await renderUnlockedApp();
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    locale.getRegionCode.mockImplementation(() => {
      throw new SimulatedError('getRegionCode failed');
    });
    await navigateTo('/help');

    await pressButton('Try again');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});
