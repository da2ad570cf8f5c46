import {createAction, createSlice, original} from '@reduxjs/toolkit';

import {
  type Clearing,
  addClearing,
  joinSettled,
  withoutLastClears,
  withoutOld,
} from 'src/domain/inbox/history';
import type {AccountThunk} from 'src/redux/store/accountStore';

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

function dropOld(
  state: HistoryState,
  {payload}: ReturnType<typeof recordsPruned>,
): void {
  state.clearings = withoutOld(clearingsOf(state), payload.now);
}

const historySettled = createAction<Clearing[]>('history/historySettled');

/**
 * The latest of what "Recently cleared" lists. GitHub does not say what was
 * cleared, or how.
 */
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
      .addCase(historySettled, state => {
        state.clearings = [];
      })
      .addCase(recordsPruned, dropOld),
});

/** The rest of the week. It is stored apart, so that a swipe does not rewrite it. */
export const settledHistorySlice = createSlice({
  name: 'settledHistory',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(historySettled, (state, {payload}) => {
        state.clearings = joinSettled(payload, clearingsOf(state));
      })
      .addCase(recordsPruned, dropOld),
});

/** With nothing queued, no clear can be undone or refused any more. */
export const settleHistory = (): AccountThunk => (dispatch, getState) => {
  const {history, queue} = getState();
  if (history.clearings.length && !queue.batches.length)
    dispatch(historySettled(history.clearings));
};
