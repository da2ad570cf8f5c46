import {type EnhancedStore, configureStore} from '@reduxjs/toolkit';

import {openStorage} from 'src/device/storage';
import {accountsSlice} from 'src/redux/accounts/accountsSlice';
import {deviceChanged, deviceSlice} from 'src/redux/device/deviceSlice';
import {persisted} from 'src/redux/persistence/persistence';
import {settingsSlice} from 'src/redux/settings/settingsSlice';

export type AppState = {
  accounts: ReturnType<typeof accountsSlice.reducer>;
  settings: ReturnType<typeof settingsSlice.reducer>;
  device: ReturnType<typeof deviceSlice.reducer>;
};

export type AppStore = EnhancedStore<AppState>;

/** What belongs to the phone and not to one account. */
export function createAppStore(): AppStore {
  const kept = {
    shelf: openStorage('app').kept,
    onWriteFailed(): void {
      store.dispatch(deviceChanged({isStorageFull: true}));
    },
  };
  const reducer = {
    accounts: persisted(accountsSlice.reducer, {
      ...kept,
      name: 'accounts',
    }),
    settings: persisted(settingsSlice.reducer, {
      ...kept,
      name: 'settings',
    }),
    device: deviceSlice.reducer,
  };
  const store: AppStore = configureStore({
    reducer,
    middleware: defaults => defaults({serializableCheck: false}),
    devTools: false,
  });
  return store;
}
