import {useId} from 'react';
import type {GestureResponderEvent} from 'react-native';

import {type Tap, isStrayTap} from 'src/domain/doubleTap';

type OnPress = (event: GestureResponderEvent) => void;

// One for the whole app, since the two taps land on different controls.
let lastTap: Tap | null = null;

/** Two taps with typing between them are not a double tap. */
export function forgetLastTap(): void {
  lastTap = null;
}

function acceptTap(event: GestureResponderEvent, target: string): boolean {
  const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
  // A key or a screen reader presses a control at no position.
  if (!x && !y) return true;
  // The event's own time, since the first tap may keep the app busy for a while.
  const tap = {x, y, time: event.timeStamp, target};
  if (isStrayTap(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}

/**
 * Makes a double tap one action. `meaning` must change when a list reuses the
 * control for another item.
 */
export function useGuardedPress(
  onPress: OnPress | null | undefined,
  meaning: string,
): OnPress | undefined {
  const id = useId();
  if (!onPress) return undefined;
  return event => acceptTap(event, `${id} ${meaning}`) && onPress(event);
}
