import {getRandomValues, randomUUID} from 'node:crypto';

import {readAppConfig} from '../bundles';
import type {Instance} from '../engine/Instance';
import {inert} from './inert';

/** Expo's small modules. A build and Expo Go both have them. */
export function createExpoModules({
  js,
  device,
}: Instance): Record<string, object> {
  const {keychain, settings, isExpoGo} = device;
  const config = {...readAppConfig(), extra: {settings}};
  const fonts: string[] = [];

  return {
    ...(isExpoGo && {ExpoGo: {projectConfig: {}}}),
    ExponentConstants: {
      executionEnvironment: isExpoGo ? 'storeClient' : 'bare',
      appOwnership: isExpoGo ? 'expo' : null,
      manifest:
        device.platform === 'ios' ? js.copy(config) : JSON.stringify(config),
    },
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
      getValueWithKeyAsync: js.promising(
        (key: string) => keychain.get(key) ?? null,
      ),
      setValueWithKeyAsync: js.promising(
        (value: string, key: string) => void keychain.set(key, value),
      ),
      deleteValueWithKeyAsync: js.promising(
        (key: string) => void keychain.delete(key),
      ),
    },
    ExpoCrypto: {randomUUID, getRandomValues},
    ExpoCryptoAES: {EncryptionKey: class {}, SealedData: class {}},
    ExpoAsset: {
      downloadAsync: js.promising((url: string) => `file:///cache/${url}`),
    },
    ExpoFontLoader: {
      getLoadedFonts: () => js.copy(fonts),
      loadAsync: js.promising((name: string) => void fonts.push(name)),
    },
    ExpoHaptics: {
      impactAsync: js.promising(),
      selectionAsync: js.promising(),
      notificationAsync: js.promising(),
    },
    ExpoLinking: {getLinkingURL: () => null},
    ExpoSplashScreen: inert('hide', 'setOptions'),
    ExpoApplication: {},
    ExpoImage: {},
    ExpoFetchModule: {NativeRequest: class {}, NativeResponse: class {}},
  };
}
