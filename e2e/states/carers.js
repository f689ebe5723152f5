import { pressControl } from '@/e2e/actions';

export const STATES = [
  { name: 'carers-overview', path: '/carers' },
  { name: 'carers-article', path: '/carers/articles/what-to-buy' },
  { name: 'carers-starters', path: '/carers/starters' },
  { name: 'carers-support', path: '/carers/support' },
  {
    name: 'carers-offline-dialog',
    isVariant: true,
    path: '/carers/support',
    async prepareState(page) {
      await page.context().setOffline(true);
      await pressControl(page, 'link', 'Open website: NSPCC Helpline');
    },
  },
];
