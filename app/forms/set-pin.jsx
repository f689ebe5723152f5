import { useState } from 'react';

import { CurrentPinEntry } from '@/components/lock/CurrentPinEntry';
import { LockFormScreen } from '@/components/lock/LockFormScreen';
import { NewPinEntry } from '@/components/lock/NewPinEntry';
import { ReinstallWarning } from '@/components/lock/ReinstallWarning';
import { closeLockForm } from '@/components/navigation/routeActions';
import { showToast } from '@/components/ui/feedback/toast';
import { useBackgroundListener } from '@/hooks/lock/useBackgroundListener';
import { useSetPin } from '@/hooks/lock/useLockSettings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettingsStore } from '@/stores/settingsStore';

export default function SetPinRoute() {
  // Read once, because saving a first PIN enables the lock while this route is still closing.
  const [hasCurrentPin] = useState(() => useSettingsStore.getState().lockEnabled);
  const initialStep = hasCurrentPin ? 'currentPin' : 'warning';
  const [step, setStep] = useState(initialStep);
  const setPin = useSetPin();

  // Whoever unlocks next may have used biometrics, without knowing the current PIN.
  useBackgroundListener(() => setStep(initialStep));

  const [submitPin] = useAsyncAction(async (pin) => {
    await setPin(pin);
    showToast(hasCurrentPin ? 'PIN changed' : 'PIN saved');
    closeLockForm();
  });

  return (
    <LockFormScreen title={hasCurrentPin ? 'Change PIN' : 'Set a PIN'}>
      {step === 'currentPin' && (
        <CurrentPinEntry hint="The one you use now" onVerified={() => setStep('warning')} />
      )}
      {step === 'warning' && <ReinstallWarning onAccept={() => setStep('newPin')} />}
      {step === 'newPin' && <NewPinEntry onConfirmed={submitPin} />}
    </LockFormScreen>
  );
}
