import type {ComponentProps, ReactElement} from 'react';
import {Platform, StyleSheet, Switch, View} from 'react-native';

import {inertIf} from 'src/components/layout/inertIf';
import {useColors} from 'src/theme/useColors';

import {MenuRow} from './MenuRow';

type Props = ComponentProps<typeof MenuRow> & {isOn: boolean};

/** The whole row is the control, so its switch only shows the state. */
export function SwitchRow({isOn, ...rest}: Props): ReactElement {
  const {accent, capsuleBorder, handle} = useColors();
  const picture = (
    <View aria-hidden style={styles.picture} {...inertIf(true)}>
      <Switch
        value={isOn}
        trackColor={{false: capsuleBorder, true: accent}}
        thumbColor={handle}
        {...(Platform.OS === 'web' && {activeThumbColor: handle})}
      />
    </View>
  );
  return (
    <MenuRow role="switch" aria-checked={isOn} trailing={picture} {...rest} />
  );
}

const styles = StyleSheet.create({picture: {pointerEvents: 'none'}});
