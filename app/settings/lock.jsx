import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';

import { BiometricsSwitch } from '@/components/lock/BiometricsSwitch';
import { LockFeaturesCard } from '@/components/lock/LockFeaturesCard';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/buttons/Button';
import { SceneCard } from '@/components/ui/cards/SceneCard';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { useBiometricType } from '@/hooks/lock/useBiometricType';
import { useSettingsStore } from '@/stores/settingsStore';

function openSetPinForm() {
  router.navigate('/forms/set-pin');
}

function DisabledLockSettings() {
  return (
    <>
      <SceneCard
        scene="padlock"
        hue="blue"
        title="Keep it just for you"
        message="Add a PIN, so other people who pick up this phone can’t open Alcove."
      />
      <Button label="Set a PIN" onPress={openSetPinForm} />
    </>
  );
}

function EnabledLockSettings() {
  const biometricType = useBiometricType();
  const isBiometricsEnabled = useSettingsStore((settings) => settings.biometrics);
  // An enabled setting stays visible with nothing enrolled, because it applies to later enrolments.
  const hasBiometricsSwitch = biometricType !== null || isBiometricsEnabled;

  return (
    <>
      <SceneCard
        scene="padlock"
        hue="green"
        title="App lock is on"
        message="Every time Alcove opens, it checks that it’s really you first."
      />
      <RowGroup>
        {hasBiometricsSwitch && <BiometricsSwitch biometricType={biometricType} />}
        <MenuRow icon={KeyRound} hue="amber" title="Change PIN" onPress={openSetPinForm} />
        <MenuRow
          icon={LockKeyholeOpen}
          hue="orange"
          title="Remove PIN"
          onPress={() => router.navigate('/forms/remove-pin')}
        />
      </RowGroup>
    </>
  );
}

export default function LockSettingsRoute() {
  const isLockEnabled = useSettingsStore((settings) => settings.lockEnabled);
  return (
    <Screen title="App lock">
      <ScrollBody>
        {isLockEnabled ? <EnabledLockSettings /> : <DisabledLockSettings />}
        <LockFeaturesCard />
      </ScrollBody>
    </Screen>
  );
}
