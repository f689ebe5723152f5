import { RecoveryScreen } from '@/components/lock/RecoveryScreen';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';

export function PinReadErrorScreen({ onRetry, onGetHelp }) {
  return (
    <RecoveryScreen onGetHelp={onGetHelp}>
      <EmptyState
        scene="repair"
        title="Couldn’t check the lock"
        message="Nothing has been deleted. Restarting the phone can help."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </RecoveryScreen>
  );
}
