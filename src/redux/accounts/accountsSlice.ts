import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import {pull} from 'es-toolkit/array';

import type {Account} from 'src/domain/account';

type AccountsState = {
  list: Account[];
  activeId: string | null;
  /** The backend's records of removed accounts, until it has deleted them. */
  removedRecordIds?: string[];
  /** An account just signed in, whose warning has yet to be shown. */
  pendingWarningId?: string;
  /** An account that has just signed in through the OAuth app. It is not stored. */
  oauthNoticeId?: string;
};

const initialState: AccountsState = {list: [], activeId: null};

export const accountsSlice = createSlice({
  name: 'accounts',
  initialState,
  reducers: {
    accountSignedIn(state, {payload}: PayloadAction<Account>) {
      const known = state.list.find(({id}) => id === payload.id);
      if (known) Object.assign(known, payload, {addedAt: known.addedAt});
      else state.list.push(payload);
      // Signing in again takes up the same record.
      pull(state.removedRecordIds ?? [], [payload.recordId]);
      state.activeId = payload.id;
      state.pendingWarningId = payload.id;
    },
    warningShown(state) {
      delete state.pendingWarningId;
    },
    oauthNoticeChanged(state, {payload}: PayloadAction<string | undefined>) {
      state.oauthNoticeId = payload;
    },
    accountSignedOut(state, {payload}: PayloadAction<string>) {
      const account = state.list.find(({id}) => id === payload);
      if (account) account.isSignedOut = true;
    },
    accountChosen(state, {payload}: PayloadAction<string>) {
      state.activeId = payload;
    },
    recordDeleted(state, {payload}: PayloadAction<string>) {
      pull(state.removedRecordIds ?? [], [payload]);
    },
    accountRemoved(state, {payload}: PayloadAction<string>) {
      const recordId = state.list.find(({id}) => id === payload)?.recordId;
      if (recordId) (state.removedRecordIds ??= []).push(recordId);
      state.list = state.list.filter(({id}) => id !== payload);
      if (state.activeId !== payload) return;
      const next = state.list.find(({isSignedOut}) => !isSignedOut);
      state.activeId = (next ?? state.list[0])?.id ?? null;
    },
  },
  selectors: {
    selectAccounts: state => state.list,
    selectActiveAccount: state =>
      state.list.find(({id}) => id === state.activeId),
  },
});

export const {
  accountSignedIn,
  warningShown,
  oauthNoticeChanged,
  accountSignedOut,
  accountChosen,
  accountRemoved,
  recordDeleted,
} = accountsSlice.actions;
export const {selectAccounts, selectActiveAccount} = accountsSlice.selectors;
