import { pressButton } from '@/e2e/actions';

export const STATES = [
  { name: 'myths-myth', path: '/myths' },
  {
    name: 'myths-long-fact',
    path: '/myths?mythId=myth-growth-04',
    prepareState: (page) => pressButton(page, 'See the fact'),
  },
  { name: 'myths-topics', path: '/myths', prepareState: (page) => pressButton(page, 'Topics') },
];
