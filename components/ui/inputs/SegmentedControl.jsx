import { View } from 'react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Text } from '@/components/ui/text/Text';
import { mergeClassNames } from '@/lib/classNames';

/** `options` is `[{ value, label }]`. Segments wrap when the text is too large for one row. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card bg-card p-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              'grow items-center justify-center rounded-xl border px-2',
              isSelected ? 'border-border bg-popover' : 'border-card bg-card',
            )}
          >
            <Text
              variant="caption"
              weight="semibold"
              color={isSelected ? 'foreground' : 'muted-foreground'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
