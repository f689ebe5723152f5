import { router } from 'expo-router';

import { BIOMETRIC_ICONS } from '@/components/lock/biometricIcons';
import { IconTile } from '@/components/ui/icons/IconTile';
import { SwitchRow } from '@/components/ui/rows/SwitchRow';
import { useConfirmation } from '@/context/ConfirmationContext';
import { useUpdateSettings } from '@/hooks/settings/useUpdateSettings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettingsStore } from '@/stores/settingsStore';

const SHARED_DEVICE_WARNING = {
  title: 'Turn on quick unlock?',
  description:
    'Anyone whose face or fingerprint is saved on this phone, now or later, will be able to open Alcove too.',
  confirmLabel: 'Turn on',
  cancelLabel: 'Keep PIN only',
};

/** `biometricType` is `null` if nothing is enrolled. */
export function BiometricsSwitch({ biometricType }) {
  const isEnabled = useSettingsStore((settings) => settings.biometrics);
  const updateSettings = useUpdateSettings();
  const requestConfirmation = useConfirmation();

  const [toggleBiometrics] = useAsyncAction(async () => {
    if (isEnabled) {
      await updateSettings({ biometrics: false });
    } else if (await requestConfirmation(SHARED_DEVICE_WARNING)) {
      router.navigate('/forms/enable-biometrics');
    }
  });

  return (
    <SwitchRow
      leading={<IconTile icon={BIOMETRIC_ICONS[biometricType ?? 'fingerprint']} hue="purple" />}
      title="Quick unlock"
      subtitle={`Use your ${biometricType ?? 'face or fingerprint'}`}
      value={isEnabled}
      onValueChange={toggleBiometrics}
    />
  );
}
