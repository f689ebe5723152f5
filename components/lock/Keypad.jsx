import Delete from 'lucide-react-native/icons/delete';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Text } from '@/components/ui/text/Text';
import { MAX_CONSTRAINED_FONT_SCALE } from '@/constants/theme';
import { useHapticPulse } from '@/hooks/useHapticPulse';
import { mergeClassNames } from '@/lib/classNames';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const ROW_GAP_RATIO = 0.2;

function DigitKey({ digit, disabled, style, onPress }) {
  const playHapticPulse = useHapticPulse();

  function handlePress() {
    playHapticPulse();
    onPress(digit);
  }

  return (
    <Touchable
      disabled={disabled}
      onPress={handlePress}
      className={mergeClassNames(
        'items-center justify-center rounded-full bg-card active:bg-blue-surface',
        disabled && 'opacity-40',
      )}
      style={style}
    >
      <Text variant="display" weight="medium" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
        {digit}
      </Text>
    </Touchable>
  );
}

/** `accessoryKey` is an optional `{ label, icon, onPress }` for the key before 0. */
export function Keypad({ keySize, disabled, accessoryKey, onDigitPress, onDeletePress }) {
  const keyStyle = { width: keySize, height: keySize };
  const iconKeyProps = { size: 28, disabled, style: keyStyle };

  function renderDigitKey(digit) {
    return (
      <DigitKey
        key={digit}
        digit={digit}
        disabled={disabled}
        style={keyStyle}
        onPress={onDigitPress}
      />
    );
  }

  return (
    <View style={{ gap: keySize * ROW_GAP_RATIO }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row gap-6">
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row justify-end gap-6">
        {accessoryKey && <IconButton {...accessoryKey} {...iconKeyProps} />}
        {renderDigitKey('0')}
        <IconButton
          label="Delete last number"
          icon={Delete}
          onPress={onDeletePress}
          {...iconKeyProps}
        />
      </View>
    </View>
  );
}
