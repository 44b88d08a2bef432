const MIN_SWIPE_DISTANCE = 28;
const MAX_FLICK_DISTANCE = 180;
const MAX_FLICK_DURATION_MS = 250;

/** Returns the set index offset: 1 for a left swipe, -1 for a right swipe, and otherwise 0. */
export function getSwipeOffset(dx: number, dy: number): number {
  "worklet";
  const isHorizontalSwipe = Math.abs(dx) >= MIN_SWIPE_DISTANCE && Math.abs(dx) > Math.abs(dy) * 1.5;
  return isHorizontalSwipe ? -Math.sign(dx) : 0;
}

/** On a zoomed field, a flick changes the set. A longer or slower gesture pans. */
export function isFlick(dx: number, durationMs: number): boolean {
  "worklet";
  return Math.abs(dx) <= MAX_FLICK_DISTANCE && durationMs <= MAX_FLICK_DURATION_MS;
}
