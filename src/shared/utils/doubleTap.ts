import type { GestureResponderEvent } from 'react-native';

interface Tap {
  timestampMs: number;
  pageX: number;
  pageY: number;
}

/** From the end of the first tap to the end of the second. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;
const DOUBLE_TAP_RADIUS = 32;

// All controls share it, because the second tap lands on whatever has replaced the first control.
let previousTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.timestampMs - first.timestampMs) < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <
      DOUBLE_TAP_RADIUS
  );
}

/** Returns null for a press by a keyboard or a screen reader, which has no position. */
function readTap(event?: GestureResponderEvent): Tap | null {
  if (!event?.nativeEvent.pageX) {
    return null;
  }
  const { pageX, pageY } = event.nativeEvent;
  return { timestampMs: event.timeStamp, pageX, pageY };
}

/**
 * Returns a press handler that calls `onPress`, except for the second tap of a double tap. A tap
 * on a control that `isRepeatable` never starts a double tap.
 */
export function ignoreSecondTap(onPress: () => void, isRepeatable = false) {
  return (event?: GestureResponderEvent) => {
    const tap = readTap(event);
    if (tap && previousTap && isDoubleTap(previousTap, tap)) {
      return;
    }
    previousTap = isRepeatable ? null : tap;
    onPress();
  };
}
