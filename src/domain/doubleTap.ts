export type Tap = {
  x: number;
  y: number;
  time: number;
  /** The control that it landed on, and what that control stood for then. */
  target: string;
};

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE = 20;

/**
 * True for the second half of a double tap when it lands on something else:
 * whatever slid under the thumb after the first half took effect.
 */
export function isStrayTap(previous: Tap | null, tap: Tap): boolean {
  return (
    !!previous &&
    previous.target !== tap.target &&
    Math.abs(tap.time - previous.time) < MAX_INTERVAL_MS &&
    Math.hypot(tap.x - previous.x, tap.y - previous.y) < MAX_DISTANCE
  );
}
