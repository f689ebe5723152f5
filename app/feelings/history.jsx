import { router } from 'expo-router';

import { CheckInList } from '@/components/feelings/CheckInList';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { useCheckIns } from '@/hooks/feelings/useCheckIns';

function EmptyCheckInHistory() {
  return (
    <ScrollBody>
      <EmptyState
        scene="moods"
        title="No check-ins yet"
        message="Each time you check in, you can look back at it here."
      >
        <Button label="Check in now" onPress={() => router.navigate('/forms/check-in')} />
      </EmptyState>
    </ScrollBody>
  );
}

export default function CheckInHistoryRoute() {
  const { query: checkInsQuery, loadNextPage } = useCheckIns();
  return (
    <Screen title="Past check-ins">
      <QueryBoundary queries={[checkInsQuery]}>
        {(checkIns) =>
          checkIns.length === 0 ? (
            <EmptyCheckInHistory />
          ) : (
            <CheckInList checkIns={checkIns} onEndReached={loadNextPage} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
