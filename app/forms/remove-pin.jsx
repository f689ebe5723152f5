import { CurrentPinEntry } from '@/components/lock/CurrentPinEntry';
import { LockFormScreen } from '@/components/lock/LockFormScreen';
import { closeLockForm } from '@/components/navigation/routeActions';
import { showToast } from '@/components/ui/feedback/toast';
import { useRemovePin } from '@/hooks/lock/useLockSettings';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export default function RemovePinRoute() {
  const removePin = useRemovePin();

  const [handleVerified] = useAsyncAction(async () => {
    await removePin();
    showToast('PIN removed');
    closeLockForm();
  });

  return (
    <LockFormScreen title="Remove PIN">
      <CurrentPinEntry hint="This turns the app lock off" onVerified={handleVerified} />
    </LockFormScreen>
  );
}
