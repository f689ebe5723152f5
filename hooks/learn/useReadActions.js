import { useRef } from 'react';

import { useSetGuideRead } from '@/hooks/learn/useGuideProgress';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/**
 * Returns `{ setRead, markReadOnce }` for an open guide. `markReadOnce` does nothing after the first
 * call of either, so scrolling never overrides the reader's own choice.
 */
export function useReadActions(guideId) {
  const setGuideRead = useSetGuideRead();
  const hasSetReadRef = useRef(false);

  const [setRead] = useAsyncAction((read) => {
    hasSetReadRef.current = true;
    return setGuideRead({ guideId, read });
  });

  function markReadOnce() {
    if (!hasSetReadRef.current) {
      setRead(true);
    }
  }

  return { setRead, markReadOnce };
}
