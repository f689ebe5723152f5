import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { HistoryRow } from '@/components/tracker/HistoryRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { ListBody } from '@/components/ui/ListBody';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { buildCycleHistory } from '@/lib/tracker/history';

function openPeriodForm() {
  router.navigate('/forms/period');
}

export function HistoryList({ periods }) {
  const today = useCurrentDate();

  if (periods.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          scene="calendar"
          title="No history yet"
          message="Each period you log will be listed here."
        >
          <Button label="Add a period" onPress={openPeriodForm} />
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <>
      <ListBody
        hasFloatingButton
        data={buildCycleHistory(periods, today)}
        renderItem={({ item }) => (
          <Card className="p-0">
            <HistoryRow entry={item} today={today} />
          </Card>
        )}
        ListHeaderComponent={
          <MenuRow
            icon={Stethoscope}
            hue="teal"
            title="Summary for a nurse or doctor"
            subtitle="Your last 12 months, ready to show"
            onPress={() => router.navigate('/summary')}
          />
        }
      />
      <FloatingAddButton label="Add a period" onPress={openPeriodForm} />
    </>
  );
}
