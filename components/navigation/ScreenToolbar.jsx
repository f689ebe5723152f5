import { View } from 'react-native';

/** Content that stays above a screen's scrolling body. */
export function ScreenToolbar({ children }) {
  return <View className="px-4 pb-2.5">{children}</View>;
}
