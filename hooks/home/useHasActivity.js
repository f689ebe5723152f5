import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasActivity } from '@/db/repositories/activity';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const ACTIVITY_KEY = ['hasActivity'];

/** The query reads the tables of every feature, so every successful mutation invalidates it. */
export function useHasActivity() {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') {
          queryClient.invalidateQueries({ queryKey: ACTIVITY_KEY });
        }
      }),
    [queryClient],
  );

  // The subscription misses the mutations that run while the hook is unmounted.
  return useDatabaseQuery(ACTIVITY_KEY, hasActivity, { refetchOnMount: 'always' });
}
