import { router } from 'expo-router';

import { DEFAULT_ROUTINE_KIND } from '@/constants/routines';

export function openRoutines(kind = DEFAULT_ROUTINE_KIND) {
  router.navigate({ pathname: '/routines', params: { kind } });
}

/** `params` is `{ kind }` to add an item, or `{ id }` to rename one. */
export function openRoutineItemForm(params) {
  router.navigate({ pathname: '/forms/routine-item', params });
}
