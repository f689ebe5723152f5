import { AppState } from 'react-native';
import { create } from 'zustand';

import { useSettingsStore } from '@/stores/settingsStore';

const RESUME_TIMEOUT_MS = 2000;

// `isAuthenticated` starts false, so the first frame of an app with a PIN is the lock screen.
const useLockStore = create(() => ({ isAuthenticated: false }));

export function useIsLocked() {
  const isLockEnabled = useSettingsStore((settings) => settings.lockEnabled);
  const isAuthenticated = useLockStore((state) => state.isAuthenticated);
  return isLockEnabled && !isAuthenticated;
}

export function getIsLocked() {
  return useSettingsStore.getState().lockEnabled && !useLockStore.getState().isAuthenticated;
}

export function lockApp() {
  useLockStore.setState({ isAuthenticated: false });
}

/**
 * Authentication can finish in the background: the user has left, or an Android biometric prompt has
 * paused the activity. It then counts only if the app resumes within RESUME_TIMEOUT_MS.
 */
export function unlockApp() {
  if (AppState.currentState !== 'background') {
    useLockStore.setState({ isAuthenticated: true });
    return;
  }
  const deadlineMs = Date.now() + RESUME_TIMEOUT_MS;
  const subscription = AppState.addEventListener('change', (appState) => {
    subscription.remove();
    if (appState === 'active' && Date.now() <= deadlineMs) {
      useLockStore.setState({ isAuthenticated: true });
    }
  });
}

/** Calls `callback` now, or on the next unlock if the app is locked. */
export function runWhenUnlocked(callback) {
  if (!getIsLocked()) {
    callback();
    return;
  }
  const unsubscribe = useLockStore.subscribe(({ isAuthenticated }) => {
    if (isAuthenticated) {
      unsubscribe();
      callback();
    }
  });
}

export function waitUntilUnlocked() {
  return new Promise((resolve) => runWhenUnlocked(resolve));
}
