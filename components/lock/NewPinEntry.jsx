import { useState } from 'react';

import { PinEntry } from '@/components/lock/PinEntry';

/** Asks for a PIN twice, then awaits `onConfirmed(pin)`. */
export function NewPinEntry({ onConfirmed }) {
  const [firstPin, setFirstPin] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function confirmPin(secondPin) {
    if (secondPin === firstPin) {
      await onConfirmed(secondPin);
    } else {
      setFirstPin(null);
      setHasMismatch(true);
    }
  }

  if (firstPin === null) {
    return (
      <PinEntry
        title="Choose a PIN"
        hint="Pick 4 numbers you’ll remember"
        errorMessage={hasMismatch ? 'Those didn’t match. Try again.' : null}
        onComplete={setFirstPin}
      />
    );
  }
  return <PinEntry title="Type it again" hint="Just to be sure" onComplete={confirmPin} />;
}
