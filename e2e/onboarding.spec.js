import { enterText, getControl, pressButton } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

test('completed onboarding survives a reload', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await enterText(page, 'Nickname', 'Zee');
  await pressButton(page, 'Save and start');
  await getControl(page, 'tab', 'Home').waitFor();

  await page.reload();

  await expect(getControl(page, 'heading', /, Zee$/)).toBeVisible();
});

test('a swipe to the left shows the next onboarding card', async ({ page }) => {
  await page.goto('/');
  await getControl(page, 'heading', 'A quiet place for growing up').waitFor();

  await page.mouse.move(320, 200);
  await page.mouse.down();
  await page.mouse.move(80, 200, { steps: 10 });
  await page.mouse.up();

  await expect(getControl(page, 'heading', 'What you save stays on this phone')).toBeInViewport();
});
