import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { openPeriodForm } from '@/components/navigation/routeActions';
import { HistoryRow } from '@/components/tracker/HistoryRow';
import { Button } from '@/components/ui/buttons/Button';
import { FloatingAddButton } from '@/components/ui/buttons/FloatingAddButton';
import { Card } from '@/components/ui/cards/Card';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ListBody } from '@/components/ui/layout/ListBody';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { buildHistoryEntry } from '@/lib/tracker/history';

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
          <Button label="Add a period" onPress={() => openPeriodForm()} />
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <>
      <ListBody
        hasFloatingButton
        data={[...periods].reverse()}
        renderItem={({ item }) => (
          <Card className="p-0">
            <HistoryRow entry={buildHistoryEntry(item, periods, today)} today={today} />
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
      <FloatingAddButton label="Add a period" onPress={() => openPeriodForm()} />
    </>
  );
}
