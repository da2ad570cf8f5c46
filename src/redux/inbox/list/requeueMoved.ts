import type {Version} from 'src/domain/inbox/notification';
import {versionsOf} from 'src/domain/inbox/queue';
import {hasMovedDuringLag} from 'src/domain/inbox/records';
import {batchQueued} from 'src/redux/inbox/queue/queueSlice';
import {selectCutoff, selectQueuedIds} from 'src/redux/inbox/selectors';
import type {AccountThunk} from 'src/redux/store/accountStore';

/**
 * Call before fetched rows join the list. A thread that changed just after its
 * clear is queued again, so that the check before its write finds out whose
 * activity that is. Anyone else's returns the row.
 */
export const requeueMoved =
  (fetched: Version[]): AccountThunk =>
  (dispatch, getState) => {
    const {inbox, queue} = getState();
    const at = Date.now();
    const moved = fetched.filter(row =>
      hasMovedDuringLag(
        row,
        queue.records[row.id],
        at,
        selectCutoff(getState()),
      ),
    );
    if (!moved.length) return;
    const known = versionsOf(inbox.rows);
    const queuedIds = selectQueuedIds(getState());
    const clears = moved
      .filter(({id}) => !queuedIds.has(id))
      .map(({id}) => ({id, updatedAt: queue.records[id]?.cleared ?? 0}))
      // If a later version was listed, the row has returned already.
      .filter(({id, updatedAt}) => updatedAt >= (known[id] ?? -1));
    if (!clears.length) return;
    dispatch(
      batchQueued({
        batch: {
          id: queue.nextId,
          action: 'read',
          scope: 'thread',
          cutoff: null,
          rows: versionsOf(clears),
          size: clears.length,
          label: '',
          isHeld: false,
          at,
        },
      }),
    );
  };
