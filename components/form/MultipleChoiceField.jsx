import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Chip } from '@/components/ui/inputs/Chip';

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Holds an array of keys of `labels`. */
export function MultipleChoiceField({ name, label, labels }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} error={fieldState.error}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {Object.keys(labels).map((value) => (
          <Chip
            key={value}
            role="checkbox"
            label={labels[value]}
            isSelected={field.value.includes(value)}
            onPress={() => field.onChange(toggleValue(field.value, value))}
          />
        ))}
      </View>
    </Field>
  );
}
