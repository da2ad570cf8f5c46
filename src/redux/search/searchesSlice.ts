import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {type RecentSearch, withRecent} from 'src/domain/search';

export const searchesSlice = createSlice({
  name: 'searches',
  initialState: {recent: [] as RecentSearch[]},
  reducers: {
    searchRemembered(state, {payload}: PayloadAction<RecentSearch>) {
      state.recent = withRecent(state.recent, payload);
    },
    searchForgotten(state, {payload}: PayloadAction<string>) {
      state.recent = state.recent.filter(({query}) => query !== payload);
    },
  },
});

export const {searchRemembered, searchForgotten} = searchesSlice.actions;
