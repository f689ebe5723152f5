import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { FormLoader } from '@/components/form/FormLoader';
import { DayLogForm } from '@/components/tracker/DayLogForm';
import { useDayLog } from '@/hooks/tracker/useDayLogs';
import { usePeriods } from '@/hooks/tracker/usePeriods';
import { isValidDate } from '@/lib/dates';

export default function DayLogFormRoute() {
  const { date = null } = useLocalSearchParams();
  const dayLogQuery = useDayLog(date);
  const periodsQuery = usePeriods();

  if (!isValidDate(date)) {
    return <NotFoundScreen />;
  }
  return (
    <FormLoader queries={[dayLogQuery, periodsQuery]}>
      {(dayLog, periods) => <DayLogForm key={date} date={date} dayLog={dayLog} periods={periods} />}
    </FormLoader>
  );
}
