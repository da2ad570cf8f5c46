import type {StoreEnhancer} from '@reduxjs/toolkit';

declare const window: {
  __REDUX_DEVTOOLS_EXTENSION__?: (options: object) => StoreEnhancer;
};

/** Connects a store to the Redux DevTools extension, in development only. */
export function devToolsEnhancers(name: string): StoreEnhancer[] {
  if (process.env.NODE_ENV === 'development') {
    const connect = window.__REDUX_DEVTOOLS_EXTENSION__;
    if (connect) return [connect({name, actionsDenylist: ['persist/FLUSH']})];
  }
  return [];
}
