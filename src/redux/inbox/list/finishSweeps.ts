import {sweepsFinished} from 'src/redux/inbox/queue/queueSlice';
import {selectUnconfirmedRows} from 'src/redux/inbox/selectors';
import type {AccountThunk} from 'src/redux/store/accountStore';

/** A bulk call answered with 202 is over once GitHub has no more unread than we do. */
export const finishSweeps =
  (unreadCount: number, requestedAt: number): AccountThunk =>
  (dispatch, getState) => {
    if (unreadCount <= selectUnconfirmedRows(getState()).length)
      dispatch(sweepsFinished({requestedAt, now: Date.now()}));
  };
