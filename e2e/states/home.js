export const STATES = [
  { name: 'home-typical', path: '/' },
  { name: 'home-first-use', path: '/', sample: 'empty', now: '2027-03-18T15:00:00Z' },
  { name: 'me-typical', path: '/me' },
];
