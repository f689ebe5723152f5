import { useDeletePeriod } from '@/hooks/tracker/usePeriods';

/** Returns the options of `useDeleteAction` for the period with `id`. */
export function usePeriodDeletion(id) {
  const deletePeriod = useDeletePeriod();
  return {
    title: 'Delete this period?',
    description: 'Your flow and notes for those days will stay.',
    successMessage: 'Period deleted',
    onDelete: () => deletePeriod(id),
  };
}
