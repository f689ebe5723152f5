import { pressButton, pressControl, waitUntilLoaded } from '@/e2e/actions';

async function submitStartDate(page, dayLabel) {
  await pressButton(page, 'Started on…');
  await pressButton(page, /^First day/);
  await pressControl(page, 'radio', dayLabel);
  await pressButton(page, 'Save');
}

export const STATES = [
  { name: 'tracker-empty', path: '/tracker', sample: 'empty' },
  { name: 'tracker-full', path: '/tracker' },
  {
    name: 'tracker-explanation',
    isVariant: true,
    path: '/tracker',
    prepareState: (page) => pressButton(page, 'How the estimate works'),
  },
  {
    name: 'tracker-started',
    path: '/tracker',
    sample: 'empty',
    prepareState: (page) => pressButton(page, 'Period started today'),
  },
  {
    name: 'tracker-open-period-prompt',
    isVariant: true,
    path: '/tracker',
    sample: 'empty',
    async prepareState(page) {
      await submitStartDate(page, 'Wednesday 3 March');
      await page.getByText(/If you are still bleeding/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'tracker-end-sheet-error',
    path: '/tracker',
    sample: 'empty',
    async prepareState(page) {
      await submitStartDate(page, 'Monday 15 March');
      await pressButton(page, 'Period ended');
      await pressControl(page, 'radio', 'Tuesday 2 March');
    },
  },
  {
    name: 'tracker-late',
    isVariant: true,
    path: '/tracker',
    async prepareState(page) {
      await page.clock.setSystemTime('2027-04-06T09:00:00Z');
      await page.reload();
      await waitUntilLoaded(page);
      await page.getByText(/may be late/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'tracker-period-form', path: '/forms/period?startDate=2027-03-18' },
  {
    name: 'tracker-overlap-dialog',
    isVariant: true,
    path: '/tracker',
    prepareState: (page) => submitStartDate(page, 'Wednesday 3 March'),
  },
  {
    name: 'tracker-merge-dialog',
    isVariant: true,
    path: '/tracker',
    prepareState: (page) => submitStartDate(page, 'Saturday 6 March'),
  },
  { name: 'tracker-day-log', path: '/forms/day-log?date=2027-03-02' },
  { name: 'tracker-history', path: '/history' },
  { name: 'tracker-history-empty', isVariant: true, path: '/history', sample: 'empty' },
];
