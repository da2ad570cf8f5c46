import type {ExpoConfig} from 'expo/config';
import {
  type ConfigPlugin,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {version} from './package.json';

const SETTINGS = [
  'BACKEND_URL',
  'GITHUB_CLIENT_ID',
  'GITHUB_API_URL',
  'GITHUB_WEB_URL',
  'GITHUB_STATUS_URL',
  'SOURCE_URL',
];
const APP_ID = process.env.APP_ID?.trim() || 'app.notificationsclient';

const config: ExpoConfig = {
  name: 'Notifications',
  slug: 'github-notifications-client',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: {usesNonExemptEncryption: false},
    infoPlist: {
      // Expo would register the bundle id as a scheme. No link leads into the app.
      CFBundleURLTypes: [],
      // The dev server is the one local address that the app ever picks itself.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#FFFFFF',
    },
    // The caches hold text from private repositories.
    allowBackup: false,
    // Drawn edge to edge, the window then reports the keyboard as an inset.
    softwareKeyboardLayoutMode: 'resize',
    // Expo's template and libraries ask for these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: {bundler: 'metro', output: 'single', favicon: './assets/favicon.png'},
  plugins: [
    // iOS 27 stops an app at launch unless it has the scene life cycle.
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    ['expo-secure-store', {faceIDPermission: false}],
    'expo-notifications',
    'expo-background-fetch',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: {backgroundColor: '#121317'},
      },
    ],
  ],
  extra: {
    settings: Object.fromEntries(
      SETTINGS.map(name => [name, process.env[name] ?? '']),
    ),
  },
};

/** The badge is set locally, so the app needs no right to receive pushes. */
function withoutPush(base: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(base, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

const BACKGROUND_START = `  public override func application(
    _ application: UIApplication,
    performFetchWithCompletionHandler completionHandler: @escaping (UIBackgroundFetchResult) -> Void
  ) {
    if let factory = reactNativeFactory {
      // The default is nil in a release build, and Swift would stop on unwrapping it.
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default() ?? RCTDevMenuConfiguration())
    }
    super.application(application, performFetchWithCompletionHandler: completionHandler)
  }

`;

/**
 * Expo starts JavaScript when a scene connects, and a launch for a background
 * fetch may have no scene. This starts it then, unless it is running.
 */
function withBackgroundStart(base: ExpoConfig): ExpoConfig {
  return withAppDelegate(base, mod => {
    const {contents} = mod.modResults;
    const anchor = '  // Linking API';
    if (contents.includes(BACKGROUND_START)) return mod;
    if (!contents.includes(anchor)) throw new Error('Unknown AppDelegate');
    mod.modResults.contents = contents.replace(
      anchor,
      BACKGROUND_START + anchor,
    );
    return mod;
  });
}

/** Android gives AsyncStorage 6 MB, too little for several large inboxes. */
function withRoomToStore(base: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(base, mod => {
    mod.modResults = [
      ...mod.modResults.filter(line => !('key' in line && line.key === key)),
      {type: 'property', key, value: '32'},
    ];
    return mod;
  });
}

/**
 * `expo prebuild` copies Expo and React into `dependencies`, which are what the
 * installed server downloads. This takes the copies out again.
 */
function withPackageKept(platform: 'ios' | 'android'): ConfigPlugin {
  return base =>
    withDangerousMod(base, [
      platform,
      mod => {
        for (const name of ['package.json', 'package-lock.json']) {
          const path = join(mod.modRequest.projectRoot, name);
          if (!existsSync(path)) continue;
          const file = JSON.parse(readFileSync(path, 'utf8'));
          const {dependencies, devDependencies} = file.packages?.[''] ?? file;
          Object.keys(devDependencies).forEach(key => delete dependencies[key]);
          writeFileSync(path, `${JSON.stringify(file, null, 2)}\n`);
        }
        return mod;
      },
    ]);
}

export default [
  withBackgroundStart,
  withoutPush,
  withRoomToStore,
  withPackageKept('ios'),
  withPackageKept('android'),
].reduce((base, plugin) => plugin(base), config);
