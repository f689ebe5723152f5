import { useDeletePeriod, useSavePeriod } from '@/hooks/tracker/usePeriods';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/**
 * Returns `createUndoAction(id)`, which builds a toast action. It restores that period to its version
 * in `periods`, the list from before the save, or deletes it if the list has none.
 */
export function usePeriodUndo(periods) {
  const savePeriod = useSavePeriod();
  const deletePeriod = useDeletePeriod();

  const [revertPeriod] = useAsyncAction((id) => {
    const previousVersion = periods.find((period) => period.id === id);
    return previousVersion ? savePeriod(previousVersion) : deletePeriod(id);
  });

  return (id) => ({ label: 'Undo', onPress: () => revertPeriod(id) });
}
