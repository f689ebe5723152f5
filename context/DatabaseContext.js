import { createContext, use } from 'react';

export const DatabaseContext = createContext(null);

export function useDatabase() {
  return use(DatabaseContext);
}
