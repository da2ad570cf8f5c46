import animation from 'assets/inbox-zero.json';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Icon} from 'src/components/labels/Icon';
import {Lottie} from 'src/device/lottie';
import {useIsOnline} from 'src/redux/store/hooks';

const SIZE = {width: 140, height: 140};

export function InboxZeroPicture(): ReactElement {
  const isStill = useReducedMotion();
  // A browser has to fetch the player first.
  const canPlay = useIsOnline() || Platform.OS !== 'web';
  if (isStill || !canPlay)
    return <Icon name="checkmark-done" size={64} color="accent" />;
  return (
    <Lottie
      autoPlay
      loop={false}
      source={animation}
      style={SIZE}
      webStyle={SIZE}
    />
  );
}
