import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {Touchable} from 'src/components/buttons/Touchable';
import {Icon, type IconName} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {fonts} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {type SwipeAction, useSwipe} from './useSwipe';

export type SwipeHint = {label: string; icon: IconName};

type Props = Omit<
  ComponentProps<typeof Touchable>,
  'onPress' | 'onLongPress'
> & {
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
  onPress: () => void;
  onLongPress?: () => void;
  /** A control of its own, which slides with the row. */
  trailing?: ReactElement;
  /** For the frame, which stays still. */
  frameStyle?: StyleProp<ViewStyle>;
};

const ContentContext = createContext<ReactNode>(null);
const Content = (): ReactNode => useContext(ContentContext);

/** A row that can be pressed, or swiped away in either direction. */
export function SwipeRow({
  itemKey,
  swipeHint,
  rightSwipeHint = swipeHint,
  onSwipe,
  onPress,
  onLongPress,
  trailing,
  frameStyle,
  ...rest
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
  const content = (
    <>
      <Touchable
        {...rest}
        // In a browser, a swipe also presses the row.
        onPress={() => isSwiping() || onPress()}
        onLongPress={onLongPress && (() => isSwiping() || onLongPress())}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </>
  );

  const hint = ({label, icon}: SwipeHint): ReactElement => (
    <View style={styles.hint}>
      <Icon name={icon} color="onAccent" />
      <Text variant="caption" color="onAccent" style={styles.bold}>
        {label}
      </Text>
    </View>
  );
  return (
    <View style={[styles.frame, frameStyle]}>
      {isDragged && (
        <View aria-hidden style={styles.under}>
          {hint(rightSwipeHint)}
          {hint(swipeHint)}
        </View>
      )}
      <ContentContext value={content}>{face}</ContentContext>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {overflow: 'hidden'},
  under: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    backgroundColor: colors.accentInk,
  },
  hint: {width: 84, alignItems: 'center', justifyContent: 'center'},
  bold: fonts.semibold,
  trailing: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 11,
    flexDirection: 'row',
  },
  face: {backgroundColor: colors.card},
}));
