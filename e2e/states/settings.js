export const STATES = [
  { name: 'settings-overview', path: '/settings' },
  { name: 'settings-about', path: '/settings/about' },
  { name: 'settings-health-notice', path: '/settings/health-notice' },
];
