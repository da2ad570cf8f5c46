import {
  fetchNotification,
  markThread,
  muteThread,
} from 'src/apis/github/inbox/notifications';
import {versionsOf} from 'src/domain/inbox/queue';
import type {Task} from 'src/domain/inbox/tasks';
import {TIMING} from 'src/domain/inbox/timing';
import {rowsListed} from 'src/redux/inbox/events';
import {isOwnVersion} from 'src/redux/inbox/isOwnVersion';
import {selectQueuedIds} from 'src/redux/inbox/selectors';

import type {Attempt, Paced} from './attempt';
import {confirmWrite} from './confirmWrite';
import {clearsOvertaken, ownActivityFound, threadMuted} from './queueSlice';

type ThreadTask = Extract<Task, {kind: 'thread'}>;

/**
 * GitHub's call for one thread takes no time limit, and would clear activity
 * that came since. So the thread is read first, and the write follows at once.
 */
export const clearThread =
  (task: ThreadTask, paced: Paced): Attempt =>
  async (dispatch, getState, {github}) => {
    const {id, rows, batch} = task;
    if (batch.action === 'mute') {
      // A mute stands whatever has come since, so it needs no check.
      return paced(Date.now(), async () => {
        await muteThread(github, id);
        dispatch(threadMuted(batch.id));
        return 'ended';
      });
    }

    const version = rows[id] ?? 0;
    const requestedAt = Date.now();
    // Nothing new can be lost in a thread that is gone. The write decides.
    const current = await fetchNotification(github, id);
    const checkedAt = Date.now();

    if (current && !current.isUnread && batch.action === 'read') {
      dispatch(confirmWrite({rows: versionsOf([current.row]), action: 'read'}));
      return 'ended';
    }
    if (current?.isUnread && current.row.updatedAt > version) {
      const {row} = current;
      dispatch(rowsListed([row]));
      if (await dispatch(isOwnVersion(row, version))) {
        dispatch(ownActivityFound(row));
        return 'interrupted';
      }
      dispatch(clearsOvertaken({rows, now: Date.now()}));
      return 'ended';
    }

    return paced(requestedAt, async () => {
      // More than one gap means that other writes took this one's turn.
      if (Date.now() - checkedAt > TIMING.writeGap + 500) return 'interrupted';
      // The user may have snoozed it, or put it back, since the check.
      if (!selectQueuedIds(getState()).has(id)) return 'ended';
      await markThread(github, id, batch.action === 'done' ? 'done' : 'read');
      dispatch(confirmWrite({rows, action: batch.action}));
      return 'ended';
    });
  };
