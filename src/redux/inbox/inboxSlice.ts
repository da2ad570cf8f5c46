import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {Failure} from 'src/domain/failure';
import {INBOX_LIMITS, type Notification} from 'src/domain/inbox/notification';

/** What the host said. What the user did about it is in the queue. */
export type InboxState = {
  /** Newest first. It may still hold rows that the user has cleared. */
  rows: Notification[];
  hasLoaded: boolean;
  /** The first page shows, and the others are on their way. */
  isArriving: boolean;
  /** The host's time of the last complete fetch that changed the rows. */
  cutoff: number | null;
  /** The same, of any complete fetch. Storing it would rewrite the rows. */
  latestCutoff: number | null;
  hasHadAny: boolean | null;
  isPastLimit: boolean;
  needsSso: boolean;
  /** Why the last poll failed. */
  failure: Failure | null;
};

const initialState: InboxState = {
  rows: [],
  hasLoaded: false,
  isArriving: false,
  cutoff: null,
  latestCutoff: null,
  hasHadAny: null,
  isPastLimit: false,
  needsSso: false,
  failure: null,
};

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    inboxChanged(state, {payload}: PayloadAction<Partial<InboxState>>) {
      Object.assign(state, payload);
    },
  },
});

export const {inboxChanged} = inboxSlice.actions;

/** Android cannot read back an entry over 2 MB. A cut list is not complete. */
export function trimInbox(entry: InboxState): InboxState {
  if (entry.rows.length <= INBOX_LIMITS.stored) return entry;
  return {
    ...entry,
    rows: entry.rows.slice(0, INBOX_LIMITS.stored),
    cutoff: null,
  };
}
