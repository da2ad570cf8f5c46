import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {partition} from 'es-toolkit/array';
import {mapValues} from 'es-toolkit/object';
import {shallowEqual} from 'react-redux';

import type {Failure} from 'src/domain/failure';
import {arrange, rowAfter} from 'src/domain/inbox/cards';
import {FILTERS, type Filter, filtersByRow} from 'src/domain/inbox/filters';
import type {Notification} from 'src/domain/inbox/notification';
import {isCleared} from 'src/domain/inbox/records';
import {type Reminders, withReminders} from 'src/domain/inbox/reminders';
import type {AccountState} from 'src/redux/store/accountStore';

// The default memoiser would keep a whole list for every state still alive.
export const derive = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<AccountState>();

// Sending a queued row, or opening a thread, changes nothing that is drawn.
const SAME_ROWS = {
  memoizeOptions: {
    resultEqualityCheck: (a: Notification[], b: Notification[]) =>
      a.length === b.length && a.every((row, index) => row === b[index]),
  },
};
const SAME_ENTRIES = {memoizeOptions: {resultEqualityCheck: shallowEqual}};

/** The rows that GitHub holds as unread: all but those whose clear it confirmed. */
export const selectUnconfirmedRows = derive(
  [state => state.inbox.rows, state => state.queue.records],
  (rows, records) => rows.filter(row => !isCleared(row, records)),
  SAME_ROWS,
);

export const selectStoredReminders = derive(
  [state => state.queue.records],
  (records): Reminders => {
    const reminders: Reminders = {};
    for (const id in records) {
      const reminder = records[id]?.reminder;
      if (reminder) reminders[id] = reminder;
    }
    return reminders;
  },
  SAME_ENTRIES,
);

/** Also the snoozes that can still be undone. */
export const selectReminders = derive(
  [selectStoredReminders, state => state.queue.batches],
  (stored, batches): Reminders => ({
    ...stored,
    ...Object.fromEntries(
      batches.flatMap(({snooze}) => (snooze ? [[snooze.row.id, snooze]] : [])),
    ),
  }),
  SAME_ENTRIES,
);

/** Every row that is not confirmed as cleared: queued and snoozed ones too. */
export const selectInboxRows = derive(
  [selectUnconfirmedRows, selectReminders],
  withReminders,
);

/**
 * A queued thread is hidden in every version. If a newer one comes, the check
 * before its write finds out whose activity that is, and may return the row.
 */
export const selectQueuedIds = derive(
  [state => state.queue.batches],
  batches => new Set(batches.flatMap(batch => Object.keys(batch.rows))),
);

const selectUncleared = (
  isSnoozed: boolean,
): ((state: AccountState) => Notification[]) =>
  derive(
    [selectInboxRows, selectQueuedIds, selectReminders],
    (rows, queuedIds, reminders) =>
      rows.filter(
        ({id}) =>
          (reminders[id]?.kind === 'snoozed') === isSnoozed &&
          !queuedIds.has(id),
      ),
    SAME_ROWS,
  );

/** The one source of the list, its counts and the badge. */
export const selectUnread = selectUncleared(false);
export const selectSnoozed = selectUncleared(true);

export const selectUnreadCount = (state: AccountState): number =>
  selectUnread(state).length;

// Worked out for each poll and not for each swipe.
const selectFiltersByRow = derive(
  [selectInboxRows, state => state.details.byId, selectReminders],
  filtersByRow,
);

export const selectFilterCounts = derive(
  [selectFiltersByRow, selectUnread, selectSnoozed],
  (filters, unread, snoozed): Record<Filter, number> => {
    const counts = mapValues(FILTERS, () => 0);
    for (const row of unread)
      filters.get(row)?.forEach(filter => counts[filter]++);
    return {...counts, all: unread.length, snoozed: snoozed.length};
  },
);

export const selectIsForMe = (
  state: AccountState,
  row: Notification,
): boolean => !!selectFiltersByRow(state).get(row)?.includes('forMe');

/** The rows under the chosen filter. */
export const selectListed = derive(
  [
    state => state.inboxView.filter,
    selectUnread,
    selectSnoozed,
    selectFiltersByRow,
  ],
  (filter, unread, snoozed, filters) => {
    if (filter === 'all') return unread;
    if (filter === 'snoozed') return snoozed;
    return unread.filter(row => filters.get(row)?.includes(filter));
  },
);

export const selectArrangement = derive(
  [selectListed, state => state.inboxView.pinned, state => state.queue.records],
  (listed, pinned, records) =>
    arrange(listed, pinned, row => isCleared(row, records)),
);

/** The rows that are for the user first, then the rest, each from the top of the list. */
export function selectPrefetchOrder(state: AccountState): Notification[] {
  const listed = selectArrangement(state).cards.flatMap(card => card.rows);
  const rows = [...new Set([...listed, ...selectUnread(state)])];
  return partition(rows, row => selectIsForMe(state, row)).flat();
}

/** The rows that "Next" has yet to show, after the one with this id. */
export function selectRowsAhead(state: AccountState, id: string): number {
  const passed = new Set([id, ...state.inboxView.passedIds]);
  return selectListed(state).filter(row => !passed.has(row.id)).length;
}

export function selectRowAfter(
  state: AccountState,
  id: string,
): Notification | undefined {
  const {pinned, passedIds} = state.inboxView;
  return rowAfter(id, pinned, selectArrangement(state), passedIds);
}

export const selectCutoff = ({inbox}: AccountState): number | null =>
  inbox.latestCutoff ?? inbox.cutoff;

/** Why the list could not be brought up to date. */
export const selectListFailure = ({polling}: AccountState): Failure | null =>
  polling.pass?.failure ?? polling.poll.failure;

/** Rows are missing, and a pass that has not failed is fetching them. */
export const selectIsArriving = ({inbox, polling}: AccountState): boolean =>
  !inbox.isComplete && !!polling.pass?.isRunning && !polling.pass.failure;
