import {type EnhancedStore, configureStore} from '@reduxjs/toolkit';

import {devToolsEnhancers} from 'src/device/devTools';
import type {Storage} from 'src/device/storage';
import {accountsSlice} from 'src/redux/accounts/accountsSlice';
import {deviceSlice} from 'src/redux/device/deviceSlice';
import {persisted} from 'src/redux/persistence/persistence';
import {storageStatusSlice} from 'src/redux/persistence/storageStatusSlice';
import {settingsSlice} from 'src/redux/settings/settingsSlice';

export type AppState = {
  accounts: ReturnType<typeof accountsSlice.reducer>;
  settings: ReturnType<typeof settingsSlice.reducer>;
  device: ReturnType<typeof deviceSlice.reducer>;
  storageStatus: ReturnType<typeof storageStatusSlice.reducer>;
};

export type AppStore = EnhancedStore<AppState>;

/** What belongs to the phone and not to one account. */
export function createAppStore(storage: Storage): AppStore {
  const reducer = {
    accounts: persisted(storage, 'accounts', accountsSlice.reducer),
    settings: persisted(storage, 'settings', settingsSlice.reducer),
    device: deviceSlice.reducer,
    storageStatus: storageStatusSlice.reducer,
  };
  return configureStore({
    reducer,
    middleware: defaults => defaults({serializableCheck: false}),
    devTools: false,
    enhancers: defaults => defaults().concat(devToolsEnhancers('App')),
  });
}
