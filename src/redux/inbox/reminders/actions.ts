import type {Notification} from 'src/domain/inbox/notification';
import {batchesAbout} from 'src/domain/inbox/queue';
import {SNOOZE_TIMES, type SnoozeTime} from 'src/domain/inbox/reminders';
import {titleOf} from 'src/domain/inbox/rowWords';
import {pinRows} from 'src/redux/inbox/actions';
import {batchQueued, rowPutBack} from 'src/redux/inbox/queue/queueSlice';
import {cardsUnpinned} from 'src/redux/inbox/viewSlice';
import type {AccountThunk} from 'src/redux/store/accountStore';

/** Returns a cleared or snoozed row to the inbox, in its usual place. */
export const putBack =
  (row: Notification): AccountThunk =>
  dispatch => {
    dispatch(rowPutBack({row, now: Date.now()}));
    dispatch(cardsUnpinned());
  };

/** Hides a row until a time, behind "Undo". Nothing is sent to GitHub. */
export const snooze =
  (row: Notification, time: SnoozeTime): AccountThunk =>
  (dispatch, getState) => {
    const at = Date.now();
    const until = SNOOZE_TIMES[time].from(at);
    dispatch(pinRows());
    dispatch(
      batchQueued({
        batch: {
          id: getState().queue.nextId,
          action: 'read',
          scope: 'thread',
          cutoff: null,
          rows: {},
          size: 0,
          label: `“${titleOf(row)}”`,
          isHeld: true,
          at,
          snooze: {kind: 'snoozed', row, until},
          replaced: batchesAbout(getState().queue.batches, row.id),
        },
      }),
    );
  };
