import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {Baseline, Draft, Writing} from 'src/domain/composer/draft';

type For<Rest = object> = PayloadAction<{key: string} & Rest>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {byKey: {} as Record<string, Draft>},
  reducers: {
    draftSaved({byKey}, {payload: {key, writing}}: For<{writing: Writing}>) {
      byKey[key] = {...byKey[key], title: writing.title, body: writing.body};
    },
    draftCleared({byKey}, {payload: {key}}: For) {
      delete byKey[key];
    },
    /** A baseline marks a send as unconfirmed, and no baseline clears the mark. */
    unconfirmedSendChanged({byKey}, {payload}: For<{baseline?: Baseline}>) {
      const draft = byKey[payload.key];
      if (draft) draft.unconfirmed = payload.baseline;
    },
  },
});

export const {draftSaved, draftCleared, unconfirmedSendChanged} =
  draftsSlice.actions;
