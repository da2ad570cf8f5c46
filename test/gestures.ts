import {act} from '@testing-library/react-native';
import {GestureDetector, State} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';

/** Drags a `SwipeRow` sideways and lets go. */
export function dragRow(row, translationX: number) {
  let detector = row;
  while (detector.type !== GestureDetector) detector = detector.parent;
  act(() =>
    fireGestureHandler(detector.props.gesture, [
      {state: State.BEGAN},
      {state: State.ACTIVE, translationX, velocityX: 0},
      {state: State.END, translationX, velocityX: 0},
    ]),
  );
}
