import type {ReactElement} from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {DISABLED_OPACITY, PRESSED_OPACITY} from 'src/theme/metrics';

import {useReportTap} from './DoubleTapGuard';

type Props = Omit<PressableProps, 'style'> & {
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it has a name and a role, and shows a press. */
export function Touchable({
  label,
  style,
  onPress,
  ...rest
}: Props): ReactElement {
  const reportTap = useReportTap();
  function press(event: GestureResponderEvent): void {
    reportTap(event);
    onPress?.(event);
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      onPress={press}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: DISABLED_OPACITY},
});
