import {createSlice, original} from '@reduxjs/toolkit';

import {
  type Clearing,
  addClearing,
  withoutLastClears,
  withoutOld,
} from 'src/domain/inbox/history';

import {
  batchQueued,
  batchUndone,
  clearsRefused,
  recordsPruned,
} from './queue/queueSlice';

type HistoryState = {clearings: Clearing[]};

const initialState: HistoryState = {clearings: []};

const clearingsOf = (state: HistoryState): Clearing[] =>
  (original(state) ?? state).clearings;

/** What "Recently cleared" lists. GitHub does not say what was cleared, or how. */
export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(batchQueued, (state, {payload: {batch, cleared}}) => {
        if (!cleared) return;
        const {id, at} = batch;
        state.clearings = addClearing(clearingsOf(state), {id, at, ...cleared});
      })
      .addCase(batchUndone, (state, {payload}) => {
        state.clearings = clearingsOf(state).filter(
          ({id}) => id !== payload.id,
        );
      })
      .addCase(clearsRefused, (state, {payload}) => {
        state.clearings = withoutLastClears(
          clearingsOf(state),
          Object.keys(payload.rows),
        );
      })
      .addCase(recordsPruned, (state, {payload}) => {
        state.clearings = withoutOld(clearingsOf(state), payload.now);
      }),
});
