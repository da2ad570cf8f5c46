import type {ReactElement} from 'react';
import {Platform, View} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {themedStyles} from 'src/theme/useColors';

import {Touchable} from './Touchable';

type Props = {label: string; isOn: boolean; onPress: () => void};

// A browser's button can be pressed but not selected; a phone's, the reverse.
const STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export function FilterChip({label, isOn, onPress}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={styles.target}
      {...{[STATE]: isOn}}>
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
