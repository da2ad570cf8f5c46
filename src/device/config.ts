import Constants from 'expo-constants';

import {type AppConfig, configFrom} from 'src/domain/config';

const built = configFrom(Constants.expoConfig?.extra?.settings ?? {});

// `npm start` relays the backend's calls through the dev server.
const devServer = __DEV__ ? Constants.expoConfig?.hostUri : undefined;

export const config: AppConfig = {
  ...built,
  backendUrl: built.backendUrl ?? (devServer ? `http://${devServer}` : null),
};
