/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- the store's types are inferred from its slices */
import {
  type ThunkAction,
  type UnknownAction,
  configureStore,
} from '@reduxjs/toolkit';

import {bookmarksSlice} from './bookmarks/bookmarksSlice';
import {draftsSlice} from './composer/draftsSlice';
import {connectionSlice} from './connectionSlice';
import {deviceChanged} from './deviceSlice';
import {githubApi} from './githubApi';
import {detailsSlice, trimDetails} from './inbox/detailsSlice';
import {inboxSlice, trimInbox} from './inbox/inboxSlice';
import {queueSlice} from './inbox/queueSlice';
import {viewSlice} from './inbox/viewSlice';
import {wishesSlice} from './manage/wishesSlice';
import {persisted} from './persistence';
import {searchesSlice} from './search/searchesSlice';
import type {Services} from './services';
import {threadSlice} from './thread/threadSlice';

/**
 * Each account has a store of its own, so a late reply can only land in the
 * account that asked. This is also the list of all that an account stores.
 */
export function createAccountStore(services: Services) {
  const kept = {
    shelf: services.storage.kept,
    onWriteFailed(): void {
      services.app.dispatch(deviceChanged({isStorageFull: true}));
    },
  };
  const reducer = {
    inbox: persisted(inboxSlice.reducer, {
      shelf: services.storage.cache,
      name: 'inbox',
      trim: trimInbox,
    }),
    details: persisted(detailsSlice.reducer, {
      shelf: services.storage.cache,
      name: 'details',
      trim: trimDetails,
    }),
    queue: persisted(queueSlice.reducer, {
      ...kept,
      name: 'queue',
    }),
    drafts: persisted(draftsSlice.reducer, {
      ...kept,
      name: 'drafts',
    }),
    bookmarks: persisted(bookmarksSlice.reducer, {
      ...kept,
      name: 'bookmarks',
    }),
    searches: persisted(searchesSlice.reducer, {
      ...kept,
      name: 'searches',
    }),
    inboxView: viewSlice.reducer,
    connection: persisted(connectionSlice.reducer, {
      ...kept,
      name: 'connection',
    }),
    threads: threadSlice.reducer,
    wishes: wishesSlice.reducer,
    github: githubApi.reducer,
  };
  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // Both walk the whole inbox on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(githubApi.middleware),
    devTools: false,
  });
}

export type AccountStore = ReturnType<typeof createAccountStore>;
export type AccountState = ReturnType<AccountStore['getState']>;
export type AccountThunk<Result = void> = ThunkAction<
  Result,
  AccountState,
  Services,
  UnknownAction
>;
