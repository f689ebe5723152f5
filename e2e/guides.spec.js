import { getControl, openApp, pressButton } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

test('scrolling to the end of a guide marks it read', async ({ page }) => {
  await openApp(page, { path: '/guides/growth', sample: 'empty' });
  const readCheckbox = getControl(page, 'checkbox', 'I’ve read this guide');

  await readCheckbox.scrollIntoViewIfNeeded();

  await expect(readCheckbox).toBeChecked();
});

test('a guide section collapses on a press', async ({ page }) => {
  await openApp(page, { path: '/guides/first-period', sample: 'empty' });

  await pressButton(page, 'What a period is');

  await expect(page.getByText('Nothing is cut, and nothing is broken.')).toBeHidden();
});
