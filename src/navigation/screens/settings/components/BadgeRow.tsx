import type {ReactElement} from 'react';
import {Linking} from 'react-native';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {SwitchRow} from 'src/components/buttons/SwitchRow';
import {Banner} from 'src/components/indicators/Banner';
import {settingsChanged} from 'src/redux/settings/settingsSlice';
import {useAppSelector, useRuntime} from 'src/redux/store/hooks';

const OPEN_SETTINGS = {
  label: 'Allow',
  onPress: (): void => void Linking.openSettings().catch(() => {}),
};

export function BadgeRow(): ReactElement {
  const {app} = useRuntime();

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

  return (
    <>
      <SwitchRow
        isOn={isOn}
        label="App icon badge"
        detail={
          isOn
            ? 'Shows the unread count of the active account.'
            : 'Off: the icon shows no unread count.'
        }
        icon="notifications-outline"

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
