import { View } from 'react-native';

import { Backdrop } from '@/components/ui/overlays/Backdrop';

/** An Overlay that covers its parent view. The lock and fatal error screens have no portal host. */
export function InlineOverlay({ onBackdropPress, children }) {
  return (
    <View className="absolute inset-0">
      <Backdrop onPress={onBackdropPress} />
      {children}
    </View>
  );
}
