import { AppState } from 'react-native';

/** Calls `onChange(appState)` on each change, until the returned function is called. */
export function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
