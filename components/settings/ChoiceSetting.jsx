import { View } from 'react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';
import { useSetting } from '@/hooks/settings/useSetting';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { mergeClassNames } from '@/lib/classNames';

function OptionTile({ option, isSelected, onPress }) {
  const isCompactLayout = useIsCompactLayout();
  const color = isSelected ? 'primary-foreground' : 'foreground';
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClassNames(
        'grow items-center justify-center gap-1 rounded-xl py-2.5',
        // Two tiles fit in each row of a compact layout.
        isCompactLayout ? 'basis-2/5' : 'basis-0',
        isSelected ? 'bg-primary' : 'bg-background',
      )}
    >
      {option.icon && (
        <View className="h-7 justify-end">
          <Icon icon={option.icon} size={option.iconSize ?? 24} color={color} />
        </View>
      )}
      <Text variant="caption" weight="semibold" color={color}>
        {option.label}
      </Text>
    </Touchable>
  );
}

/** A radio group for the setting `name`. `options` is `[{ value, label, icon?, iconSize? }]`. */
export function ChoiceSetting({ name, label, options }) {
  const [value, saveValue] = useSetting(name);
  return (
    <View className="gap-2.5 p-4">
      <Text weight="semibold">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <OptionTile
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => saveValue(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
