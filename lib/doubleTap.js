export const DOUBLE_TAP_TIMEOUT_MS = 350;
const MAX_DOUBLE_TAP_DISTANCE = 24;

/** A tap is `{ x, y, timeMs }`. One without coordinates, as from a screen reader, never matches. */
export function isDoubleTap(firstTap, secondTap) {
  return (
    Math.abs(secondTap.timeMs - firstTap.timeMs) < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(secondTap.x - firstTap.x, secondTap.y - firstTap.y) <= MAX_DOUBLE_TAP_DISTANCE
  );
}
