import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/context/DatabaseContext';

/**
 * Returns an async function that runs `write(sql, input)` in a transaction. It resolves once every
 * mounted query under `queryKey` shows the change.
 */
export function useDatabaseMutation(queryKey, write) {
  const database = useDatabase();
  const queryClient = useQueryClient();

  const { mutateAsync } = useMutation({
    mutationFn: (input) => database.runTransaction((sql) => write(sql, input)),
    onSuccess: () => {
      // An inactive query would otherwise give its stale data to the next form that opens.
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      return queryClient.invalidateQueries({ queryKey });
    },
  });
  return mutateAsync;
}
