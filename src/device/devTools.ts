import type {StoreEnhancer} from '@reduxjs/toolkit';

/** Connects a store to Expo's Redux DevTools plugin, in development only. */
export function devToolsEnhancers(name: string): StoreEnhancer[] {
  if (process.env.NODE_ENV === 'development') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro drops this branch, and the plugin with it, from production bundles
    const connect = require('redux-devtools-expo-dev-plugin').default;
    return [connect({name, actionsDenylist: ['persist/FLUSH']})];
  }
  return [];
}
