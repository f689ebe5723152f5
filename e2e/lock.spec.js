import { getControl, openApp, pressButton, pressControl } from '@/e2e/actions';
import { enterPin, setPin } from '@/e2e/actions/lock';
import { expect, test } from '@/e2e/fixtures';

// react-native-web derives AppState from the document's visibility.
async function backgroundAndResumeApp(page) {
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

test('a scroll position survives locking and unlocking', async ({ page }) => {
  await openApp(page, { path: '/settings/lock' });
  await setPin(page, '2580');
  await pressButton(page, 'Back');
  await pressControl(page, 'tab', 'Me');
  await page.setViewportSize({ width: 320, height: 568 });
  const settingsRow = getControl(page, 'button', /^Settings/);
  await settingsRow.scrollIntoViewIfNeeded();

  await backgroundAndResumeApp(page);
  await expect(page.getByText('Settings', { exact: true })).toBeHidden();
  await enterPin(page, '2580');

  await expect(settingsRow).toBeInViewport();
});
