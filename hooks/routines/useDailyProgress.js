import { useRoutineItems } from '@/hooks/routines/useRoutineItems';
import { useIsPeriodDay } from '@/hooks/tracker/usePeriods';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useTimeOfDay } from '@/hooks/useTimeOfDay';
import { summarizeDailyProgress } from '@/lib/routines';

/** The query's data is the `summarizeDailyProgress` of today. */
export function useDailyProgress() {
  const today = useCurrentDate();
  const isEvening = useTimeOfDay() === 'evening';
  const { data: isPeriodDay = false } = useIsPeriodDay(today);

  return useRoutineItems(today, (items) =>
    summarizeDailyProgress(items, { isPeriodDay, isEvening }),
  );
}
