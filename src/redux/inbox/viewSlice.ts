import {type PayloadAction, createSlice, original} from '@reduxjs/toolkit';
import {xor} from 'es-toolkit/array';

import type {Card} from 'src/domain/inbox/cards';
import type {Filter} from 'src/domain/inbox/filters';

import {batchUndone} from './queue/queueSlice';

type ViewState = {
  filter: Filter;
  foldedRepos: string[];
  /** The rows that "Next" has moved on from since the user left the list. */
  passedIds: string[];
  /** The places of rows since the user touched the list; else empty. */
  pinned: Card[];
  /** Some pinned cards came late, and stand below older ones. */
  isOutOfOrder: boolean;
};

const initialState: ViewState = {
  filter: 'all',
  foldedRepos: [],
  passedIds: [],
  pinned: [],
  isOutOfOrder: false,
};

const UNPINNED = {pinned: [], isOutOfOrder: false};

export const viewSlice = createSlice({
  name: 'inboxView',
  initialState,
  reducers: {
    filterChosen: (state, {payload}: PayloadAction<Filter>) => ({
      ...state,
      ...UNPINNED,
      filter: payload,
    }),
    foldToggled(state, {payload}: PayloadAction<string>) {
      state.foldedRepos = xor(state.foldedRepos, [payload]);
    },
    rowPassed(state, {payload}: PayloadAction<string>) {
      state.passedIds.push(payload);
    },
    readingStarted(state) {
      state.passedIds = [];
    },
    cardsPinned(state, {payload}: PayloadAction<Card[]>) {
      state.isOutOfOrder = state.pinned.length > 0;
      state.pinned = [...(original(state.pinned) ?? []), ...payload];
    },
    cardsUnpinned: state => ({...state, ...UNPINNED}),
  },
  extraReducers: builder =>
    builder.addCase(batchUndone, (state, {payload: {leftFilter}}) =>
      leftFilter ? {...state, ...UNPINNED, filter: leftFilter} : state,
    ),
});

export const {
  filterChosen,
  foldToggled,
  rowPassed,
  readingStarted,
  cardsPinned,
  cardsUnpinned,
} = viewSlice.actions;
