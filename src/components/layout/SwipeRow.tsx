import type {ComponentProps, ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {themedStyles} from 'src/theme/useColors';

import {type SwipeProps, Swipeable} from './Swipeable';

type Props = Omit<ComponentProps<typeof Touchable>, 'onPress' | 'onLongPress'> &
  SwipeProps & {
    onPress: () => void;
    onLongPress?: () => void;
    /** A control of its own, which slides with the row. */
    trailing?: ReactElement;
    /** For the frame, which stays still. */
    frameStyle?: StyleProp<ViewStyle>;
    /** Draws the row without its swipe, and so without starting Reanimated. */
    isStatic?: boolean;
  };

/** A row that can be pressed, or swiped away in either direction. */
export function SwipeRow({
  itemKey,
  swipeHint,
  rightSwipeHint,
  onSwipe,
  onPress,
  onLongPress,
  trailing,
  frameStyle,
  isStatic,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const content = (isSwiping: () => boolean): ReactElement => (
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
  return (
    <View style={[styles.frame, frameStyle]}>
      {isStatic ? (
        content(() => false)
      ) : (
        <Swipeable {...{itemKey, swipeHint, rightSwipeHint, onSwipe}}>
          {content}
        </Swipeable>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {overflow: 'hidden', backgroundColor: colors.card},
  trailing: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 11,
    flexDirection: 'row',
  },
}));
