import type {Version} from 'src/domain/inbox/notification';
import type {Batch} from 'src/domain/inbox/queue';
import type {AccountState, AccountThunk} from 'src/redux/store/accountStore';

import {batchQueued} from './queueSlice';
import {
  selectArrangement,
  selectCutoff,
  selectListed,
  selectUnread,
} from './selectors';
import {cardsPinned} from './viewSlice';

type Manner = Partial<Pick<Batch, 'action' | 'reach' | 'cutoff' | 'isHeld'>>;

// Past the limit, a repository may have rows that were never listed.
const narrowReach = ({inbox}: AccountState): Batch['reach'] =>
  inbox.isPastLimit ? 'thread' : 'repository';

/** Holds every row where it now stands. */
export const pinRows = (): AccountThunk => (dispatch, getState) => {
  const {loose} = selectArrangement(getState());
  if (loose.length) dispatch(cardsPinned(loose));
};

/** Clears these versions of these threads, behind "Undo" unless told not to. */
export const clearRows =
  (rows: Version[], manner: Manner = {}): AccountThunk =>
  dispatch => {
    if (!rows.length) return;
    dispatch(pinRows());
    dispatch(
      batchQueued({
        action: 'read',
        reach: 'thread',
        cutoff: null,
        isHeld: true,
        ...manner,
        rows: Object.fromEntries(rows.map(row => [row.id, row.updatedAt])),
        size: rows.length,
      }),
    );
  };

/** The user has read the thread, so there is nothing to undo. */
export const markOpened =
  (opened: Version): AccountThunk =>
  (dispatch, getState) => {
    const isUnread = selectUnread(getState()).some(({id}) => id === opened.id);
    if (isUnread) dispatch(clearRows([opened], {isHeld: false}));
  };

/** Clears a card's rows, in one call if the repository has no others. */
export const clearCard =
  (rows: Version[]): AccountThunk =>
  (dispatch, getState) => {
    const cutoff = selectCutoff(getState());
    dispatch(clearRows(rows, {reach: narrowReach(getState()), cutoff}));
  };

export type Sweep = {count: number; spared: number; confirm(): void};

/** Fixes what "Mark all" will clear, so that it is what the question counted. */
export const prepareSweep = (): AccountThunk<Sweep> => (dispatch, getState) => {
  const state = getState();
  const rows = selectListed(state);
  const reach = state.inboxView.filter === 'all' ? 'inbox' : narrowReach(state);
  const cutoff = selectCutoff(state);
  return {
    count: rows.length,
    spared: selectUnread(state).length - rows.length,
    confirm: () => dispatch(clearRows(rows, {reach, cutoff})),
  };
};
