import { Screen } from '@/components/navigation/Screen';
import { HistoryList } from '@/components/tracker/HistoryList';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { usePeriods } from '@/hooks/tracker/usePeriods';

export default function HistoryRoute() {
  const periodsQuery = usePeriods();
  return (
    <Screen title="Cycle history">
      <QueryBoundary queries={[periodsQuery]}>
        {(periods) => <HistoryList periods={periods} />}
      </QueryBoundary>
    </Screen>
  );
}
