import { createContext, use } from 'react';

export const DatabaseContext = createContext(null);
export const SetDatabaseContext = createContext(null);

export function useDatabase() {
  return use(DatabaseContext);
}

/** Returns a function that replaces the handle that `useDatabase` returns. */
export function useSetDatabase() {
  return use(SetDatabaseContext);
}
