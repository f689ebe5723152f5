import { ScrollView } from 'react-native';

import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';

/** A screen's scrolling column of cards. */
export function ScrollBody({ hasFloatingButton, ...props }) {
  const contentStyle = useScrollContentStyle({ hasFloatingButton });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...props}
    />
  );
}
