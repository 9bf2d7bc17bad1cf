import type { SwipeDirection } from '../../api';

const COMMIT_WIDTH_FRACTION = 1 / 3;
const MIN_FLICK_DISTANCE = 24;
const MIN_FLICK_POINTS_PER_SECOND = 800;
// A tilted card needs more than the screen's width to leave it.
const EXIT_WIDTH_FACTOR = 1.3;

/** Returns the swipe that a released drag makes, or null when the card should return. */
export const getCommittedDirection = (
  translationX: number,
  velocityX: number,
  width: number,
): SwipeDirection | null => {
  'worklet';
  const isFlick = Math.abs(velocityX) >= MIN_FLICK_POINTS_PER_SECOND;
  // A flick back towards the centre cancels the swipe.
  if (isFlick && velocityX * translationX < 0) {
    return null;
  }
  const minDistance = isFlick
    ? MIN_FLICK_DISTANCE
    : width * COMMIT_WIDTH_FRACTION;
  if (Math.abs(translationX) < minDistance) {
    return null;
  }
  return translationX > 0 ? 'right' : 'left';
};

export const getExitOffset = (
  direction: SwipeDirection,
  width: number,
): number => {
  'worklet';
  return (direction === 'right' ? width : -width) * EXIT_WIDTH_FACTOR;
};
