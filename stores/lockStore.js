import { create } from 'zustand';

/** `isAuthenticated` starts false, so the first frame of an app with a PIN is the lock screen. */
export const useLockStore = create(() => ({ isAuthenticated: false }));

export function lockApp() {
  useLockStore.setState({ isAuthenticated: false });
}
