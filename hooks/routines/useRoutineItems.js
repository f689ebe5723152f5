import { keepPreviousData } from '@tanstack/react-query';

import * as repository from '@/db/repositories/routines';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const ROUTINE_ITEMS_KEY = ['routineItems'];

/** Reads the items of every routine as of `date`. `select` optionally transforms them. */
export function useRoutineItems(date, select) {
  return useDatabaseQuery(
    [...ROUTINE_ITEMS_KEY, 'list', date],
    (sql) => repository.listRoutineItems(sql, date),
    { placeholderData: keepPreviousData, select },
  );
}

/** The query's data is `null` if `id` is `null` or matches no item. */
export function useRoutineItem(id) {
  return useDatabaseQuery([...ROUTINE_ITEMS_KEY, 'byId', id], (sql) =>
    repository.getRoutineItem(sql, id),
  );
}

export function useAddRoutineItem() {
  return useDatabaseMutation(ROUTINE_ITEMS_KEY, repository.addRoutineItem);
}

export function usePopulateRoutine() {
  return useDatabaseMutation(ROUTINE_ITEMS_KEY, repository.populateRoutine);
}

export function useRenameRoutineItem() {
  return useDatabaseMutation(ROUTINE_ITEMS_KEY, repository.renameRoutineItem);
}

export function useReorderRoutineItems() {
  return useDatabaseMutation(ROUTINE_ITEMS_KEY, repository.reorderRoutineItems);
}

export function useDeleteRoutineItem() {
  return useDatabaseMutation(ROUTINE_ITEMS_KEY, repository.deleteRoutineItem);
}

export function useSetRoutineItemDone() {
  return useDatabaseMutation(ROUTINE_ITEMS_KEY, repository.setRoutineItemDone);
}
