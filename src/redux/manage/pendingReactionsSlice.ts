import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {PendingReactions} from 'src/domain/manage/reactions';
import type {ReactionType} from 'src/domain/reaction';

type ReactionKey = {id: string; type: ReactionType};

/**
 * Unconfirmed reactions, by comment. They are stored apart from the thread, so
 * a refresh cannot undo one, and rolling one back only removes it from here.
 */
export const pendingReactionsSlice = createSlice({
  name: 'pendingReactions',
  initialState: {} as Record<string, PendingReactions | undefined>,
  reducers: {
    reactionToggled(
      state,
      {payload}: PayloadAction<ReactionKey & {isOn: boolean}>,
    ) {
      (state[payload.id] ??= {})[payload.type] = payload.isOn;
    },
    reactionFailed(state, {payload}: PayloadAction<ReactionKey>) {
      delete state[payload.id]?.[payload.type];
    },
    reactionsSettled(state, {payload: id}: PayloadAction<string>) {
      delete state[id];
    },
  },
});
