import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP } from '@/constants/theme';

/** A row of buttons that stays below a screen's scrolling body, clear of the bottom inset. */
export function ScreenFooter({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row gap-2.5 border-t border-border bg-background px-4 pt-2.5"
      style={{ paddingBottom: insets.bottom + CARD_GAP }}
    >
      {children}
    </View>
  );
}
