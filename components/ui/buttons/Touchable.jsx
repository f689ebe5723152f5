import { Pressable } from 'react-native';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { mergeClassNames } from '@/lib/classNames';

/** The base of every control: a role, a pressed state and a touch target of at least 44 points. */
export function Touchable({ role = 'button', className, onPress, ...props }) {
  const handlePress = useDoubleTapGuard(onPress, props['aria-label']);
  return (
    <Pressable
      role={role}
      onPress={handlePress}
      className={mergeClassNames('min-h-11 min-w-11 active:opacity-60', className)}
      {...props}
    />
  );
}
