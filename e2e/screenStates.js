import fs from 'node:fs';
import path from 'node:path';

import { THEME_COLORS } from '@/constants/theme';
import { openApp, waitUntilLoaded } from '@/e2e/actions';

const STATES_DIRECTORY = path.join(__dirname, 'states');
const ANIMATION_DURATION_MS = 350;

/**
 * Every screen and state of the app, for the screenshots and the accessibility checks. A state is
 * the options of `openApp`, a `name` and an optional `prepareState(page)`. `isVariant` marks a
 * further state of a screen or overlay, which `npm run test:e2e` skips.
 */
export const SCREEN_STATES = fs
  .readdirSync(STATES_DIRECTORY)
  .flatMap((fileName) => require(path.join(STATES_DIRECTORY, fileName)).STATES);

export async function openScreenState(page, { prepareState, ...options }) {
  await openApp(page, options);
  if (prepareState) {
    await prepareState(page);
    await waitUntilLoaded(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  }
}

export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (expectedColor) =>
      document.querySelector('[style*="--background"]').style.getPropertyValue('--background') ===
      expectedColor,
    THEME_COLORS[colorScheme].background,
  );
}
