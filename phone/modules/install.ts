import inExpoGo from 'expo/bundledNativeModules.json';

import type {Instance} from '../engine/Instance';
import type {Surface} from '../fabric/Surface';
import {addComponentBehavior} from '../fabric/components';
import {createDom} from '../fabric/dom';
import {findMisuse} from '../fabric/misuse';
import {createUiManager} from '../fabric/uiManager';
import {createReanimatedModule} from '../worklets/reanimatedModule';
import {createWorkletsModule} from '../worklets/workletsModule';
import {GestureHandler} from './GestureHandler';
import {TaskManager} from './TaskManager';
import {createAnimatedModule} from './animated';
import {createAsyncStorage} from './asyncStorage';
import {createClipboard, createNetInfo, createSafeArea} from './community';
import {createExpoModules} from './expo';
import {createExpoGlobal} from './expoCore';
import {createNetworkingModule} from './networking';
import {createNotificationModules} from './notifications';
import {createCoreModules} from './reactNative';

/** Gives a runtime its native side. Any module not listed here is missing. */
export function installNativeSide(
  instance: Instance,
  surface: Surface,
): {gestures: GestureHandler; tasks: TaskManager} {
  const {js, device} = instance;
  const gestures = new GestureHandler(surface);
  const tasks = new TaskManager(instance);
  const animated = createAnimatedModule(instance);

  const libraries = Object.entries({
    '@react-native-async-storage/async-storage': {
      RNCAsyncStorage: createAsyncStorage(instance),
    },
    '@react-native-clipboard/clipboard': {
      RNCClipboard: createClipboard(instance),
    },
    '@react-native-community/netinfo': {RNCNetInfo: createNetInfo(instance)},
    'react-native-gesture-handler': {RNGestureHandlerModule: gestures.module},
    'react-native-reanimated': {
      ReanimatedModule: createReanimatedModule(instance, surface),
    },
    'react-native-safe-area-context': {
      RNCSafeAreaContext: createSafeArea(instance),
    },
    'react-native-screens': {RNSModule: {}},
    'react-native-svg': {RNSVGSvgViewModule: {}, RNSVGRenderableModule: {}},
    'react-native-worklets': {WorkletsModule: createWorkletsModule(instance)},
  }).filter(([name]) => !device.isExpoGo || name in inExpoGo);

  addComponentBehavior(surface);
  surface.on('layout', view => {
    const misuse = findMisuse(view, device.platform);
    if (misuse) instance.problems.push(`${misuse}: ${view.text}`);
  });
  Object.assign(js.global, {
    nativeFabricUIManager: createUiManager(surface),
    __nativeComponentRegistry__hasComponent: () => true,
    // No view here is of the old architecture.
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    nativeModuleProxy: Object.assign(
      createCoreModules(instance),
      {
        NativeDOMCxx: createDom(surface),
        Networking: createNetworkingModule(instance),
        NativeAnimatedModule: animated,
        NativeAnimatedTurboModule: animated,
      },
      ...libraries.map(([, modules]) => modules),
    ),
    expo: createExpoGlobal(js, {
      ...createExpoModules(instance),
      ...createNotificationModules(instance),
      ...tasks.modules,
    }),
  });
  return {gestures, tasks};
}
