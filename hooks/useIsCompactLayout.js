import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '@/context/ThemeContext';

const MIN_REGULAR_WIDTH = 330;

/** Returns true if the window is too narrow, at the current text size, for side-by-side labels. */
export function useIsCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  const { textScaleFactor } = useAppTheme();
  return width / (fontScale * textScaleFactor) < MIN_REGULAR_WIDTH;
}
