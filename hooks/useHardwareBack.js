import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's back button calls `onBack`. A handler that mounts later takes priority. */
export function useHardwareBack(onBack) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
