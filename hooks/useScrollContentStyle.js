import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';

const FLOATING_BUTTON_CLEARANCE = 72;

/** Returns the `contentContainerStyle` of a screen's scroll view or list. */
export function useScrollContentStyle({ hasFloatingButton = false } = {}) {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom:
      insets.bottom + SCREEN_PADDING + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
  };
}
