import { View } from 'react-native';

import { AppIcon } from '@/components/illustrations/AppIcon';
import { useAppState } from '@/hooks/useAppState';

/** Hides the screen in the iOS app switcher, where the app is inactive but not yet locked. */
export function PrivacyOverlay() {
  if (useAppState() !== 'inactive') {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label="Alcove"
      className="absolute inset-0 items-center justify-center bg-background"
    >
      <AppIcon size={96} />
    </View>
  );
}
