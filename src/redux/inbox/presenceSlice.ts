import {createSlice} from '@reduxjs/toolkit';

import {
  type Presence,
  checkEnded,
  checkStarted,
  presenceChanged,
} from './events';

type PresenceState = Presence & {
  /** Checks under way. They poll even though the account is not on screen. */
  checkCount: number;
};

const initialState: PresenceState = {
  isOnline: false,
  isForeground: false,
  isOnScreen: false,
  checkCount: 0,
};

/** What the account's sync is allowed to do at the moment. */
export const presenceSlice = createSlice({
  name: 'presence',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(presenceChanged, (state, {payload}) => ({...state, ...payload}))
      .addCase(checkStarted, state => void state.checkCount++)
      .addCase(checkEnded, state => void state.checkCount--),
});
