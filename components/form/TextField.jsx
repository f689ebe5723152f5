import { useController } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { LengthCounter } from '@/components/form/LengthCounter';
import { TextInput } from '@/components/ui/inputs/TextInput';
import { mergeClassNames } from '@/lib/classNames';

/** `maxLength` drives only the counter: the schema rejects longer text, so a paste is never cut. */
export function TextField({ name, label, maxLength, multiline = false, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <Field
      label={label}
      error={fieldState.error}
      accessory={<LengthCounter text={value} maxLength={maxLength} />}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={mergeClassNames(
          'rounded-card border-2 bg-card px-3.5 py-3',
          multiline ? 'max-h-44 min-h-[120px]' : 'min-h-[52px]',
          fieldState.error ? 'border-destructive' : 'border-card',
        )}
        {...inputProps}
      />
    </Field>
  );
}
