import { enterText, pressButton } from '@/e2e/actions';

export const STATES = [
  { name: 'error-not-found', path: '/unknown-route' },
  { name: 'error-database', path: '/?failure=database', sample: 'empty' },
  { name: 'error-render', path: '/?failure=render', sample: 'empty' },
  { name: 'error-query', path: '/tracker?failure=query', sample: 'empty' },
  {
    name: 'error-save',
    path: '/forms/day-log?date=2027-03-02&failure=save',
    async prepareState(page) {
      await enterText(page, 'Note', 'A warm bath helped.');
      await pressButton(page, 'Save');
    },
  },
];
