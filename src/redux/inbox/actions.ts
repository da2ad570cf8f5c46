import type {Notification, Version} from 'src/domain/inbox/notification';
import {type Batch, versionsOf} from 'src/domain/inbox/queue';
import {counted} from 'src/domain/wording';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {batchQueued, threadSeen} from './queue/queueSlice';
import {
  selectArrangement,
  selectCutoff,
  selectListed,
  selectQueuedIds,
  selectUnread,
} from './selectors';
import {cardsPinned} from './viewSlice';

type ClearOptions = Partial<
  Pick<Batch, 'action' | 'scope' | 'cutoff' | 'isHeld' | 'label'>
>;

/** Holds every row where it now stands. */
export const pinRows = (): AccountThunk => (dispatch, getState) => {
  const {loose} = selectArrangement(getState());
  if (loose.length) dispatch(cardsPinned(loose));
};

/** Clears these versions of these threads, behind "Undo" unless told not to. */
export const clearRows =
  (chosen: Notification[], options: ClearOptions = {}): AccountThunk =>
  (dispatch, getState) => {
    const queuedIds = selectQueuedIds(getState());
    const rows = chosen.filter(row => !queuedIds.has(row.id));
    const [first] = rows;
    if (!first) return;
    dispatch(pinRows());
    dispatch(
      batchQueued({
        action: 'read',
        scope: 'thread',
        cutoff: null,
        isHeld: true,
        label:
          rows.length > 1
            ? counted(rows.length, 'notification')
            : `“${first.title}”`,
        ...options,
        rows: versionsOf(rows),
        size: rows.length,
        at: Date.now(),
      }),
    );
  };

/** The user has read this version of the thread, so there is nothing to undo. */
export const markOpened =
  ({id, updatedAt}: Version): AccountThunk =>
  (dispatch, getState) => {
    dispatch(threadSeen({id, updatedAt, now: Date.now()}));
    const row = selectUnread(getState()).find(other => other.id === id);
    if (row) dispatch(clearRows([{...row, updatedAt}], {isHeld: false}));
  };

/** Clears a card's rows, in one call where that spares the repository's others. */
export const clearCard =
  (rows: Notification[]): AccountThunk =>
  (dispatch, getState) => {
    const cutoff = selectCutoff(getState());
    const label = `${rows.length} in ${rows[0]?.repo || 'Other'}`;
    dispatch(clearRows(rows, {scope: 'repository', cutoff, label}));
  };

export type Sweep = {count: number; spared: number; confirm(): void};

/** Fixes what "Mark all" will clear, so that it is what the question counted. */
export const prepareSweep = (): AccountThunk<Sweep> => (dispatch, getState) => {
  const state = getState();
  const rows = selectListed(state);
  const scope = state.inboxView.filter === 'all' ? 'inbox' : 'repository';
  const cutoff = selectCutoff(state);
  return {
    count: rows.length,
    spared: selectUnread(state).length - rows.length,
    confirm: () => dispatch(clearRows(rows, {scope, cutoff})),
  };
};
