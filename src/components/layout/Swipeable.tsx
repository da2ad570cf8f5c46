import {
  type ReactElement,
  type ReactNode,
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {Icon, type IconName} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {fonts} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {type SwipeAction, useSwipe} from './useSwipe';

export type SwipeHint = {label: string; icon: IconName};

export type SwipeProps = {
  /** Changes when a recycled row shows something else, which closes it. */
  itemKey: string;
  /** What the swipe uncovers. */
  swipeHint: SwipeHint;
  /** The same for a swipe to the right, if that does something else. */
  rightSwipeHint?: SwipeHint;
  /**
   * The handler from when the drag began is the one called, so it acts on the
   * row that the user saw.
   */
  onSwipe: SwipeAction;
};

type Props = SwipeProps & {children: (isSwiping: () => boolean) => ReactNode};

const ContentContext = createContext<ReactNode>(null);
const Content = (): ReactNode => useContext(ContentContext);

function Hint({label, icon}: SwipeHint): ReactElement {
  return (
    <View style={useStyles().hint}>
      <Icon name={icon} color="onAccent" />
      <Text variant="caption" color="onAccent" style={fonts.semibold}>
        {label}
      </Text>
    </View>
  );
}

/** Slides its content sideways under the thumb, over the hints. */
export function Swipeable({
  itemKey,
  swipeHint,
  rightSwipeHint = swipeHint,
  onSwipe,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const {gesture, offset, isDragged, isSwiping, reset} = useSwipe(onSwipe);
  useLayoutEffect(reset, [reset, itemKey]);
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  // The content comes by context, so that redrawing it does not make the
  // detector send its gesture to the native side again.
  const face = useMemo(
    () => (
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.face, slide]}>
          <Content />
        </Animated.View>
      </GestureDetector>
    ),
    [gesture, styles, slide],
  );
  return (
    <ContentContext value={children(isSwiping)}>
      {isDragged && (
        <View aria-hidden style={styles.under}>
          <Hint {...rightSwipeHint} />
          <Hint {...swipeHint} />
        </View>
      )}
      {face}
    </ContentContext>
  );
}

const useStyles = themedStyles(colors => ({
  under: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    backgroundColor: colors.accentInk,
  },
  hint: {width: 84, alignItems: 'center', justifyContent: 'center'},
  face: {backgroundColor: colors.card},
}));
