import { useEffect, useId } from 'react';

import { useAdapters } from '@/context/AdaptersContext';

/** Keeps the display on while `isActive` is true and the component is mounted. */
export function useWakeLock(isActive) {
  const { wakeLock } = useAdapters();
  // A tag for each caller stops one from releasing the lock of another.
  const tag = useId();

  useEffect(() => {
    if (!isActive) {
      return;
    }
    wakeLock.acquireLock(tag).catch(console.error);
    return () => {
      wakeLock.releaseLock(tag).catch(console.error);
    };
  }, [isActive, tag, wakeLock]);
}
