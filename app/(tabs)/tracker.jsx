import { useState } from 'react';

import { TabScreen } from '@/components/navigation/TabScreen';
import { CycleOverview } from '@/components/tracker/CycleOverview';
import { EmptyTracker } from '@/components/tracker/EmptyTracker';
import { PeriodActions } from '@/components/tracker/PeriodActions';
import { TrackerCalendar } from '@/components/tracker/TrackerCalendar';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { useDayLogDates } from '@/hooks/tracker/useDayLogs';
import { usePeriods } from '@/hooks/tracker/usePeriods';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { getMonth, getMonthRange } from '@/lib/dates';

export default function TrackerRoute() {
  const today = useCurrentDate();
  // `null` follows the current month, also across midnight.
  const [selectedMonth, setSelectedMonth] = useState(null);
  const month = selectedMonth ?? getMonth(today);
  const periodsQuery = usePeriods();
  const dayLogDatesQuery = useDayLogDates(getMonthRange(month));

  function selectMonth(nextMonth) {
    setSelectedMonth(nextMonth === getMonth(today) ? null : nextMonth);
  }

  return (
    <TabScreen title="Tracker">
      <QueryBoundary queries={[periodsQuery, dayLogDatesQuery]}>
        {(periods, dayLogDates) => (
          <ScrollBody>
            <TrackerCalendar
              month={month}
              onMonthChange={selectMonth}
              periods={periods}
              dayLogDates={dayLogDates}
              today={today}
            />
            <PeriodActions periods={periods} today={today} />
            {periods.length === 0 ? (
              <EmptyTracker />
            ) : (
              <CycleOverview periods={periods} today={today} />
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
