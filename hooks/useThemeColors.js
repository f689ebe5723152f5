import { useAppTheme } from '@/context/ThemeContext';

/** Returns the colour tokens, for props that take no class name. */
export function useThemeColors() {
  return useAppTheme().colors;
}
