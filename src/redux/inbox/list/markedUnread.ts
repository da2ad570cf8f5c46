import {fetchNotification} from 'src/apis/github/inbox/notifications';
import type {Version} from 'src/domain/inbox/notification';
import {versionsOf} from 'src/domain/inbox/queue';
import {listedAfterClear} from 'src/domain/inbox/records';
import {
  listLagNoticed,
  threadsMarkedUnread,
} from 'src/redux/inbox/queue/queueSlice';
import type {AccountThunk} from 'src/redux/store/accountStore';

/** If this many are all unread, the list is not lagging, and the rest are too. */
const SAMPLE_SIZE = 5;

/**
 * Brings back cleared threads that the user has since marked unread elsewhere.
 * A slow list, or a phone clock that jumped, looks the same, so we ask GitHub
 * about the threads themselves.
 */
export const findMarkedUnread =
  (listed: Version[], requestedAt: number): AccountThunk<Promise<void>> =>
  async (dispatch, getState, {github}) => {
    const {records} = getState().queue;
    const rows = listedAfterClear(listed, records, requestedAt);
    if (!rows.length) return;
    const areUnread = await Promise.all(
      rows.slice(0, SAMPLE_SIZE).map(async ({id}) => {
        // After a 202 it may really be unread still, so it gets two more minutes.
        if (records[id]?.isSweeping) return false;
        return !!(await fetchNotification(github, id))?.isUnread;
      }),
    );
    const isLagging = areUnread.includes(false);
    const unread = isLagging ? rows.filter((_, i) => areUnread[i]) : rows;
    if (isLagging)
      dispatch(listLagNoticed({rows: versionsOf(rows), now: Date.now()}));
    dispatch(threadsMarkedUnread(versionsOf(unread)));
  };
