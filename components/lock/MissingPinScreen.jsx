import { RecoveryScreen } from '@/components/lock/RecoveryScreen';
import { ReinstallSteps } from '@/components/lock/ReinstallSteps';
import { SceneCard } from '@/components/ui/cards/SceneCard';

export function MissingPinScreen({ onGetHelp }) {
  return (
    <RecoveryScreen onGetHelp={onGetHelp}>
      <SceneCard
        scene="repair"
        hue="blue"
        title="This phone has lost your PIN"
        message="It wasn’t anything you did. Alcove is staying locked to keep your things private. The only way to clear the lock is to reinstall Alcove."
      />
      <ReinstallSteps />
    </RecoveryScreen>
  );
}
