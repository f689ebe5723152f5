import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BIOMETRIC_ICONS } from '@/components/lock/biometricIcons';
import { CurrentPinEntry } from '@/components/lock/CurrentPinEntry';
import { Button } from '@/components/ui/buttons/Button';
import { unlockApp } from '@/stores/lockStore';

export function UnlockScreen({ biometricUnlock, onForgotPin, onGetHelp }) {
  const insets = useSafeAreaInsets();
  const biometricKey = biometricUnlock && {
    label: `Unlock with your ${biometricUnlock.type}`,
    icon: BIOMETRIC_ICONS[biometricUnlock.type],
    onPress: biometricUnlock.showPrompt,
  };

  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <CurrentPinEntry
        hasAppIcon
        accessoryKey={biometricKey}
        onVerified={unlockApp}
        footer={
          <View className="flex-row flex-wrap justify-center gap-x-6">
            <Button variant="link" label="Forgot PIN?" onPress={onForgotPin} className="px-4" />
            <Button variant="link" label="Get help" onPress={onGetHelp} className="px-4" />
          </View>
        }
      />
    </View>
  );
}
