import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.requireMock(
  'react-native/Libraries/BatchedBridge/NativeModules',
).default.RNCClipboard = {};
jest.mock('@react-native-clipboard/clipboard', () => ({
  __esModule: true,
  default: jest.requireActual(
    '@react-native-clipboard/clipboard/jest/clipboard-mock',
  ),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: jest.fn(async key => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async key => void items.delete(key)),
  };
});

// A 390 x 844 list of 100-high rows: there is no layout engine here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
}));

// The stack navigator warns of a deprecated module in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: () => {},
}));

// The real sheet's worklets walk all of React Native, native modules included.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The preset's version calls Jest, which throws if a store asks for a frame as
// the last test of a file ends.
global.requestAnimationFrame = callback =>
  setTimeout(() => callback(Date.now())) as any;
