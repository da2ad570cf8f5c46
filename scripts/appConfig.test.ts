import {execFileSync} from 'node:child_process';

// What `expo prebuild` would write, without writing it.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
    {
      encoding: 'utf8',
      env: {...process.env, EXPO_OFFLINE: '1', BACKEND_URL: 'https://b.test'},
    },
  ),
);
const {ios, android} = config._internal.modResults;
const {manifest} = android.manifest;

test('iOS asks for background fetch and nothing else', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch']);
  expect(Object.keys(ios.infoPlist).join()).not.toContain('UsageDescription');
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(
    false,
  );
});

test('iOS has the scene life cycle', () => {
  const {UISceneConfigurations} = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({
      UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
    }),
  ]);
});

test('no link leads into the app, since nothing would handle it', () => {
  expect(ios.infoPlist.CFBundleURLTypes).toEqual([]);
  const [{activity}] = manifest.application;
  expect(JSON.stringify(activity)).not.toContain('android:scheme');
});

test('Android asks only for the network, haptics and background fetch', () => {
  const asked = manifest['uses-permission']
    .filter(({$}) => $['tools:node'] !== 'remove')
    .map(({$}) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('Android has no backups or cleartext, and room for caches and keyboard', () => {
  const [{$, activity}] = manifest.application;
  expect($['android:allowBackup']).toBe('false');
  expect($['android:usesCleartextTraffic']).toBeUndefined();
  expect(activity[0].$['android:windowSoftInputMode']).toBe('adjustResize');
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({key: 'AsyncStorage_db_size_in_MB', value: '32'}),
  );
});

test('a build carries its settings', () => {
  expect(config.extra.settings.BACKEND_URL).toBe('https://b.test');
});
