import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {ReactionType} from 'src/domain/reaction';

type UserSettings = {
  defaultReaction: ReactionType;
  badgeEnabled: boolean;
  hasAskedForBadge: boolean;
  /** What clearing a row marks its thread as on GitHub. */
  clearAction: 'read' | 'done';
  rightSwipe: 'clear' | 'snooze';
};

const initialState: UserSettings = {
  defaultReaction: '+1',
  badgeEnabled: true,
  hasAskedForBadge: false,
  clearAction: 'read',
  rightSwipe: 'clear',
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
