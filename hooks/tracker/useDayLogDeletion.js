import { useDeleteDayLog } from '@/hooks/tracker/useDayLogs';

/** Returns the options of `useDeleteAction` for the day log of `date`. */
export function useDayLogDeletion(date) {
  const deleteDayLog = useDeleteDayLog();

  return {
    title: 'Delete this day’s log?',
    successMessage: 'Log deleted',
    onDelete: () => deleteDayLog(date),
  };
}
