import { ScrollView } from 'react-native';

import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';

/** A screen's scrolling column of cards. */
export function ScrollBody(props) {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...props}
    />
  );
}
