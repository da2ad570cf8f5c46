import type {ExpoConfig} from 'expo/config';

import 'tsx/cjs';

import {configFrom} from './src/domain/config';

const config: ExpoConfig = {
  name: 'Notifications',
  slug: 'github-notifications-client',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: {bundler: 'metro', output: 'single'},
  extra: {app: configFrom(process.env)},
};

export default config;
