import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/lib/classNames';

export function OnboardingFooter({ className, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={mergeClassNames('gap-2.5 py-3', className)}
      style={{ marginBottom: insets.bottom }}
    >
      {children}
    </View>
  );
}
