import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';

import { EndPeriodButton } from '@/components/tracker/EndPeriodButton';
import { Button } from '@/components/ui/buttons/Button';
import { Callout } from '@/components/ui/cards/Callout';
import { Text } from '@/components/ui/text/Text';
import { useSubmitPeriod } from '@/hooks/tracker/useSubmitPeriod';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatLongDate } from '@/lib/format';
import { getOpenPeriod, isConfirmationDue } from '@/lib/tracker/periods';

export function OpenPeriodPrompt({ periods, today }) {
  const openPeriod = getOpenPeriod(periods);
  const submitPeriod = useSubmitPeriod(periods);
  const [confirmPeriod] = useAsyncAction(() =>
    submitPeriod({ ...openPeriod, lastConfirmedDate: today }),
  );

  if (!openPeriod || !isConfirmationDue(openPeriod, today)) {
    return null;
  }
  return (
    <Callout hue="blue" icon={CalendarClock} title="Still going?">
      <Text>
        Your period started on {formatLongDate(openPeriod.startDate, today)}. Are you still bleeding
        today?
      </Text>
      <View className="mt-1 flex-row gap-2.5">
        <Button variant="inset" label="Yes" onPress={confirmPeriod} className="flex-1" />
        <EndPeriodButton
          periods={periods}
          today={today}
          variant="inset"
          label="It ended"
          className="flex-1"
        />
      </View>
    </Callout>
  );
}
