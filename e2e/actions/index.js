import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/doubleTap';

const DEFAULT_TIME = '2027-03-18T09:00:00Z';

let previousPressMs = 0;

/** Inactive tabs and routes stay in the DOM, but role queries skip them. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first();
}

/** Waits first, if necessary, so that the app does not take two presses for a double tap. */
export async function pressLocator(locator) {
  const delayMs = Math.max(previousPressMs + DOUBLE_TAP_TIMEOUT_MS - Date.now(), 0);
  await locator.page().waitForTimeout(delayMs);
  await locator.click();
  previousPressMs = Date.now();
}

export function pressControl(page, role, name) {
  return pressLocator(getControl(page, role, name));
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export function enterText(page, label, text) {
  return getControl(page, 'textbox', label).fill(text);
}

export async function selectMenuItem(page, itemName, menuItemName) {
  await pressButton(page, `Options for ${itemName}`);
  await pressButton(page, menuItemName);
}

export async function waitUntilLoaded(page) {
  await page.locator('button:visible').first().waitFor();
  await getControl(page, 'progressbar', 'Loading').waitFor({ state: 'detached' });
}

/** Opens `path` on a new install that is seeded with `sample`. The clock starts at `now`. */
export async function openApp(
  page,
  { path = '/', sample = 'typical', textScale = 'm', now = DEFAULT_TIME } = {},
) {
  await page.clock.install({ time: now });
  const separator = path.includes('?') ? '&' : '?';
  await page.goto(`${path}${separator}${new URLSearchParams({ sample, textScale })}`);
  await waitUntilLoaded(page);
}
