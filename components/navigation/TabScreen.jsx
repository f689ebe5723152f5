import { router } from 'expo-router';
import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderButton } from '@/components/navigation/HeaderButton';
import { Screen } from '@/components/navigation/Screen';

export function TabScreen({ title, children }) {
  const windowInsets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const contentInsets = useMemo(() => ({ ...windowInsets, bottom: 0 }), [windowInsets]);

  return (
    <Screen
      title={title}
      headerLeft={null}
      headerRight={<HeaderButton label="Get help" onPress={() => router.navigate('/help')} />}
    >
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </Screen>
  );
}
