import { useController } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { ChipGroup } from '@/components/ui/inputs/ChipGroup';

/** Holds one key of `labels`. */
export function ChoiceField({ name, label, labels }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} error={fieldState.error}>
      <ChipGroup label={label} labels={labels} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
