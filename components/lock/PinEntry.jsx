import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@/components/illustrations/AppIcon';
import { Keypad } from '@/components/lock/Keypad';
import { PinPrompt } from '@/components/lock/PinPrompt';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { PIN_LENGTH } from '@/constants/lock';
import { useBackgroundListener } from '@/hooks/lock/useBackgroundListener';

const MIN_REGULAR_HEIGHT = 740;
const REGULAR_METRICS = { iconSize: 64, keySize: 78, gap: 16 };
const COMPACT_METRICS = { iconSize: 44, keySize: 60, gap: 6 };

/**
 * A screen body that collects a PIN on the app's own keypad, awaits `onComplete(pin)` and clears
 * itself. `errorMessage` replaces `hint` until the next digit.
 */
export function PinEntry({
  title,
  hint,
  errorMessage,
  disabled = false,
  hasAppIcon = false,
  accessoryKey,
  footer,
  onComplete,
}) {
  const { height } = useWindowDimensions();
  const { iconSize, keySize, gap } =
    height < MIN_REGULAR_HEIGHT ? COMPACT_METRICS : REGULAR_METRICS;
  const [pin, setPin] = useState('');
  const isComplete = pin.length === PIN_LENGTH;

  useBackgroundListener(() => setPin(''));

  async function changePin(nextPin) {
    if (isComplete) {
      return;
    }
    setPin(nextPin);
    if (nextPin.length === PIN_LENGTH) {
      await onComplete(nextPin);
      setPin('');
    }
  }

  return (
    <ScrollBody alwaysBounceVertical={false}>
      <View className="grow items-center justify-center pt-2" style={{ gap }}>
        {hasAppIcon && <AppIcon size={iconSize} />}
        <PinPrompt
          title={title}
          hint={hint}
          errorMessage={pin === '' ? errorMessage : null}
          digitCount={pin.length}
        />
        <Keypad
          keySize={keySize}
          disabled={disabled}
          accessoryKey={accessoryKey}
          onDigitPress={(digit) => changePin(pin + digit)}
          onDeletePress={() => changePin(pin.slice(0, -1))}
        />
        {footer}
      </View>
    </ScrollBody>
  );
}
