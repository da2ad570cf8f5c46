import {type AppConfig, CONFIG_ELEMENT_ID, configFrom} from 'src/domain/config';

// The server writes the element; `npm start` sets the variable instead.
const json =
  document.getElementById(CONFIG_ELEMENT_ID)?.textContent ??
  process.env.EXPO_PUBLIC_APP_CONFIG;

const served: AppConfig = json ? JSON.parse(json) : configFrom({});

export const config: AppConfig = {
  ...served,
  backendUrl: served.backendUrl ?? window.location.origin,
};
