import {type ReactElement, memo} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from 'src/components/labels/Icon';
import type {ColorName} from 'src/theme/colors';
import {TOUCH_TARGET} from 'src/theme/metrics';

import {Touchable} from './Touchable';

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  disabled?: boolean;
};

export const IconButton = memo(function IconButton({
  icon,
  size,
  color,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable style={styles.button} {...rest}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
