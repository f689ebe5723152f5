import { enterText, getControl, openApp } from '@/e2e/actions';
import { expect, test } from '@/e2e/fixtures';

// The area of a 320 × 568 screen that remains above an open keyboard.
test.use({ viewport: { width: 320, height: 310 } });

const SEARCH_SCREENS = [
  { path: '/learn', label: 'Search guides, questions and words' },
  { path: '/checker', label: 'Search questions' },
  { path: '/glossary', label: 'Search for a word' },
];

for (const { path, label } of SEARCH_SCREENS) {
  test(`Get help stays visible above the scrolled search results of ${path}`, async ({ page }) => {
    await openApp(page, { path, textScale: 'xl' });
    await enterText(page, label, 'spots');

    await page.getByText('Not what you meant?').scrollIntoViewIfNeeded();

    await expect(getControl(page, 'button', 'Get help')).toBeInViewport({ ratio: 1 });
  });
}
