import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { openPeriodForm } from '@/components/navigation/routeActions';
import { EndPeriodButton } from '@/components/tracker/EndPeriodButton';
import { Button } from '@/components/ui/buttons/Button';
import { showToast } from '@/components/ui/feedback/toast';
import { usePeriodUndo } from '@/hooks/tracker/usePeriodUndo';
import { useSubmitPeriod } from '@/hooks/tracker/useSubmitPeriod';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getOpenPeriod } from '@/lib/tracker/periods';

export function PeriodActions({ periods, today }) {
  const submitPeriod = useSubmitPeriod(periods);
  const createUndoAction = usePeriodUndo(periods);

  const [startPeriod] = useAsyncAction(async () => {
    const id = await submitPeriod({ startDate: today, endDate: null });
    if (id) {
      const isMerged = periods.some((period) => period.id === id);
      showToast(isMerged ? 'Periods joined' : 'Period started', createUndoAction(id));
    }
  });

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {getOpenPeriod(periods) ? (
        <EndPeriodButton
          periods={periods}
          today={today}
          label="Period ended"
          icon={Check}
          className="grow-[4]"
        />
      ) : (
        <Button
          label="Period started today"
          icon={Plus}
          onPress={startPeriod}
          className="max-w-full grow-[4]"
        />
      )}
      <Button
        variant="secondary"
        label="Started on…"
        onPress={() => openPeriodForm({ startDate: today })}
        className="grow"
      />
    </View>
  );
}
