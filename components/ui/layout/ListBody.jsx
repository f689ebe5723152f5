import { FlatList } from 'react-native';

import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';

/** A screen's virtualised column of cards, keyed by `id`. It takes the props of FlatList. */
export function ListBody({ hasFloatingButton, ...props }) {
  const contentStyle = useScrollContentStyle({ hasFloatingButton });
  return (
    <FlatList
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...props}
    />
  );
}
