import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Chip } from '@/components/ui/inputs/Chip';

/** Holds one key of `labels`. */
export function ChoiceField({ name, label, labels }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} error={fieldState.error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {Object.keys(labels).map((value) => (
          <Chip
            key={value}
            role="radio"
            label={labels[value]}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </Field>
  );
}
