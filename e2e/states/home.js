import { millisecondsInDay } from 'date-fns/constants';

export const STATES = [
  { name: 'home-typical', path: '/' },
  {
    name: 'home-first-use',
    isVariant: true,
    path: '/',
    sample: 'empty',
    now: '2027-03-18T15:00:00Z',
  },
  {
    name: 'home-late-period',
    isVariant: true,
    path: '/',
    prepareState: (page) => page.clock.fastForward(16 * millisecondsInDay),
  },
  { name: 'me-typical', path: '/me' },
];
