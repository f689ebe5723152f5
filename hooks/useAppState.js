import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getAppState() {
  return AppState.currentState;
}

/** Returns 'active', 'background' or, on iOS only, 'inactive'. */
export function useAppState() {
  return useSyncExternalStore(subscribeToAppState, getAppState);
}
