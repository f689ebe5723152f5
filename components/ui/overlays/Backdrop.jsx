import { Pressable } from 'react-native';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

export function Backdrop({ onPress }) {
  const handlePress = useDoubleTapGuard(onPress);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={handlePress}
      className="absolute inset-0 bg-backdrop"
    />
  );
}
