import { useState } from 'react';

import { PinEntry } from '@/components/lock/PinEntry';
import { MAX_FAILED_ATTEMPTS } from '@/constants/lock';
import { usePinStatus, useVerifyPin } from '@/hooks/lock/usePinStatus';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatCount } from '@/lib/format';

const WRONG_PIN_MESSAGE = 'That PIN isn’t right. Try again.';
const LAST_ATTEMPT_MESSAGE = 'That PIN isn’t right. One more try before a short wait.';
const VERIFICATION_ERROR_MESSAGE = 'Couldn’t check your PIN. Try again.';

function getPinErrorMessage(outcome, failureCount) {
  if (outcome === 'error') {
    return VERIFICATION_ERROR_MESSAGE;
  }
  // The attempt that starts a lockout also resets `failureCount`.
  if (outcome === 'rejected' && failureCount > 0) {
    return failureCount === MAX_FAILED_ATTEMPTS - 1 ? LAST_ATTEMPT_MESSAGE : WRONG_PIN_MESSAGE;
  }
  return null;
}

/** Verifies the stored PIN. All instances share one failure count. Other props go to PinEntry. */
export function CurrentPinEntry({ hint, onVerified, ...props }) {
  const { failureCount = 0, lockoutSeconds = 0 } = usePinStatus().data ?? {};
  const verifyPin = useVerifyPin();
  const [outcome, setOutcome] = useState(null);

  const [submitPin] = useAsyncAction(
    async (pin) => {
      const isAccepted = await verifyPin(pin);
      setOutcome(isAccepted ? 'accepted' : 'rejected');
      if (isAccepted) {
        await onVerified();
      }
    },
    { onError: () => setOutcome('error') },
  );

  const isLockedOut = lockoutSeconds > 0;
  return (
    <PinEntry
      title={isLockedOut ? 'Too many tries' : 'Enter your PIN'}
      hint={isLockedOut ? `Try again in ${formatCount(lockoutSeconds, 'second')}` : hint}
      errorMessage={isLockedOut ? null : getPinErrorMessage(outcome, failureCount)}
      disabled={isLockedOut}
      onComplete={submitPin}
      {...props}
    />
  );
}
