import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {Provider} from 'react-redux';

import {deviceChanged} from 'src/redux/device/deviceSlice';
import {
  SessionContext,
  useAppSelector,
  useRuntime,
} from 'src/redux/store/hooks';
import {useColors} from 'src/theme/useColors';

import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';
import {OnlineProvider} from './components/OnlineProvider';
import {StorageReadFailure} from './components/StorageReadFailure';

const PAGE_TITLE = {formatter: (): string => 'Notifications'};

function useHasResolved(promise: Promise<void>): boolean {
  const [resolved, setResolved] = useState<Promise<void>>();
  useEffect(() => void promise.then(() => setResolved(promise)), [promise]);
  return resolved === promise;
}

export function RootNavigator(): ReactElement {
  const runtime = useRuntime();
  const session = useAppSelector(() => runtime.activeSession());
  const isAppLoaded = useHasResolved(runtime.loaded);
  const isSessionLoaded = useHasResolved(
    session?.persistence.loaded ?? runtime.loaded,
  );
  const isLoaded = isAppLoaded && isSessionLoaded;
  useEffect(() => {
    if (!isLoaded) return;
    // A task later, so that the first screen is drawn before the sync starts.
    const timer = setTimeout(() =>
      runtime.app.dispatch(deviceChanged({isLaunching: false})),
    );
    return () => clearTimeout(timer);
  }, [runtime, isLoaded]);
  const {page, ink, border, accent} = useColors();
  const theme = useMemo(() => {
    const colors = {background: page, card: page, text: ink, border};
    return {
      ...DefaultTheme,
      colors: {...colors, primary: accent, notification: accent},
    };
  }, [page, ink, border, accent]);

  if (!isLoaded) return <StorageReadFailure />;
  // The key drops one account's screens when another takes over.
  return (
    <NavigationContainer
      key={session?.account().id}
      theme={theme}
      documentTitle={PAGE_TITLE}>
      {session ? (
        <SessionContext value={session}>
          <Provider store={session.store}>
            <OnlineProvider>
              <SignedInNavigator />
            </OnlineProvider>
          </Provider>
        </SessionContext>
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}
