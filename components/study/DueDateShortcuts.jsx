import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/inputs/Chip';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { addDaysToDate } from '@/lib/dates';

const SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'In a week', dayOffset: 7 },
];

/** Sets the date field `name` without opening its calendar. */
export function DueDateShortcuts({ name }) {
  const { field } = useController({ name });
  const today = useCurrentDate();

  return (
    <View role="radiogroup" aria-label="Quick dates" className="flex-row flex-wrap gap-2">
      {SHORTCUTS.map(({ label, dayOffset }) => {
        const date = addDaysToDate(today, dayOffset);
        return (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={date === field.value}
            onPress={() => field.onChange(date)}
          />
        );
      })}
    </View>
  );
}
