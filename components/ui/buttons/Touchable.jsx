import { Pressable } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

/** The base of every control: a role, a pressed state and a touch target of at least 44 points. */
export function Touchable({ role = 'button', className, ...props }) {
  return (
    <Pressable
      role={role}
      className={mergeClassNames('min-h-11 min-w-11 active:opacity-60', className)}
      {...props}
    />
  );
}
