import { View } from 'react-native';

import { HUE_SURFACE_CLASS_NAMES } from '@/components/ui/cards/surfaces';
import { mergeClassNames } from '@/lib/classNames';

/** A grey surface, or the surface of `hue`. */
export function Card({ hue, className, ...props }) {
  const surfaceClassName = hue ? HUE_SURFACE_CLASS_NAMES[hue] : 'bg-card';
  return (
    <View className={mergeClassNames('rounded-card p-4', surfaceClassName, className)} {...props} />
  );
}
