const MIN_SWIPE_DISTANCE = 90;
const VELOCITY_PROJECTION_SECONDS = 0.15;

/**
 * Returns the index offset of a released drag: 1 for a swipe left, -1 for a swipe right, and 0 if it
 * is too short. `velocityX` is in points per second, and lets a fast, short drag count.
 */
export function getSwipeOffset({ translationX, velocityX }) {
  'worklet';
  const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
  return Math.abs(projectedX) < MIN_SWIPE_DISTANCE ? 0 : -Math.sign(projectedX);
}

/** Maps -1 to the last index and `length` to the first. */
export function wrapIndex(index, length) {
  return (index + length) % length;
}
