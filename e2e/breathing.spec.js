// Jest replaces Reanimated with a mock, so only a browser runs the animation.

import { getControl, openApp, pressButton } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

const ANIMATION_CASES = [
  { elapsedMs: 2000, expectedLabel: 'Breathe in', expectedScale: 0.72 },
  { elapsedMs: 6000, expectedLabel: 'Hold', expectedScale: 0.88 },
  { elapsedMs: 13_900, expectedLabel: 'Breathe out', expectedScale: 0.56 },
];

function getOuterDiscScale(page) {
  return page
    .getByTestId('breathing-disc')
    .first()
    .evaluate((disc) => disc.getBoundingClientRect().width / disc.offsetWidth);
}

for (const { elapsedMs, expectedLabel, expectedScale } of ANIMATION_CASES) {
  test(`the breathing circle matches "${expectedLabel}" at ${elapsedMs} ms`, async ({ page }) => {
    await openApp(page, { path: '/breathing', sample: 'empty', now: '2027-03-18T09:00:00Z' });
    await page.clock.pauseAt('2027-03-18T10:00:00Z');

    await pressButton(page, 'Start');
    await page.clock.runFor(elapsedMs);

    await expect(getControl(page, 'heading', expectedLabel)).toBeVisible();
    expect(await getOuterDiscScale(page)).toBeCloseTo(expectedScale, 1);
  });
}
