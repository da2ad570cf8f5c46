import type {Notification} from 'src/domain/inbox/notification';
import {isOwnVersion} from 'src/redux/inbox/isOwnVersion';
import {snoozeRenewed, snoozesEnded} from 'src/redux/inbox/queue/queueSlice';
import {snoozeCheckChanged} from 'src/redux/inbox/queue/sendingSlice';
import {
  derive,
  selectInboxRows,
  selectStoredReminders,
} from 'src/redux/inbox/selectors';
import type {AccountState, AccountThunk} from 'src/redux/store/accountStore';

/** The phone's clock can be changed, so a long wait is looked at this often. */
const RECHECK = 60_000;

type Snooze = {row: Notification; until: number; snoozedVersion: number};

const selectSnoozes = derive(
  [selectInboxRows, selectStoredReminders],
  (rows, reminders): Snooze[] =>
    rows.flatMap(row => {
      const reminder = reminders[row.id];
      return reminder?.kind === 'snoozed'
        ? {row, until: reminder.until, snoozedVersion: reminder.row.updatedAt}
        : [];
    }),
);

const hasMoved = ({row, snoozedVersion}: Snooze): boolean =>
  row.updatedAt > snoozedVersion;

export function wakeWait(state: AccountState, now: number): number {
  if (state.sending.isCheckingSnoozes) return Infinity;
  const waits = selectSnoozes(state).map(snooze =>
    hasMoved(snooze) ? 0 : Math.min(snooze.until - now, RECHECK),
  );
  return Math.min(...waits);
}

/** Returns the snoozed rows whose time has come, or where someone else was active. */
export const wakeSnoozed =
  (): AccountThunk<Promise<void>> => async (dispatch, getState) => {
    const now = Date.now();
    const due = selectSnoozes(getState()).filter(({until}) => until <= now);
    if (due.length)
      dispatch(snoozesEnded({ids: due.map(({row}) => row.id), now}));

    const moved = selectSnoozes(getState()).filter(hasMoved);
    if (!moved.length) return;
    dispatch(snoozeCheckChanged(true));
    await Promise.all(
      moved.map(async ({row, snoozedVersion}) => {
        const isOwn = await dispatch(isOwnVersion(row, snoozedVersion)).catch(
          () => false,
        );
        dispatch(
          isOwn ? snoozeRenewed(row) : snoozesEnded({ids: [row.id], now}),
        );
      }),
    );
    dispatch(snoozeCheckChanged(false));
  };
