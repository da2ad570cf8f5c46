import type {Cause} from 'src/domain/inbox/history';
import {
  type Notification,
  type Version,
  currentDetails,
} from 'src/domain/inbox/notification';
import {type Batch, versionsOf} from 'src/domain/inbox/queue';
import {titleOf} from 'src/domain/inbox/rowWords';
import {counted} from 'src/domain/wording';
import type {AccountThunk} from 'src/redux/store/accountStore';

import {batchQueued, batchUndone, threadSeen} from './queue/queueSlice';
import {selectUndoable} from './queue/selectors';
import {selectArrangement, selectUnread} from './selectors';
import {cardsPinned} from './viewSlice';

type ClearOptions = Partial<
  Pick<
    Batch,
    | 'action'
    | 'scope'
    | 'cutoff'
    | 'isHeld'
    | 'label'
    | 'addedRule'
    | 'leftFilter'
  >
> & {cause?: Cause};

/** Holds every row where it now stands. */
export const pinRows = (): AccountThunk => (dispatch, getState) => {
  const {loose} = selectArrangement(getState());
  if (loose.length) dispatch(cardsPinned(loose));
};

/** Clears these versions of these threads, behind "Undo" unless told not to. */
export const clearRows =
  (
    chosen: Notification[],
    {cause, ...options}: ClearOptions = {},
  ): AccountThunk =>
  (dispatch, getState, {app}) => {
    const {queue, details} = getState();
    const action = options.action ?? app.getState().settings.clearAction;
    const alike = queue.batches.filter(batch => batch.action === action);
    const rows = chosen.filter(
      ({id}) => !alike.some(batch => id in batch.rows),
    );
    const [first] = rows;
    if (!first) return;
    dispatch(pinRows());
    dispatch(
      batchQueued({
        batch: {
          scope: 'thread',
          cutoff: null,
          isHeld: true,
          label:
            rows.length > 1
              ? counted(rows.length, 'notification')
              : `“${titleOf(first)}”`,
          ...options,
          id: queue.nextId,
          action,
          rows: versionsOf(rows),
          size: rows.length,
          at: Date.now(),
        },
        cleared: {
          cause: cause ?? {kind: action},
          rows: rows.map(row => ({
            ...row,
            state: currentDetails(row, details.byId)?.state,
          })),
        },
      }),
    );
  };

/** Takes back the last gesture that is still held, and gives its label. */
export const undo =
  (): AccountThunk<string | undefined> => (dispatch, getState) => {
    const batch = selectUndoable(getState());
    if (batch) dispatch(batchUndone(batch));
    return batch?.label;
  };

/** The user has read this version of the thread, so there is nothing to undo. */
export const markOpened =
  ({id, updatedAt}: Version): AccountThunk =>
  (dispatch, getState) => {
    dispatch(threadSeen({id, updatedAt, now: Date.now()}));
    const row = selectUnread(getState()).find(other => other.id === id);
    if (row)
      dispatch(
        clearRows([{...row, updatedAt}], {
          isHeld: false,
          cause: {kind: 'opened'},
        }),
      );
  };
