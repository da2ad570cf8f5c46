import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {mapValues} from 'es-toolkit/object';

import type {Failure} from 'src/domain/failure';
import {arrange, rowAfter} from 'src/domain/inbox/cards';
import {type Filter, sortIntoFilters} from 'src/domain/inbox/filters';
import type {DetailsById, Notification} from 'src/domain/inbox/notification';
import {isCleared} from 'src/domain/inbox/records';
import type {AccountState} from 'src/redux/store/accountStore';

// The default memoiser would keep a whole list for every state still alive.
export const derive = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<AccountState>();

const selectRows = (state: AccountState): Notification[] => state.inbox.rows;
const selectDetails = (state: AccountState): DetailsById => state.details.byId;
const selectFilter = (state: AccountState): Filter => state.inboxView.filter;

// Sending a queued row, or opening a thread, changes nothing that is drawn.
const SAME_ROWS = {
  memoizeOptions: {
    resultEqualityCheck: (a: Notification[], b: Notification[]) =>
      a.length === b.length && a.every((row, index) => row === b[index]),
  },
};

/** The rows that GitHub holds as unread: all but those whose clear it confirmed. */
export const selectUnconfirmedRows = derive(
  [selectRows, state => state.queue.records],
  (rows, records) => rows.filter(row => !isCleared(row, records)),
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

/** The one source of the list, its counts and the badge. */
export const selectUnread = derive(
  [selectUnconfirmedRows, selectQueuedIds],
  (rows, queuedIds) => rows.filter(row => !queuedIds.has(row.id)),
  SAME_ROWS,
);

export const selectUnreadCount = (state: AccountState): number =>
  selectUnread(state).length;

// Worked out for each poll and not for each swipe.
const selectMatching = derive([selectRows, selectDetails], sortIntoFilters);

export const selectFilterCounts = derive(
  [selectMatching, selectUnread],
  (matching, unread): Record<Filter, number> =>
    mapValues(matching, rows => unread.filter(row => rows.has(row)).length),
);

/** The unread rows under the chosen filter. */
export const selectListed = derive(
  [selectFilter, selectUnread, selectMatching],
  (filter, unread, matching) =>
    filter === 'all' ? unread : unread.filter(row => matching[filter].has(row)),
);

export const selectArrangement = derive(
  [selectListed, state => state.inboxView.pinned, state => state.queue.records],
  (listed, pinned, records) =>
    arrange(listed, pinned, row => isCleared(row, records)),
);

export const selectRowAfter = (
  state: AccountState,
  id: string,
): Notification | undefined =>
  rowAfter(id, state.inboxView.pinned, selectArrangement(state));

export const selectCutoff = ({inbox}: AccountState): number | null =>
  inbox.latestCutoff ?? inbox.cutoff;

/** Why the list could not be brought up to date. */
export const selectListFailure = ({polling}: AccountState): Failure | null =>
  polling.pass?.failure ?? polling.poll.failure;

/** Rows are missing, and a pass that has not failed is fetching them. */
export const selectIsArriving = ({inbox, polling}: AccountState): boolean =>
  !inbox.isComplete && !!polling.pass?.isRunning && !polling.pass.failure;
