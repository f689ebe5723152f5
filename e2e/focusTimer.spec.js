import { getControl, openApp, pressButton } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

/** Unloads the app for `elapsedTime` (mm:ss or hh:mm:ss), and then loads it again. */
async function reloadAppAfter(page, elapsedTime) {
  const appUrl = page.url();
  await page.goto('about:blank');
  await page.clock.fastForward(elapsedTime);
  await page.goto(appUrl);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { path: '/study', sample: 'empty' });
  await pressButton(page, 'Start focus');
  await getControl(page, 'button', 'Pause').waitFor();
});

test('a running focus block keeps time across a reload', async ({ page }) => {
  await reloadAppAfter(page, '10:00');

  await expect(page.getByRole('timer')).toHaveAccessibleName('Focus, 15 minutes left');
});

test('a focus block that ends while the app is unloaded is recorded', async ({ page }) => {
  await reloadAppAfter(page, '03:00:00');

  await expect(page.getByText('25 min today')).toBeVisible();
});
