const aliases = {'^(src|server|standin|test|assets)/(.*)$': '<rootDir>/$1/$2'};

// Packages that ship JSX, Flow or ES modules only.
const untranspiled = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'react-redux',
  'immer',
  '@reduxjs',
  '@gorhom',
  '@shopify',
  'lottie',
  'p-queue',
  'p-timeout',
  'markdown-it-emoji',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'sugar-high',
  'react-error-boundary',
];

exports.app = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testEnvironment: '<rootDir>/test/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  moduleNameMapper: {
    ...aliases,
    // The Node build sends real HTTP, where the preset has no XMLHttpRequest.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

exports.server = testMatch => ({
  displayName: 'server',
  testMatch,
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  moduleNameMapper: aliases,
});
