import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {sumBy} from 'es-toolkit/math';
import {mapValues} from 'es-toolkit/object';

import {arrange, rowAfter} from 'src/domain/inbox/cards';
import {type Filter, sortIntoFilters} from 'src/domain/inbox/filters';
import type {DetailsById, Notification} from 'src/domain/inbox/notification';
import {type Batch, isCovered, latestSeen} from 'src/domain/inbox/queue';
import type {AccountState} from 'src/redux/store/accountStore';

// The default memoiser would keep a whole list for every state still alive.
const derive = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<AccountState>();

const selectRows = (state: AccountState): Notification[] => state.inbox.rows;
const selectDetails = (state: AccountState): DetailsById => state.details.byId;
const selectFilter = (state: AccountState): Filter => state.inboxView.filter;
const selectBatches = (state: AccountState): Batch[] => state.queue.batches;

const selectCleared = derive(
  [state => state.queue.sent, selectBatches],
  (sent, batches) => latestSeen([sent, ...batches.map(batch => batch.rows)]),
);

/** The one source of the list, its counts and the badge. */
export const selectUnread = derive(
  [selectRows, selectCleared],
  (rows, cleared) => rows.filter(row => !isCovered(row, cleared)),
  {
    // Sending a queued row changes nothing that is drawn.
    memoizeOptions: {
      resultEqualityCheck: (a: Notification[], b: Notification[]) =>
        a.length === b.length && a.every((row, index) => row === b[index]),
    },
  },
);

export const selectUnreadCount = (state: AccountState): number =>
  selectUnread(state).length;

// Worked out for each poll and not for each swipe, which only subtracts.
const selectMatching = derive([selectRows, selectDetails], sortIntoFilters);
const selectRowsById = derive(
  [selectRows],
  rows => new Map(rows.map(row => [row.id, row])),
);

export const selectFilterCounts = derive(
  [selectMatching, selectRowsById, selectCleared],
  (matching, byId, cleared): Record<Filter, number> => {
    const gone = [...cleared.keys()]
      .flatMap(id => byId.get(id) ?? [])
      .filter(row => isCovered(row, cleared));
    return mapValues(
      matching,
      rows => rows.size - gone.filter(row => rows.has(row)).length,
    );
  },
);

/** The unread rows under the chosen filter. */
export const selectListed = derive(
  [selectFilter, selectUnread, selectMatching],
  (filter, unread, matching) =>
    filter === 'all' ? unread : unread.filter(row => matching[filter].has(row)),
);

export const selectArrangement = derive(
  [selectListed, state => state.inboxView.pinned, selectCleared],
  (listed, pinned, cleared) =>
    arrange(listed, pinned, row => isCovered(row, cleared)),
);

export const selectRowAfter = (
  state: AccountState,
  id: string,
): Notification | undefined =>
  rowAfter(id, state.inboxView.pinned, selectArrangement(state));

export const selectCutoff = ({inbox}: AccountState): number | null =>
  inbox.latestCutoff ?? inbox.cutoff;

const rowsLeft = (batch: Batch): number => Object.keys(batch.rows).length;

export const selectQueuedCount = derive([selectBatches], batches =>
  sumBy(batches, rowsLeft),
);

/** What "Undo" would bring back. */
export const selectUndoable = derive([selectBatches], batches => {
  const held = batches.filter(batch => batch.isHeld);
  const actions = new Set(held.map(batch => batch.action));
  return {
    count: sumBy(held, rowsLeft),
    action: actions.size === 1 ? held[0]?.action : undefined,
  };
});

/** How far the sending of bulk clears has come. */
export const selectProgress = derive([selectBatches], batches => {
  const bulk = batches.filter(batch => !batch.isHeld && batch.size > 1);
  const total = sumBy(bulk, batch => batch.size);
  return {total, sent: total - sumBy(bulk, rowsLeft)};
});
