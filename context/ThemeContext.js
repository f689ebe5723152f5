import { createContext, use } from 'react';

/** Holds `{ colorScheme, colors, variables, textScaleFactor, isMotionReduced }`. */
export const ThemeContext = createContext(null);

export function useAppTheme() {
  return use(ThemeContext);
}
