import { useId } from 'react';

import { isDoubleTap } from '@/lib/doubleTap';

let previousTap = null;

// A touch's own `timestamp` is unaffected by a busy JavaScript thread. A key press has no touch.
function getTap(event) {
  const { pageX, pageY, timestamp = Date.now() } = event?.nativeEvent ?? {};
  return { x: pageX, y: pageY, timeMs: timestamp };
}

/**
 * Wraps `onPress` to ignore the second tap of a double tap whose first tap pressed another control.
 * That happens when the first tap opens or closes an overlay, reorders a list or changes `label`.
 */
export function useDoubleTapGuard(onPress, label) {
  const controlId = useId();

  return function handlePress(event) {
    const tap = { ...getTap(event), controlId, label };
    const isSameControl = previousTap?.controlId === controlId && previousTap.label === label;
    if (previousTap && !isSameControl && isDoubleTap(previousTap, tap)) {
      return;
    }
    previousTap = tap;
    onPress?.(event);
  };
}
