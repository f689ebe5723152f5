import { useLocalSearchParams } from 'expo-router';

import { FormLoader } from '@/components/form/FormLoader';
import { PeriodForm } from '@/components/tracker/PeriodForm';
import { usePeriods } from '@/hooks/tracker/usePeriods';

export default function PeriodFormRoute() {
  const { id, startDate = null, initialDate } = useLocalSearchParams();
  const periodsQuery = usePeriods();

  return (
    <FormLoader queries={[periodsQuery]}>
      {(periods) => (
        <PeriodForm
          period={periods.find((period) => period.id === id) ?? { startDate, endDate: null }}
          periods={periods}
          initialDate={initialDate}
        />
      )}
    </FormLoader>
  );
}
