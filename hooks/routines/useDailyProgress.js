import { useRoutineItems } from '@/hooks/routines/useRoutineItems';
import { useIsPeriodDay } from '@/hooks/tracker/usePeriods';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useTimeOfDay } from '@/hooks/useTimeOfDay';
import { summarizeDailyProgress } from '@/lib/routines';

/** Returns today's `summarizeDailyProgress`, or `null` if the items have not loaded. */
export function useDailyProgress() {
  const today = useCurrentDate();
  const isEvening = useTimeOfDay() === 'evening';
  const { data: items } = useRoutineItems(today);
  const { data: isPeriodDay = false } = useIsPeriodDay(today);

  return items ? summarizeDailyProgress(items, { isPeriodDay, isEvening }) : null;
}
