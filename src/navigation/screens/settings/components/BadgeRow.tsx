import type {ReactElement} from 'react';
import {Linking, Platform, StyleSheet, Switch, View} from 'react-native';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {Banner} from 'src/components/indicators/Banner';
import {inertIf} from 'src/components/layout/inertIf';
import {settingsChanged} from 'src/redux/settings/settingsSlice';
import {useAppSelector, useRuntime} from 'src/redux/store/hooks';
import {useColors} from 'src/theme/useColors';

const OPEN_SETTINGS = {
  label: 'Allow',
  onPress: (): void => void Linking.openSettings().catch(() => {}),
};

export function BadgeRow(): ReactElement {
  const {app} = useRuntime();
  const {accent, capsuleBorder, handle} = useColors();
  const isOn = useAppSelector(state => state.settings.badgeEnabled);
  const isDenied = useAppSelector(
    ({device, settings}) => settings.hasAskedForBadge && device.isBadgeDenied,
  );
  const canShow = useAppSelector(state => state.device.canShowBadge);
  if (canShow === false) {
    return (
      <MenuRow
        disabled
        label="App icon badge"
        detail="Not available: this home screen shows no count for the app."
        icon="notifications-off-outline"
      />
    );
  }

  // The whole row is the control, so the switch only shows its state.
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
    <>
      <MenuRow
        role="switch"
        aria-checked={isOn}
        label="App icon badge"
        detail={
          isOn
            ? 'Shows the unread count of the active account.'
            : 'Off: the icon shows no unread count.'
        }
        icon="notifications-outline"
        trailing={picture}
        onPress={() => app.dispatch(settingsChanged({badgeEnabled: !isOn}))}
      />
      {isOn && isDenied && (
        <Banner
          message="The badge stays hidden until you allow it in the phone's notification settings."
          action={OPEN_SETTINGS}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({picture: {pointerEvents: 'none'}});
