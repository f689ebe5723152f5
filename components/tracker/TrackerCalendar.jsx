import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { CalendarLegend } from '@/components/tracker/CalendarLegend';
import { TrackerDay } from '@/components/tracker/TrackerDay';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Card } from '@/components/ui/cards/Card';
import { showErrorToast } from '@/components/ui/feedback/toast';
import { FUTURE_DATE_MESSAGE } from '@/constants/tracker';
import { getMonth } from '@/lib/dates';
import { buildMonthMarkings } from '@/lib/tracker/markings';

export function TrackerCalendar({ month, onMonthChange, periods, dayLogDates, today }) {
  const currentMonth = getMonth(today);

  function openDayLog(date) {
    // A clock change can put a stored log in the future. It must stay readable and deletable.
    if (date > today && !dayLogDates.includes(date)) {
      showErrorToast(FUTURE_DATE_MESSAGE);
    } else {
      router.navigate({ pathname: '/forms/day-log', params: { date } });
    }
  }

  return (
    <Card className="p-1">
      <MonthCalendar
        month={month}
        onMonthChange={onMonthChange}
        markings={buildMonthMarkings({ month, periods, dayLogDates, today })}
        dayComponent={TrackerDay}
        onDatePress={openDayLog}
        headerAccessory={
          month !== currentMonth && (
            <IconButton
              label="Go to this month"
              icon={CalendarCheck}
              size={20}
              onPress={() => onMonthChange(currentMonth)}
            />
          )
        }
      />
      <CalendarLegend />
    </Card>
  );
}
