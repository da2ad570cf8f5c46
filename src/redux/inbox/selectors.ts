import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {difference, partition} from 'es-toolkit/array';
import {mapValues} from 'es-toolkit/object';
import {shallowEqual} from 'react-redux';

import type {Failure} from 'src/domain/failure';
import {arrange, placeRows, rowAfter} from 'src/domain/inbox/cards';
import {FILTERS, type Filter, filtersById} from 'src/domain/inbox/filters';
import type {Notification} from 'src/domain/inbox/notification';
import {isCleared} from 'src/domain/inbox/records';
import {type Reminders, withReminders} from 'src/domain/inbox/reminders';
import type {AccountState} from 'src/redux/store/accountStore';

type RowsSelector = (state: AccountState) => Notification[];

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

/** The stored rows whose clear is settled. They are dropped a few polls later. */
const selectClearedRows = derive(
  [state => state.inbox.rows, state => state.queue.records],
  (rows, records) => rows.filter(row => isCleared(row, records)),
  SAME_ROWS,
);

/** The rows that GitHub holds as unread: all but those whose clear it confirmed. */
export const selectUnconfirmedRows = derive(
  [state => state.inbox.rows, selectClearedRows],
  difference<Notification>,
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

/** Cleared rows that were put back or snoozed. Each shows as its reminder has it. */
const selectRemindedRows = derive(
  [selectClearedRows, selectReminders],
  (cleared, reminders) => cleared.filter(row => reminders[row.id]),
  SAME_ROWS,
);

/** Every row that is known, the hidden and the snoozed ones too. */
export const selectInboxRows = derive(
  [state => state.inbox.rows, selectRemindedRows, selectReminders],
  (rows, reminded, reminders) =>
    withReminders(difference(rows, reminded), reminders),
  SAME_ROWS,
);

/**
 * A queued thread is hidden in every version. If a newer one comes, the check
 * before its write finds out whose activity that is, and may return the row.
 */
export const selectQueuedIds = derive(
  [state => state.queue.batches],
  batches => new Set(batches.flatMap(batch => Object.keys(batch.rows))),
);

/** The rows that are queued or cleared. */
export const selectHiddenIds = derive(
  [selectQueuedIds, selectClearedRows, selectReminders],
  (queuedIds, cleared, reminders) => {
    const ids = new Set(queuedIds);
    for (const {id} of cleared) if (!reminders[id]) ids.add(id);
    return ids;
  },
);

// Whatever reads every row includes the hidden ones, so that neither a swipe nor
// its confirmation reruns it. The counts and the cards then take them out.
const selectFiltersById = derive(
  [selectInboxRows, state => state.details.byId, selectReminders],
  filtersById,
);

const selectCountsWithHidden = derive([selectFiltersById], filters => {
  const counts = mapValues(FILTERS, () => 0);
  const count = (filter: Filter): number => counts[filter]++;
  filters.forEach(ofRow => ofRow.forEach(count));
  return counts;
});

const selectWithHidden = (
  filterOf: (state: AccountState) => Filter,
): RowsSelector =>
  derive(
    [selectInboxRows, selectFiltersById, filterOf],
    (rows, filters, filter) =>
      rows.filter(row => filters.get(row.id)?.includes(filter)),
    SAME_ROWS,
  );

export const selectUnreadWithHidden = selectWithHidden(() => 'all');
export const selectListedWithHidden = selectWithHidden(
  state => state.inboxView.filter,
);

export const withoutHidden = (selectRows: RowsSelector): RowsSelector =>
  derive(
    [selectRows, selectHiddenIds],
    (rows, hiddenIds) => rows.filter(row => !hiddenIds.has(row.id)),
    SAME_ROWS,
  );

export const selectUnread = withoutHidden(selectUnreadWithHidden);
export const selectSnoozed = withoutHidden(selectWithHidden(() => 'snoozed'));
/** The rows under the chosen filter. */
export const selectListed = withoutHidden(selectListedWithHidden);

export const selectFilterCounts = derive(
  [selectCountsWithHidden, selectFiltersById, selectHiddenIds],
  (withHidden, filters, hiddenIds): Record<Filter, number> => {
    const counts = {...withHidden};
    for (const id of hiddenIds)
      filters.get(id)?.forEach(filter => counts[filter]--);
    return counts;
  },
);

export const selectUnreadCount = (state: AccountState): number =>
  selectFilterCounts(state).all;

export const selectListedCount = (state: AccountState): number =>
  selectFilterCounts(state)[state.inboxView.filter];

export const selectIsForMe = (
  state: AccountState,
  row: Notification,
): boolean => !!selectFiltersById(state).get(row.id)?.includes('forMe');

/** The pinned rows that are no longer listed in that version. */
const selectOutdatedPins = derive(
  [state => state.inboxView.pinned, selectListedWithHidden],
  (pinned, listed) =>
    pinned.length
      ? difference(
          pinned.flatMap(card => card.rows),
          listed,
        )
      : [],
);

const selectClearedPins = derive(
  [selectOutdatedPins, state => state.queue.records],
  (pins, records) => pins.filter(row => isCleared(row, records)),
  SAME_ROWS,
);

const selectPlacement = derive(
  [selectListedWithHidden, state => state.inboxView.pinned, selectClearedPins],
  (listed, pinned, clearedPins) => {
    const cleared = new Set(clearedPins);
    return placeRows(listed, pinned, row => cleared.has(row));
  },
);

export const selectArrangement = derive(
  [selectPlacement, selectHiddenIds],
  arrange,
);

/** The rows that are for the user first, then the rest, each from the top of the list. */
export function selectPrefetchOrder(state: AccountState): Notification[] {
  const listed = selectArrangement(state).cards.flatMap(card => card.rows);
  const rows = [...new Set([...listed, ...selectUnread(state)])];
  return partition(rows, row => selectIsForMe(state, row)).flat();
}

/** The rows that "Next" has yet to show, after the one with this id. */
export function selectRowsAhead(state: AccountState, id: string): number {
  const {filter, passedIds} = state.inboxView;
  const listed = [...new Set([id, ...passedIds])].filter(
    passed =>
      !selectHiddenIds(state).has(passed) &&
      selectFiltersById(state).get(passed)?.includes(filter),
  );
  return selectListedCount(state) - listed.length;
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
