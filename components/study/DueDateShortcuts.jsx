import { useController } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/inputs/ChipGroup';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { addDaysToDate } from '@/lib/dates';

/** Sets the date field `name` without opening its calendar. */
export function DueDateShortcuts({ name }) {
  const { field } = useController({ name });
  const today = useCurrentDate();
  const labels = {
    [today]: 'Today',
    [addDaysToDate(today, 1)]: 'Tomorrow',
    [addDaysToDate(today, 7)]: 'In a week',
  };

  return (
    <ChipGroup label="Quick dates" labels={labels} value={field.value} onChange={field.onChange} />
  );
}
