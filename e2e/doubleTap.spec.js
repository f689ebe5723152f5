import { getControl, openApp, pressButton, pressControl } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

const RENDER_DELAY_MS = 300;

// Both taps get the same time, so the result does not depend on the machine's speed.
async function doubleTapControl(page, role, name) {
  await page.clock.setFixedTime('2027-03-18T10:00:00Z');
  await getControl(page, role, name).dblclick({ delay: RENDER_DELAY_MS });
  await page.waitForTimeout(RENDER_DELAY_MS);
}

test('a double tap presses nothing in the sheet that it opens', async ({ page }) => {
  await openApp(page, { path: '/tracker', sample: 'empty' });
  await pressButton(page, 'Period started today');

  await doubleTapControl(page, 'button', 'Period ended');

  await expect(getControl(page, 'button', 'It ended today')).toBeVisible();
});

test('a double tap presses nothing under the dialog that it closes', async ({ page }) => {
  await openApp(page, { path: '/tracker', sample: 'empty' });
  await pressButton(page, 'Tuesday 2 March');
  await pressControl(page, 'checkbox', 'Cramps');
  await pressButton(page, 'Close');

  await doubleTapControl(page, 'button', 'Leave');

  await expect(page.getByText('No periods logged yet')).toBeVisible();
});
