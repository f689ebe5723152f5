import { createContext, use } from 'react';

/** True for the routes while the lock screen hides them, and always false on the lock screen. */
export const HiddenByLockContext = createContext(false);

export function useIsHiddenByLock() {
  return use(HiddenByLockContext);
}
