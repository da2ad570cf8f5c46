import animation from 'assets/inbox-zero.json';
import {type ReactElement, Suspense} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Platform, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Icon} from 'src/components/labels/Icon';
import {Lottie} from 'src/device/lottie';
import {useIsOnline} from 'src/redux/store/hooks';

const SIZE = {width: 140, height: 140};

export function InboxZeroPicture(): ReactElement {
  const isStill = useReducedMotion();
  // A browser has to fetch the player first.
  const canPlay = useIsOnline() || Platform.OS !== 'web';
  const still = <Icon name="checkmark-done" size={64} color="accent" />;
  if (isStill || !canPlay) return still;
  return (
    <ErrorBoundary fallback={still}>
      <Suspense fallback={<View style={SIZE} />}>
        <Lottie
          autoPlay
          loop={false}
          source={animation}
          style={SIZE}
          webStyle={SIZE}
        />
      </Suspense>
    </ErrorBoundary>
  );
}
