import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { LengthCounter } from '@/components/form/LengthCounter';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/cards/Card';
import { ErrorMessage } from '@/components/ui/feedback/ErrorMessage';
import { TextInput } from '@/components/ui/inputs/TextInput';
import { Text } from '@/components/ui/text/Text';
import { MAX_NICKNAME_LENGTH } from '@/constants/character';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { mergeClassNames } from '@/lib/classNames';

/** A TextField with its label, input and counter on one row. */
function InlineTextField({ name, label, maxLength, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <View className="gap-2">
      <Card
        className={mergeClassNames(
          'flex-row items-center gap-2 border-2 px-3.5 py-0',
          fieldState.error ? 'border-destructive' : 'border-card',
        )}
      >
        <Text color="muted-foreground">{label}</Text>
        <TextInput
          ref={ref}
          aria-label={label}
          weight={value ? 'semibold' : 'regular'}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          className="min-h-[50px] min-w-0 flex-1 px-1"
          {...inputProps}
        />
        <LengthCounter text={value} maxLength={maxLength} />
      </Card>
      <ErrorMessage message={fieldState.error?.message} />
    </View>
  );
}

export function NicknameField() {
  const FieldComponent = useIsCompactLayout() ? TextField : InlineTextField;
  return (
    <FieldComponent
      name="nickname"
      label="Nickname"
      placeholder="(if you want one)"
      maxLength={MAX_NICKNAME_LENGTH}
      autoCapitalize="words"
      enterKeyHint="done"
    />
  );
}
