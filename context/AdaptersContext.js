import { createContext, use } from 'react';

/** Holds the device capabilities that the entry point passes to `App`. */
export const AdaptersContext = createContext(null);

export function useAdapters() {
  return use(AdaptersContext);
}
