import { enterText, getControl, pressButton, pressControl } from '@/e2e/actions';

const LOW_DAY_COUNT = 7;

async function addLowCheckIns(page) {
  for (let dayIndex = 0; dayIndex < LOW_DAY_COUNT; dayIndex += 1) {
    await pressButton(page, 'Low');
    await pressButton(page, 'Save');
    await getControl(page, 'heading', 'Feelings').waitFor();
    await page.clock.fastForward('24:00:00');
  }
}

export const STATES = [
  { name: 'feelings-empty', isVariant: true, path: '/feelings', sample: 'empty' },
  {
    name: 'feelings-overview',
    path: '/feelings',
    prepareState: (page) => pressControl(page, 'checkbox', 'Favourite'),
  },
  {
    name: 'feelings-advisory',
    isVariant: true,
    path: '/feelings',
    sample: 'empty',
    prepareState: addLowCheckIns,
  },
  {
    name: 'feelings-form-lowest-mood',
    path: '/forms/check-in?mood=1',
    prepareState: (page) => pressControl(page, 'checkbox', 'Worried'),
  },
  {
    name: 'feelings-form-error',
    isVariant: true,
    path: '/forms/check-in?mood=4',
    async prepareState(page) {
      await enterText(page, 'Note (optional)', 'So much happened today. '.repeat(13));
      await pressButton(page, 'Save');
    },
  },
  { name: 'feelings-history', path: '/feelings/history' },
  { name: 'feelings-history-empty', isVariant: true, path: '/feelings/history', sample: 'empty' },
  { name: 'feelings-favourites', path: '/feelings/favourites' },
  {
    name: 'feelings-favourites-empty',
    isVariant: true,
    path: '/feelings/favourites',
    sample: 'empty',
  },
];
