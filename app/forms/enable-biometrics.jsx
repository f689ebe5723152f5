import { CurrentPinEntry } from '@/components/lock/CurrentPinEntry';
import { LockFormScreen } from '@/components/lock/LockFormScreen';
import { closeLockForm } from '@/components/navigation/routeActions';
import { showErrorToast, showToast } from '@/components/ui/feedback/toast';
import { useEnableBiometrics } from '@/hooks/lock/useLockSettings';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export default function EnableBiometricsRoute() {
  const enableBiometrics = useEnableBiometrics();

  const [handleVerified] = useAsyncAction(async () => {
    if (await enableBiometrics()) {
      showToast('Quick unlock is on');
    } else {
      showErrorToast('Not turned on. Your PIN still works.');
    }
    closeLockForm();
  });

  return (
    <LockFormScreen title="Quick unlock">
      <CurrentPinEntry hint="To check that it’s you" onVerified={handleVerified} />
    </LockFormScreen>
  );
}
