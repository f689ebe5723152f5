import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const PAGE_SIZE = 40;

/** Reads the first rows of an unbounded list with `read(sql, limit)`. `loadNextPage` raises the limit. */
export function usePagedQuery(queryKey, read) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery([...queryKey, limit], (sql) => read(sql, limit), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function loadNextPage() {
    if (query.data?.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return { query, loadNextPage };
}
