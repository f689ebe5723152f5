import { test } from '@/e2e/fixtures';
import { openScreenState, SCREEN_STATES, setColorScheme } from '@/e2e/screenStates';

for (const state of SCREEN_STATES) {
  test(`${state.name} in light and dark`, async ({ page }) => {
    await openScreenState(page, state);
    await page.screenshot({ path: `screenshots/${state.name}.light.png` });
    await setColorScheme(page, 'dark');
    await page.screenshot({ path: `screenshots/${state.name}.dark.png` });
  });

  test(`${state.name} at the largest text size on a small phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openScreenState(page, { ...state, textScale: 'xl' });
    await page.screenshot({ path: `screenshots/${state.name}.small.png` });
  });
}
