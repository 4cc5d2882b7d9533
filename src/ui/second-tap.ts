import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
// How far a finger strays between the two taps. Neighbouring controls are further apart.
const DOUBLE_TAP_REACH = 24;

interface Touch {
  x: number;
  y: number;
  at: number;
}

// Not kept by a control, since the second tap lands on whatever slid under the finger.
let current: Touch | undefined;
let previous: Touch | undefined;

/** The `onTouchStart` of whatever asks `isSecondTap`. */
export function noteTouch({ nativeEvent, timeStamp }: GestureResponderEvent): void {
  const [touch] = nativeEvent.changedTouches;
  current = touch && { x: touch.pageX, y: touch.pageY, at: timeStamp };
}

const follows = (first: Touch, second: Touch) =>
  second.at - first.at < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_REACH;

/** Whether a press is the second half of a double tap or click. One by a key or a screen reader never is. */
export function isSecondTap(press?: GestureResponderEvent): boolean {
  const touch = current;
  current = undefined;
  // The system counts a mouse's clicks, at the speed that its user has set.
  if (!touch) return ((press as Partial<UIEvent> | undefined)?.detail ?? 0) > 1;
  if (previous && follows(previous, touch)) return true;
  previous = touch;
  return false;
}
