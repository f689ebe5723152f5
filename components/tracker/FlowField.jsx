import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { FlowIcon } from '@/components/illustrations/FlowIcon';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Text } from '@/components/ui/text/Text';
import { FLOW_LABELS } from '@/constants/dayLog';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useThemeColors } from '@/hooks/useThemeColors';
import { mergeClassNames } from '@/lib/classNames';

function FlowOption({ flow, isSelected, onPress }) {
  const colors = useThemeColors();
  const isCompactLayout = useIsCompactLayout();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClassNames(
        'grow items-center gap-1 rounded-card px-0.5 py-3',
        isCompactLayout ? 'min-w-[30%]' : 'min-w-[18%]',
        isSelected ? 'bg-purple' : 'bg-card',
      )}
    >
      <FlowIcon flow={flow} size={32} color={isSelected ? colors.background : colors.purple} />
      <Text variant="caption" weight="semibold" color={isSelected ? 'background' : 'foreground'}>
        {FLOW_LABELS[flow]}
      </Text>
    </Touchable>
  );
}

export function FlowField({ name }) {
  const { field } = useController({ name });
  return (
    <Field label="Flow">
      <View role="radiogroup" aria-label="Flow" className="flex-row flex-wrap gap-1.5">
        {Object.keys(FLOW_LABELS).map((flow) => (
          <FlowOption
            key={flow}
            flow={flow}
            isSelected={flow === field.value}
            onPress={() => field.onChange(flow)}
          />
        ))}
      </View>
    </Field>
  );
}
