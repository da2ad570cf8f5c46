import {useLayoutEffect, useState} from 'react';
import {Dimensions} from 'react-native';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {hapticTick} from 'src/device/haptics';

const SLOP = 12;
const FAR_ENOUGH = 84;
/** A flick counts for where it would be this many seconds later. */
const FOLLOW_THROUGH = 0.06;
const GLIDE = {duration: 130};

type Swipe = {
  gesture: PanGesture;
  /** Unlike `isDragged`, this is true from the very moment a drag starts. */
  isSwiping: () => boolean;
  reset: () => void;
  setAction: (action: () => void) => void;
};

/** Made once for a list cell, however often the cell is recycled. */
function createSwipe(
  offset: SharedValue<number>,
  showDragged: (isDragged: boolean) => void,
): Swipe {
  const {width} = Dimensions.get('window');
  let action = (): void => {};
  let grabbed: (() => void) | null = null;
  let committed: (() => void) | null = null;

  function grab(): void {
    grabbed = action;
    showDragged(true);
  }

  function reset(): void {
    if (!grabbed) return;
    grabbed = null;
    offset.set(0);
    showDragged(false);
  }

  function commit(): void {
    hapticTick();
    committed = grabbed;
  }

  function finish(): void {
    const swiped = committed;
    committed = null;
    swiped?.();
    // By then the row has gone. If it has not, it must not stay off screen.
    setTimeout(() => grabbed === swiped && reset(), 600);
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onStart(() => {
      'worklet';
      scheduleOnRN(grab);
    })
    .onUpdate(({translationX}) => {
      'worklet';
      offset.set(translationX);
    })
    .onEnd(({translationX, velocityX}, isReleased) => {
      'worklet';
      const way = Math.sign(translationX);
      const reach = (translationX + velocityX * FOLLOW_THROUGH) * way;
      const isSwiped = isReleased && reach > FAR_ENOUGH;
      if (isSwiped) scheduleOnRN(commit);
      offset.set(
        withTiming(isSwiped ? way * width : 0, GLIDE, isAtRest => {
          'worklet';
          // A swipe counts even if its cell is recycled in mid-glide.
          if (isSwiped) scheduleOnRN(finish);
          else if (isAtRest) scheduleOnRN(reset);
        }),
      );
    });

  return {
    gesture,
    reset,
    isSwiping: () => !!grabbed,
    setAction: next => (action = next),
  };
}

export function useSwipe(onSwipe: () => void): Omit<Swipe, 'setAction'> & {
  offset: SharedValue<number>;
  isDragged: boolean;
} {
  const offset = useSharedValue(0);
  const [isDragged, setIsDragged] = useState(false);
  const [{setAction, ...swipe}] = useState(() =>
    createSwipe(offset, setIsDragged),
  );
  useLayoutEffect(() => void setAction(onSwipe));
  return {...swipe, offset, isDragged};
}
