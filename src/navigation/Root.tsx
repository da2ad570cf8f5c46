import {StatusBar} from 'expo-status-bar';
import {type ReactElement, useEffect} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  SafeAreaView,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {DoubleTapGuard} from 'src/components/buttons/DoubleTapGuard';
import {AppErrorBoundary} from 'src/components/layout/AppErrorBoundary';
import {watchForeground} from 'src/device/foreground';
import {watchNetwork} from 'src/device/network';
import {deviceChanged} from 'src/redux/device/deviceSlice';
import type {Runtime} from 'src/redux/runtime/runtime';
import {AppStoreContext, RuntimeContext} from 'src/redux/store/hooks';
import {dark, light} from 'src/theme/colors';
import {ColorsContext} from 'src/theme/useColors';

import {RootNavigator} from './RootNavigator';

export function Root({runtime}: {runtime: Runtime}): ReactElement {
  const colors = useColorScheme() === 'dark' ? dark : light;
  const {app} = runtime;
  useEffect(
    () => watchNetwork(isOnline => app.dispatch(deviceChanged({isOnline}))),
    [app],
  );
  useEffect(() => {
    app.dispatch(deviceChanged({isLaunching: true}));
    return watchForeground(isForeground =>
      app.dispatch(deviceChanged({isForeground})),
    );
  }, [app]);

  return (
    <GestureHandlerRootView style={{flex: 1, backgroundColor: colors.page}}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorsContext value={colors}>
          <RuntimeContext value={runtime}>
            <Provider store={app} context={AppStoreContext}>
              <StatusBar style="auto" />
              <DoubleTapGuard>
                {/* Held sideways, a phone has its notch at one side. */}
                <SafeAreaView edges={['left', 'right']} style={{flex: 1}}>
                  <SafeAreaProvider>
                    <AppErrorBoundary>
                      <RootNavigator />
                    </AppErrorBoundary>
                  </SafeAreaProvider>
                </SafeAreaView>
              </DoubleTapGuard>
            </Provider>
          </RuntimeContext>
        </ColorsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
