import {type PayloadAction, createSlice, original} from '@reduxjs/toolkit';

import {cutoffOf, mergeRows} from 'src/domain/inbox/listing';
import {INBOX_LIMITS, type Notification} from 'src/domain/inbox/notification';
import type {Versions} from 'src/domain/inbox/queue';
import {
  headLoaded,
  mismatchFound,
  passFinished,
  rowsListed,
  rowsVanished,
} from 'src/redux/inbox/events';

/** What GitHub said. What the user did about it is in the queue. */
export type InboxState = {
  /** Newest first. It may still hold rows that the user has cleared. */
  rows: Notification[];
  hasLoaded: boolean;
  /** False while rows are known to be missing. */
  isComplete: boolean;
  /** When a pass last proved the list whole. Null once that is in doubt. */
  verifiedAt: number | null;
  /** GitHub's time of the last poll that changed the rows. */
  cutoff: number | null;
  /** The same, of any poll. Storing it would rewrite the rows every minute. */
  latestCutoff: number | null;
  /** GitHub's time of the last first page. It counts once its pass is whole. */
  headCutoff: number | null;
  hasHadAny: boolean | null;
  isPastLimit: boolean;
  needsSso: boolean;
};

const initialState: InboxState = {
  rows: [],
  hasLoaded: false,
  isComplete: false,
  verifiedAt: null,
  cutoff: null,
  latestCutoff: null,
  headCutoff: null,
  hasHadAny: null,
  isPastLimit: false,
  needsSso: false,
};

// Reducers read the plain rows, since drafting thousands of them is slow.
const rowsOf = (state: InboxState): Notification[] =>
  (original(state) ?? state).rows;

function dropRows(state: InboxState, versions: Versions): void {
  const rows = rowsOf(state);
  const left = rows.filter(row => row.updatedAt > (versions[row.id] ?? -1));
  if (left.length < rows.length) state.rows = left;
}

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    /** Their clears are confirmed, and GitHub has had time to catch up. */
    clearedRowsExpired(state, {payload}: PayloadAction<Versions>) {
      dropRows(state, payload);
    },
    pastUseLoaded(state, {payload}: PayloadAction<boolean>) {
      state.hasHadAny ||= payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(rowsListed, (state, {payload}) => {
        state.rows = mergeRows(rowsOf(state), payload);
      })
      .addCase(headLoaded, (state, {payload}) => {
        const rows = mergeRows(rowsOf(state), payload.rows);
        state.headCutoff = cutoffOf(rows, payload.hostTime);
        if (payload.hasAllChanges || state.cutoff === null) {
          state.latestCutoff = state.headCutoff;
          const isNews = rows !== rowsOf(state) || state.cutoff === null;
          if (isNews) state.cutoff = state.latestCutoff;
        }
        state.rows = rows;
        state.hasLoaded = true;
        state.needsSso = payload.needsSso;
        if (rows.length) state.hasHadAny = true;
      })
      .addCase(rowsVanished, (state, {payload}) => {
        dropRows(state, payload.rows);
      })
      .addCase(mismatchFound, (state, {payload}) => {
        state.verifiedAt = null;
        if (payload.areRowsMissing) state.isComplete = false;
      })
      .addCase(passFinished, (state, {payload}) => {
        const {outcome, didChangeRows, now} = payload;
        if (outcome === 'whole' && state.headCutoff) {
          state.latestCutoff = state.headCutoff;
          if (didChangeRows) state.cutoff = state.headCutoff;
        }
        state.isComplete = true;
        state.verifiedAt = outcome === 'unverified' ? null : now;
        state.isPastLimit = outcome === 'pastLimit';
        if (state.isPastLimit) {
          state.rows = rowsOf(state).slice(0, INBOX_LIMITS.listed);
        }
      }),
});

export const {clearedRowsExpired, pastUseLoaded} = inboxSlice.actions;

/** Android cannot read back an entry over 2 MB. A cut list is not complete. */
export function trimInbox(entry: InboxState): InboxState {
  if (entry.rows.length <= INBOX_LIMITS.stored) return entry;
  const rows = entry.rows.slice(0, INBOX_LIMITS.stored);
  return {...entry, rows, isComplete: false, verifiedAt: null, cutoff: null};
}
