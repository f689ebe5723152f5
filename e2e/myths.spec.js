import { getControl, openApp } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

test('dragging a card to the left shows the next myth', async ({ page }) => {
  await openApp(page, { path: '/myths', sample: 'empty' });

  await getControl(page, 'button', /^Myth: not true/).hover({ position: { x: 300, y: 200 } });
  await page.mouse.down();
  await page.mouse.move(60, 285, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText(/^2 of \d+$/)).toBeVisible();
});
