import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { GetHelpButton } from '@/components/navigation/GetHelpButton';
import { Screen } from '@/components/navigation/Screen';

export function TabScreen({ title, children }) {
  const windowInsets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const contentInsets = useMemo(() => ({ ...windowInsets, bottom: 0 }), [windowInsets]);

  return (
    <Screen title={title} headerLeft={null} headerRight={<GetHelpButton />}>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </Screen>
  );
}
