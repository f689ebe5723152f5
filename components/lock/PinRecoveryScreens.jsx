import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { BIOMETRIC_ICONS } from '@/components/lock/biometricIcons';
import { BackButton } from '@/components/navigation/BackButton';
import { GetHelpButton } from '@/components/navigation/GetHelpButton';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/buttons/Button';
import { Callout } from '@/components/ui/cards/Callout';
import { SceneCard } from '@/components/ui/cards/SceneCard';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { BulletList } from '@/components/ui/text/BulletList';
import { Text } from '@/components/ui/text/Text';
import { useHardwareBack } from '@/hooks/useHardwareBack';

const REINSTALL_STEPS = [
  'Delete Alcove from this phone. This also deletes everything you saved in it.',
  'Install Alcove again. It will open without asking for a PIN.',
  'If you have an export file, you can restore your things from it.',
];

function RecoveryLayout({ headerLeft = null, onGetHelp, children }) {
  return (
    <Screen headerLeft={headerLeft} headerRight={<GetHelpButton onPress={onGetHelp} />}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

function ReinstallSteps() {
  return (
    <Callout hue="amber" icon={RotateCcw} title="How to start again">
      <BulletList isOrdered variant="body" items={REINSTALL_STEPS} />
    </Callout>
  );
}

export function ForgotPinScreen({ biometricType, onBack, onGetHelp }) {
  useHardwareBack(onBack);
  return (
    <RecoveryLayout headerLeft={<BackButton onPress={onBack} />} onGetHelp={onGetHelp}>
      <SceneCard
        scene="padlock"
        hue="blue"
        title="Forgot your PIN?"
        message="It happens to everyone. A PIN can’t be looked up or reset, so the only way to clear the lock is to reinstall Alcove."
      />
      <Callout hue="green" icon={Lightbulb} title="Take your time">
        <Text>It might come back to you. Wrong guesses never delete anything.</Text>
      </Callout>
      {biometricType && (
        <Callout hue="purple" icon={BIOMETRIC_ICONS[biometricType]} title="Save your things first">
          <Text>
            You can still unlock with your {biometricType}. Then choose Export data in Settings,
            before you reinstall.
          </Text>
        </Callout>
      )}
      <ReinstallSteps />
    </RecoveryLayout>
  );
}

export function MissingPinScreen({ onGetHelp }) {
  return (
    <RecoveryLayout onGetHelp={onGetHelp}>
      <SceneCard
        scene="repair"
        hue="blue"
        title="This phone has lost your PIN"
        message="It wasn’t anything you did. Alcove is staying locked to keep your things private. The only way to clear the lock is to reinstall Alcove."
      />
      <ReinstallSteps />
    </RecoveryLayout>
  );
}

export function PinReadErrorScreen({ onRetry, onGetHelp }) {
  return (
    <RecoveryLayout onGetHelp={onGetHelp}>
      <EmptyState
        scene="repair"
        title="Couldn’t check the lock"
        message="Nothing has been deleted. Restarting the phone can help."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </RecoveryLayout>
  );
}
