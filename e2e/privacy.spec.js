import { openApp, pressButton, pressControl, waitUntilLoaded } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

// Each path is a tab, then the buttons that lead from it to one screen.
const NAVIGATION_PATHS = [
  ['Home', 'Get help'],
  ['Learn', /^Is it normal/],
  ['Learn', /^Quiz/],
  ['Learn', /^Myth/],
  ['Learn', /^Parents/, /^Support/],
  ['Tracker', 'See all', /^Summary/],
  ['Me', /^Routines/],
  ['Me', /^Feelings/],
  ['Me', /^Study zone/],
  ['Me', /^Question box/],
  ['Me', /^Settings/, /^Export data/],
  ['Me', /^Settings/, 'About'],
];

async function visitScreens(page) {
  for (const [tabName, ...buttonNames] of NAVIGATION_PATHS) {
    await pressControl(page, 'tab', tabName);
    for (const buttonName of buttonNames) {
      await pressButton(page, buttonName);
      await waitUntilLoaded(page);
    }
    for (let depth = buttonNames.length; depth > 0; depth--) {
      await pressButton(page, 'Back');
    }
  }
}

test('navigating the app sends no request to another origin', async ({
  page,
  context,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));

  await openApp(page);
  await visitScreens(page);

  expect([...requestedOrigins]).toEqual([baseURL]);
});
