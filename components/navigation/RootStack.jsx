import { Stack } from 'expo-router';
import { View } from 'react-native';

import { useAppTheme } from '@/context/ThemeContext';
import { useOverlayStore } from '@/stores/overlayStore';
import { useSettingsStore } from '@/stores/settingsStore';

// A form is a card route with a vertical animation. A modal route would draw above the app lock.
function getRouteAnimation(routeName) {
  return routeName.startsWith('forms/') ? 'slide_from_bottom' : 'default';
}

export function RootStack() {
  const { isMotionReduced } = useAppTheme();
  const isOnboarded = useSettingsStore((settings) => settings.onboarded);
  const hasOverlay = useOverlayStore(({ overlayCount }) => overlayCount > 0);

  return (
    <View aria-hidden={hasOverlay} collapsable={false} className="flex-1">
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: isMotionReduced ? 'none' : getRouteAnimation(route.name),
        })}
      >
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </View>
  );
}
