import { useRef, useState } from 'react';

import { showErrorToast } from '@/components/ui/feedback/toast';

function showSaveErrorToast() {
  showErrorToast('Couldn’t save, try again');
}

/**
 * Wraps an async event handler as `[runAction, isPending]`. `runAction` ignores calls while one is
 * pending and never rejects: a failure goes to `onError`, which shows a toast by default.
 */
export function useAsyncAction(action, { onError = showSaveErrorToast } = {}) {
  // State updates are not synchronous, so the ref is what stops a double tap.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...args) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      console.error(error);
      onError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
