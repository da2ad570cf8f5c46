import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {ReactionType} from 'src/domain/reaction';

type UserSettings = {
  defaultReaction: ReactionType;
  badgeEnabled: boolean;
  hasAskedForBadge: boolean;
};

const initialState: UserSettings = {
  defaultReaction: '+1',
  badgeEnabled: true,
  hasAskedForBadge: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Partial<UserSettings>>) {
      Object.assign(state, payload);
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;
