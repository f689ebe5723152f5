import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DateSheet } from '@/components/calendar/DateSheet';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Card } from '@/components/ui/cards/Card';
import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatFullDate } from '@/lib/format';

/**
 * Holds a date or `null`. While it is `null`, the field shows `emptyLabel` and the calendar opens at
 * `initialDate`, which defaults to today. A change also revalidates the field `dependentName`.
 */
export function DateField({
  name,
  label,
  emptyLabel,
  initialDate,
  dependentName,
  isRequired = false,
}) {
  const { field, fieldState } = useController({ name, rules: { deps: dependentName } });
  const today = useCurrentDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = field.value ? formatFullDate(field.value, today) : emptyLabel;
  const canClear = !isRequired && field.value !== null;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectDate(date) {
    field.onChange(date);
    setIsSheetOpen(false);
  }

  return (
    <Field label={label} error={fieldState.error}>
      <Card className="flex-row items-center p-0 pr-1">
        <Touchable
          aria-label={`${label}: ${valueText}`}
          onPress={openSheet}
          className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 pl-4"
        >
          <Icon icon={CalendarDays} color="primary" />
          <Text color={field.value ? 'foreground' : 'muted-foreground'} className="flex-1">
            {valueText}
          </Text>
        </Touchable>
        {canClear && (
          <IconButton
            label={`Clear ${label.toLowerCase()}`}
            icon={X}
            color="muted-foreground"
            size={18}
            onPress={() => field.onChange(null)}
          />
        )}
      </Card>
      {isSheetOpen && (
        <DateSheet
          title={label}
          selectedDate={field.value}
          initialDate={field.value ?? initialDate ?? today}
          onSelect={selectDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
