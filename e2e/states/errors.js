export const STATES = [{ name: 'error-not-found', path: '/unknown-route' }];
