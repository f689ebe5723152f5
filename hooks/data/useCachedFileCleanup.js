import { useEffect } from 'react';

import { useAdapters } from '@/context/AdaptersContext';

/** Deletes, on mount, the shared and picked files that an earlier launch left in the cache. */
export function useCachedFileCleanup() {
  const { files } = useAdapters();

  useEffect(() => {
    files.clearCachedFiles().catch(console.error);
  }, [files]);
}
