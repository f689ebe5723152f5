import { Pressable, View } from 'react-native';

import { DoubleTapGuard } from '@/components/ui/buttons/DoubleTapGuard';

/** An Overlay that covers its parent view. The lock and fatal error screens have no portal host. */
export function InlineOverlay({ onBackdropPress, children }) {
  return (
    <View className="absolute inset-0 bg-backdrop">
      <Pressable aria-hidden tabIndex={-1} onPress={onBackdropPress} className="flex-1" />
      {children}
      <DoubleTapGuard />
    </View>
  );
}
