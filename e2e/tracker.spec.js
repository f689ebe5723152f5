import { enterText, getControl, openApp, pressButton, pressControl } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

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
