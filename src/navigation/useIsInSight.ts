import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';

const listeners = new Set<() => void>();
let isSwipingBack = false;

function setSwipingBack(isSwiping: boolean): void {
  isSwipingBack = isSwiping;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** For the stack, which tells only the top screen of a swipe back. */
export const backGestureListeners = {
  gestureStart: (): void => setSwipingBack(true),
  gestureEnd: (): void => setSwipingBack(false),
  gestureCancel: (): void => setSwipingBack(false),
};

/** Whether this screen has the focus, or a swipe back may be uncovering it. */
export function useIsInSight(): boolean {
  const isUncovered = useSyncExternalStore(subscribe, () => isSwipingBack);
  return useIsFocused() || isUncovered;
}
