import { enterText, getControl, openApp, pressButton, pressControl } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

// The clock is paused, so the interval between the taps does not depend on the machine's speed.
async function doubleTapButton(page, name) {
  const button = getControl(page, 'button', name);
  await button.hover();
  await page.clock.pauseAt('2027-03-18T10:00:00Z');
  await button.dblclick({ delay: 100 });
}

test('a day log persists across a reload', async ({ page }) => {
  await openApp(page, { path: '/tracker', sample: 'empty' });
  await pressButton(page, 'Tuesday 2 March');
  await pressControl(page, 'radio', 'Medium');
  await pressControl(page, 'checkbox', 'Cramps');
  await enterText(page, 'Note', 'A bath helped.');
  await pressButton(page, 'Save');
  await pressButton(page, 'No, just keep the log');

  await page.reload();
  await pressButton(page, 'Tuesday 2 March, has a log');

  await expect(getControl(page, 'radio', 'Medium')).toBeChecked();
  await expect(getControl(page, 'checkbox', 'Cramps')).toBeChecked();
  await expect(getControl(page, 'textbox', 'Note')).toHaveValue('A bath helped.');
});

test('a double tap on "Period ended" presses nothing in its sheet', async ({ page }) => {
  await openApp(page, { path: '/tracker', sample: 'empty' });
  await pressButton(page, 'Period started today');

  await doubleTapButton(page, 'Period ended');

  await expect(getControl(page, 'button', 'It ended today')).toBeVisible();
});
