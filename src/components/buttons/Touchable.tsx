import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {DISABLED_OPACITY, PRESSED_OPACITY} from 'src/theme/metrics';

import {TOGGLE_STATE} from './toggleStateProps';
import {useGuardedPress} from './useGuardedPress';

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
  // A toggle's label changes as it is pressed, but it is still the same control.
  const isToggle = TOGGLE_STATE in rest;
  const press = useGuardedPress(
    onPress,
    isToggle ? '' : `${label} ${rest.testID}`,
  );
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
