/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- the store's types are inferred from its slices */
import {
  type ThunkAction,
  type UnknownAction,
  configureStore,
} from '@reduxjs/toolkit';

import {devToolsEnhancers} from 'src/device/devTools';
import {githubApi} from 'src/redux/api/githubApi';
import {bookmarksSlice} from 'src/redux/bookmarks/bookmarksSlice';
import {draftsSlice} from 'src/redux/composer/draftsSlice';
import {connectionSlice} from 'src/redux/connection/connectionSlice';
import {viewedSlice} from 'src/redux/files/viewedSlice';
import {detailsLoadingSlice} from 'src/redux/inbox/details/detailsLoadingSlice';
import {detailsSlice, trimDetails} from 'src/redux/inbox/detailsSlice';
import {historySlice, settledHistorySlice} from 'src/redux/inbox/historySlice';
import {inboxSlice, trimInbox} from 'src/redux/inbox/list/inboxSlice';
import {pollingSlice} from 'src/redux/inbox/list/pollingSlice';
import {presenceSlice} from 'src/redux/inbox/presenceSlice';
import {queueSlice} from 'src/redux/inbox/queue/queueSlice';
import {sendingSlice} from 'src/redux/inbox/queue/sendingSlice';
import {rulesSlice} from 'src/redux/inbox/rules/rulesSlice';
import {viewSlice} from 'src/redux/inbox/viewSlice';
import {pendingReactionsSlice} from 'src/redux/manage/pendingReactionsSlice';
import {persisted} from 'src/redux/persistence/persistence';
import {searchesSlice} from 'src/redux/search/searchesSlice';
import {visitsSlice} from 'src/redux/thread/visitsSlice';

import type {Services} from './services';

/**
 * Each account has a store of its own, so a late reply can only land in the
 * account that asked. This is also the list of all that an account stores.
 */
export function createAccountStore(services: Services) {
  const {storage} = services;
  const reducer = {
    inbox: persisted(storage, 'inbox', inboxSlice.reducer, trimInbox),
    details: persisted(storage, 'details', detailsSlice.reducer, trimDetails),
    queue: persisted(storage, 'queue', queueSlice.reducer),
    drafts: persisted(storage, 'drafts', draftsSlice.reducer),
    bookmarks: persisted(storage, 'bookmarks', bookmarksSlice.reducer),
    searches: persisted(storage, 'searches', searchesSlice.reducer),
    visits: persisted(storage, 'visits', visitsSlice.reducer),
    presence: presenceSlice.reducer,
    polling: pollingSlice.reducer,
    sending: sendingSlice.reducer,
    detailsLoading: detailsLoadingSlice.reducer,
    inboxView: persisted(storage, 'inboxView', viewSlice.reducer),
    // Written first, so that a kill between the two writes loses no clear.
    settledHistory: persisted(
      storage,
      'settledHistory',
      settledHistorySlice.reducer,
    ),
    history: persisted(storage, 'history', historySlice.reducer),
    rules: persisted(storage, 'rules', rulesSlice.reducer),
    connection: persisted(storage, 'connection', connectionSlice.reducer),
    pendingReactions: pendingReactionsSlice.reducer,
    viewed: viewedSlice.reducer,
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
    enhancers: defaults =>
      defaults().concat(
        devToolsEnhancers(`Account ${services.account().login}`),
      ),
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
