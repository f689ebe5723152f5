import axe from 'axe-core';

import { expect, test } from '@/e2e/fixtures';
import { openScreenState, SCREEN_STATES, setColorScheme } from '@/e2e/screenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
// WCAG exempts links inside a sentence, so role="link" is not listed.
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

async function findAxeViolations(page, runOnly) {
  const { violations } = await page.evaluate((options) => window.axe.run(options), {
    runOnly,
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function findUndersizedTargets(page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .map((element) => ({
          name: element.ariaLabel ?? element.textContent,
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    );
  return targets.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

// One test covers every check of a state, because loading the state is most of its cost.
for (const state of SCREEN_STATES) {
  test(`${state.name} is accessible in both themes`, async ({ page }) => {
    await openScreenState(page, state);
    await page.addScriptTag({ content: axe.source });

    expect.soft(await findUndersizedTargets(page)).toEqual([]);
    expect.soft(await findAxeViolations(page, WCAG_TAGS)).toEqual([]);
    await setColorScheme(page, 'dark');
    // A theme changes only colours.
    expect
      .soft(await findAxeViolations(page, ['color-contrast', 'link-in-text-block']))
      .toEqual([]);
  });
}
