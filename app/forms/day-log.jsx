import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { FormLoader } from '@/components/form/FormLoader';
import { DayLogForm } from '@/components/tracker/DayLogForm';
import { useDayLog } from '@/hooks/tracker/useDayLogs';
import { usePeriods } from '@/hooks/tracker/usePeriods';
import { dateSchema } from '@/schemas/fields';

export default function DayLogFormRoute() {
  const { date = null } = useLocalSearchParams();
  const dayLogQuery = useDayLog(date);
  const periodsQuery = usePeriods();

  if (!dateSchema.safeParse(date).success) {
    return <NotFoundScreen />;
  }
  return (
    <FormLoader queries={[dayLogQuery, periodsQuery]}>
      {(dayLog, periods) => <DayLogForm key={date} date={date} dayLog={dayLog} periods={periods} />}
    </FormLoader>
  );
}
