import { View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

/** The dot at `activeIndex` is wider. `getDotClassName(index)` returns each dot's colour classes. */
export function ProgressDots({ dotCount, activeIndex, getDotClassName, className, ...props }) {
  return (
    <View className={mergeClassNames('flex-row justify-center gap-1', className)} {...props}>
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          className={mergeClassNames(
            'h-2 rounded-full',
            index === activeIndex ? 'w-6' : 'w-2',
            getDotClassName(index),
          )}
        />
      ))}
    </View>
  );
}
