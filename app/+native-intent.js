/**
 * Ignores every link from outside the app: a launch opens the root route, and a running app stays
 * where it is. The URL scheme exists only because expo-router needs one to start.
 */
export function redirectSystemPath({ initial }) {
  return initial ? '/' : null;
}
