import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {themedStyles} from 'src/theme/useColors';

import {Touchable} from './Touchable';
import {toggleStateProps} from './toggleStateProps';

type Props = {
  label: string;
  isOn: boolean;
  /** One of a radio group, and not a filter. */
  isRadio?: boolean;
  disabled?: boolean;
  onPress: () => void;
  onLayout?: ViewProps['onLayout'];
};

export function FilterChip({
  label,
  isOn,
  isRadio,
  ...touch
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      {...touch}
      style={styles.target}
      {...(isRadio
        ? {role: 'radio', 'aria-checked': isOn}
        : toggleStateProps(isOn))}>
      <View style={[styles.chip, isOn && styles.on]}>
        <Text variant="label" color={isOn ? 'onButton' : 'ink'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  target: {paddingVertical: 2},
  chip: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 999,
    backgroundColor: colors.chip,
  },
  on: {backgroundColor: colors.button},
}));
