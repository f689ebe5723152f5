import { useWatch } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { SceneCard } from '@/components/ui/cards/SceneCard';
import { usePeriodDeletion } from '@/hooks/tracker/usePeriodDeletion';
import { useSubmitPeriod } from '@/hooks/tracker/useSubmitPeriod';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createPeriodFormSchema } from '@/schemas/period';

/** Edits `period`, or adds it if it has no id. With no start date, the calendar opens at `initialDate`. */
export function PeriodForm({ period, periods, initialDate }) {
  const today = useCurrentDate();
  const submitPeriod = useSubmitPeriod(periods);
  const deletion = usePeriodDeletion(period.id);
  const form = useSchemaForm(createPeriodFormSchema(today), {
    startDate: period.startDate,
    endDate: period.endDate,
  });
  const selectedStartDate = useWatch({ control: form.control, name: 'startDate' });

  async function savePeriod({ startDate, endDate }) {
    const isUnchanged = startDate === period.startDate && endDate === period.endDate;
    const lastConfirmedDate = isUnchanged ? period.lastConfirmedDate : null;
    const savedId = await submitPeriod({ id: period.id, startDate, endDate, lastConfirmedDate });
    return savedId !== null;
  }

  return (
    <FormScreen
      title={period.id ? 'Edit period' : 'Add a period'}
      form={form}
      onSubmit={savePeriod}
      successMessage="Period saved"
      deletion={period.id && { ...deletion, label: 'Delete this period' }}
    >
      <DateField
        name="startDate"
        label="First day"
        emptyLabel="Choose a day"
        isRequired
        dependentName="endDate"
        initialDate={initialDate}
      />
      <DateField
        name="endDate"
        label="Last day"
        emptyLabel="Still going, or not sure"
        initialDate={selectedStartDate ?? initialDate}
      />
      <SceneCard
        scene="calendar"
        hue="purple"
        title="A best guess is fine"
        message="You can change these days at any time."
      />
    </FormScreen>
  );
}
