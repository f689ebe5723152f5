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

// One evaluation selects and measures, because a list can unmount a row between two.
async function findUndersizedTargets(page) {
  const targets = await page.evaluate(
    (selector) =>
      [...document.querySelectorAll(selector)]
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
        .map((element) => ({
          name: element.ariaLabel ?? element.textContent,
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    CONTROL_SELECTOR,
  );
  return targets.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

// One test covers every check of a state, because loading the state is most of its cost.
for (const state of SCREEN_STATES) {
  const tag = state.isVariant ? '@variant' : [];
  test(`${state.name} is accessible in both themes`, { tag }, async ({ page }) => {
    await openScreenState(page, state);
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

    expect.soft(await findUndersizedTargets(page)).toEqual([]);
    expect.soft(await findAxeViolations(page, WCAG_TAGS)).toEqual([]);
    await setColorScheme(page, 'dark');
    // A theme changes only colours.
    expect
      .soft(await findAxeViolations(page, ['color-contrast', 'link-in-text-block']))
      .toEqual([]);
  });
}
