import {type PayloadAction, createSlice, original} from '@reduxjs/toolkit';

import {type Visit, type Visits, withVisit} from 'src/domain/thread/visits';

export const visitsSlice = createSlice({
  name: 'visits',
  initialState: {byKey: {} as Visits},
  reducers: {
    threadVisited(state, {payload}: PayloadAction<Visit & {key: string}>) {
      const {key, ...visit} = payload;
      state.byKey = withVisit(original(state.byKey) ?? {}, key, visit);
    },
  },
});

export const {threadVisited} = visitsSlice.actions;
