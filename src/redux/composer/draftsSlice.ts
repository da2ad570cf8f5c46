import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {
  type Baseline,
  type Writing,
  writingOf,
} from 'src/domain/composer/draft';
import type {Drafts} from 'src/domain/composer/draftList';
import type {ComposerTarget} from 'src/domain/composer/target';

type For<Rest = object> = PayloadAction<{key: string} & Rest>;
type Saved = {writing: Writing; target?: ComposerTarget; savedAt?: number};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {
    byKey: {} as Drafts,
    /** How many composers are open. It is not stored. */
    openCount: 0,
  },
  reducers: {
    draftSaved({byKey}, {payload: {key, writing, ...rest}}: For<Saved>) {
      const old = byKey[key];
      // A review of another commit does not repeat the earlier send.
      const unconfirmed =
        old?.headOid === writing.headOid ? old?.unconfirmed : undefined;
      byKey[key] = {...rest, ...writingOf(writing), unconfirmed};
    },
    /** The same text may be pasted back, so an unconfirmed send is remembered. */
    draftDiscarded({byKey}, {payload: {key}}: For) {
      const draft = byKey[key];
      if (!draft?.unconfirmed) delete byKey[key];
      else Object.assign(draft, {title: '', body: '', isDiscarded: true});
    },
    draftCleared({byKey}, {payload: {key}}: For) {
      delete byKey[key];
    },
    draftLocated({byKey}, {payload}: For<{target: ComposerTarget}>) {
      const draft = byKey[payload.key];
      if (draft) draft.target = payload.target;
    },
    /** A baseline marks a send as unconfirmed, and no baseline clears the mark. */
    unconfirmedSendChanged({byKey}, {payload}: For<{baseline?: Baseline}>) {
      const draft = byKey[payload.key];
      if (draft) draft.unconfirmed = payload.baseline;
    },
    composerOpened(state) {
      state.openCount++;
    },
    composerClosed(state) {
      state.openCount--;
    },
  },
});

export const {
  draftSaved,
  draftDiscarded,
  draftCleared,
  draftLocated,
  unconfirmedSendChanged,
  composerOpened,
  composerClosed,
} = draftsSlice.actions;
