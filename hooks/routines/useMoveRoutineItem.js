import { useState } from 'react';

import { announceMessage } from '@/components/ui/feedback/announcements';
import { showErrorToast } from '@/components/ui/feedback/toast';
import { useReorderRoutineItems } from '@/hooks/routines/useRoutineItems';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { moveItem } from '@/lib/routines';

/** Returns `moveRoutineItem(fromIndex, toIndex)` for `items`, and the number of calls that failed. */
export function useMoveRoutineItem(items) {
  const reorderRoutineItems = useReorderRoutineItems();
  const [failureCount, setFailureCount] = useState(0);

  async function saveMove(fromIndex, toIndex) {
    await reorderRoutineItems(moveItem(items, fromIndex, toIndex).map((item) => item.id));
    announceMessage(`${items[fromIndex].label} is now ${toIndex + 1} of ${items.length}`);
  }

  function handleError() {
    showErrorToast('Couldn’t move that, try again');
    setFailureCount((count) => count + 1);
  }

  const [moveRoutineItem] = useAsyncAction(saveMove, { onError: handleError });
  return { moveRoutineItem, failureCount };
}
