import { pressButton } from '@/e2e/actions';

export const STATES = [
  { name: 'myths-myth', path: '/myths' },
  {
    name: 'myths-long-fact',
    isVariant: true,
    path: '/myths?mythId=myth-growth-04',
    prepareState: (page) => pressButton(page, 'See the fact'),
  },
  {
    name: 'myths-topics',
    isVariant: true,
    path: '/myths',
    prepareState: (page) => pressButton(page, 'Topics'),
  },
];
