import { pressButton, pressControl } from '@/e2e/actions';

function openOptions(page) {
  return pressButton(page, /^Choose what to show/);
}

export const STATES = [
  { name: 'summary-empty', isVariant: true, sample: 'empty' },
  { name: 'summary-full' },
  { name: 'summary-options', isVariant: true, prepareState: openOptions },
  {
    name: 'summary-notes',
    isVariant: true,
    async prepareState(page) {
      await openOptions(page);
      await pressControl(page, 'switch', /^My notes/);
      await pressButton(page, 'Close');
      await page.getByRole('heading', { name: 'Notes' }).scrollIntoViewIfNeeded();
    },
  },
].map((state) => ({ path: '/summary', ...state }));
