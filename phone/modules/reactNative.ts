import {WINDOW} from '../Device';
import type {Untyped} from '../engine/Engine';
import type {Instance} from '../engine/Instance';
import {createClipboard} from './community';
import {EMITTER, constants, inert} from './inert';

type Exception = {message: string; isFatal: boolean};

/** React Native's small modules, after the specs in its `src/private`. */
export function createCoreModules(instance: Instance): Record<string, object> {
  const {js, device, problems} = instance;
  const isIos = device.platform === 'ios';
  const answer = (value: unknown) => (reply: Untyped) =>
    js.post(() => reply(js.copy(value)));
  const links = {
    ...EMITTER,
    getInitialURL: js.promising(),
    canOpenURL: js.promising(() => true),
    openURL: js.promising((url: string) => !!device.openedUrls.push(url)),
  };

  const shared = {
    PlatformConstants: constants(js, {
      isTesting: false,
      reactNativeVersion: {major: 0, minor: 86, patch: 3},
      ...(isIos
        ? {osVersion: '27.0', systemName: 'iOS', interfaceIdiom: 'phone'}
        : {
            Version: 36,
            Release: '16',
            Manufacturer: 'Google',
            Brand: 'google',
          }),
    }),
    DeviceInfo: constants(js, {Dimensions: {window: WINDOW, screen: WINDOW}}),
    SourceCode: constants(js, {
      scriptURL: isIos ? 'file:///app/main.jsbundle' : 'assets://index.bundle',
    }),
    I18nManager: constants(js, {isRTL: false, doLeftAndRightSwapInRTL: true}),
    Appearance: {...EMITTER, getColorScheme: () => 'light'},
    AppState: {
      ...EMITTER,
      getConstants: () => ({initialAppState: instance.appState}),
      getCurrentAppState: (reply: Untyped) =>
        js.post(() => reply({app_state: instance.appState})),
    },
    ExceptionsManager: {
      // One that is not fatal is also logged, and is counted there.
      reportException: ({message, isFatal}: Exception) =>
        isFatal && problems.push(`Fatal: ${message}`),
    },
    NativeMicrotasksCxx: {
      queueMicrotask: (job: () => void) => queueMicrotask(() => js.run(job)),
    },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (job: Untyped) =>
        instance.nativeTimers.add(() =>
          job({didTimeout: false, timeRemaining: () => 50}),
        ),
      cancelIdleCallback: (id: number) => instance.nativeTimers.remove(id),
    },
    StatusBarManager: {
      ...EMITTER,
      ...constants(js, {HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 0}),
      ...inert('setStyle', 'setHidden', 'setColor', 'setTranslucent'),
      ...inert('setNetworkActivityIndicatorVisible'),
    },
    ImageLoader: {},
    Clipboard: createClipboard(instance),
    // Every flag keeps the default that its JavaScript gives it.
    NativeReactNativeFeatureFlagsCxx: {},
  };

  const ios = {
    LinkingManager: links,
    KeyboardObserver: EMITTER,
    AccessibilityManager: {
      ...inert('announceForAccessibility', 'setAccessibilityFocus'),
      getCurrentVoiceOverState: answer(false),
      getCurrentReduceMotionState: answer(false),
    },
  };
  const android = {
    IntentAndroid: links,
    DeviceEventManager: inert('invokeDefaultBackPressHandler'),
    SoundManager: inert('playTouchSound'),
    HeadlessJsTaskSupport: inert('notifyTaskFinished'),
    AccessibilityInfo: {
      ...inert('announceForAccessibility', 'setAccessibilityFocus'),
      isTouchExplorationEnabled: answer(false),
      isReduceMotionEnabled: answer(false),
    },
  };
  return {...shared, ...(isIos ? ios : android)};
}
