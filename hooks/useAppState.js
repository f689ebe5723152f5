import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToAppState } from '@/hooks/subscribeToAppState';

function getAppState() {
  return AppState.currentState;
}

/** Returns 'active', 'background' or, on iOS only, 'inactive'. */
export function useAppState() {
  return useSyncExternalStore(subscribeToAppState, getAppState);
}
