import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { BIOMETRIC_ICONS } from '@/components/lock/biometricIcons';
import { RecoveryScreen } from '@/components/lock/RecoveryScreen';
import { ReinstallSteps } from '@/components/lock/ReinstallSteps';
import { BackButton } from '@/components/navigation/BackButton';
import { Callout } from '@/components/ui/cards/Callout';
import { SceneCard } from '@/components/ui/cards/SceneCard';
import { Text } from '@/components/ui/text/Text';
import { useHardwareBack } from '@/hooks/useHardwareBack';

export function ForgotPinScreen({ biometricType, onBack, onGetHelp }) {
  useHardwareBack(onBack);
  return (
    <RecoveryScreen headerLeft={<BackButton onPress={onBack} />} onGetHelp={onGetHelp}>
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
    </RecoveryScreen>
  );
}
