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
const MIN_SWIPE_DISTANCE = 84;
/**
 * A swipe's distance is projected this many seconds ahead at its release speed.
 */
const PROJECTION_SECONDS = 0.06;
const SLIDE_ANIMATION = {duration: 130};

export type SwipeAction = (direction: 'left' | 'right') => void;

type SwipeController = {
  gesture: PanGesture;
  /** Unlike `isDragged`, this is true from the very moment a drag starts. */
  isSwiping: () => boolean;
  reset: () => void;
  setAction: (action: SwipeAction) => void;
};

/** Made once for a list cell, however often the cell is recycled. */
function createSwipe(
  offset: SharedValue<number>,
  showDragged: (isDragged: boolean) => void,
): SwipeController {
  const {width} = Dimensions.get('window');
  let action: SwipeAction = () => {};
  let actionAtDragStart: SwipeAction | null = null;
  let committed: SwipeAction | null = null;

  function startDrag(): void {
    actionAtDragStart = action;
    showDragged(true);
  }

  function reset(): void {
    if (!actionAtDragStart) return;
    actionAtDragStart = null;
    offset.set(0);
    showDragged(false);
  }

  function commit(): void {
    hapticTick();
    committed = actionAtDragStart;
  }

  function finish(isRight: boolean): void {
    const swiped = committed;
    committed = null;
    swiped?.(isRight ? 'right' : 'left');
    // The action normally removes the row. If it has not by then, bring the row
    // back.
    setTimeout(() => actionAtDragStart === swiped && reset(), 600);
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onStart(() => {
      'worklet';
      scheduleOnRN(startDrag);
    })
    .onUpdate(({translationX}) => {
      'worklet';
      offset.set(translationX);
    })
    .onEnd(({translationX, velocityX}, isReleased) => {
      'worklet';
      const direction = Math.sign(translationX);
      const distance =
        (translationX + velocityX * PROJECTION_SECONDS) * direction;
      const isSwiped = isReleased && distance > MIN_SWIPE_DISTANCE;
      if (isSwiped) scheduleOnRN(commit);
      offset.set(
        withTiming(
          isSwiped ? direction * width : 0,
          SLIDE_ANIMATION,
          isFinished => {
            'worklet';
            // A swipe counts even if its cell is recycled in mid-glide.
            if (isSwiped) scheduleOnRN(finish, translationX > 0);
            else if (isFinished) scheduleOnRN(reset);
          },
        ),
      );
    });

  return {
    gesture,
    reset,
    isSwiping: () => !!actionAtDragStart,
    setAction: next => (action = next),
  };
}

export function useSwipe(onSwipe: SwipeAction): Omit<
  SwipeController,
  'setAction'
> & {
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
