import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {Wishes} from 'src/domain/manage/reactions';
import type {ReactionType} from 'src/domain/reaction';

type Wish = {id: string; type: ReactionType};

/**
 * Unconfirmed reactions, by comment. They lie over what the host said, so a
 * refresh cannot undo one, and to roll one back is to forget it.
 */
export const wishesSlice = createSlice({
  name: 'wishes',
  initialState: {} as Record<string, Wishes | undefined>,
  reducers: {
    wished(state, {payload}: PayloadAction<Wish & {isOn: boolean}>) {
      (state[payload.id] ??= {})[payload.type] = payload.isOn;
    },
    wishDropped(state, {payload}: PayloadAction<Wish>) {
      delete state[payload.id]?.[payload.type];
    },
    wishesSettled(state, {payload: id}: PayloadAction<string>) {
      delete state[id];
    },
  },
});
