import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';

// The default probe calls a Google address. Our own requests tell us enough.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Reports whether the device has a network, now and on each change. */
export function watchNetwork(report: (isOnline: boolean) => void): () => void {
  const stop = NetInfo.addEventListener(({isConnected}) =>
    report(isConnected !== false),
  );
  if (Platform.OS !== 'web') return stop;

  // In Chromium, NetInfo misses these two events.
  const recheck = (): void => void NetInfo.refresh();
  const events = ['online', 'offline'];
  events.forEach(event => window.addEventListener(event, recheck));
  return () => {
    stop();
    events.forEach(event => window.removeEventListener(event, recheck));
  };
}
