import { useQuery } from '@tanstack/react-query';

import { useDatabase } from '@/context/DatabaseContext';

/** Caches the result of `read(sql)` under `queryKey`. `options` are passed to `useQuery`. */
export function useDatabaseQuery(queryKey, read, options) {
  const database = useDatabase();
  return useQuery({ queryKey, queryFn: () => database.runQuery(read), ...options });
}
