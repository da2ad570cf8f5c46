import {
  type RowDetailsReply,
  fetchRowDetails,
} from 'src/apis/github/inbox/details';
import {type Failure, toFailure} from 'src/domain/failure';
import {
  type Notification,
  currentDetails,
  issueOrPullOf,
} from 'src/domain/inbox/notification';
import {versionsOf} from 'src/domain/inbox/queue';
import {detailsArrived, detailsNarrowed} from 'src/redux/inbox/detailsSlice';
import {
  derive,
  selectArrangement,
  selectQueuedIds,
  selectUnconfirmedRows,
} from 'src/redux/inbox/selectors';
import type {AccountState, AccountThunk} from 'src/redux/store/accountStore';

import {
  detailsQueryEnded,
  detailsQueryStarted,
  rowsCameIntoView,
} from './detailsLoadingSlice';

/** Details of rows that have left the list are dropped once there are this many. */
const MAX_UNLISTED = 50;

const selectUnasked = derive(
  [
    selectUnconfirmedRows,
    state => state.details.byId,
    state => state.detailsLoading.asked,
    state => state.detailsLoading.isRereading,
  ],
  (rows, details, asked, isRereading) =>
    rows.filter(
      row =>
        asked[row.id] !== row.updatedAt &&
        (isRereading || !currentDetails(row, details)) &&
        issueOrPullOf(row),
    ),
);

/** The unread rows whose details have to be asked for. */
export const selectRowsDue = derive(
  [selectUnasked, selectQueuedIds],
  (rows, queuedIds) => rows.filter(row => !queuedIds.has(row.id)),
);

/** Why some rows are without their details, if that is so. */
export function selectDetailsFailure(state: AccountState): Failure | null {
  const {failure, runningCount} = state.detailsLoading;
  return runningCount || selectRowsDue(state).length ? failure : null;
}

/** Notes which rows are on screen, if any details are still to come. */
export const loadDetailsFirst =
  (visibleIds: string[]): AccountThunk =>
  (dispatch, getState) => {
    if (selectRowsDue(getState()).length)
      dispatch(rowsCameIntoView(visibleIds));
  };

/** Rows on screen first, then the list from the top, and failed rows last. */
function nextBatch(state: AccountState): Notification[] {
  const {visibleIds, failedIds, batchSize} = state.detailsLoading;
  const due = new Map(selectRowsDue(state).map(row => [row.id, row]));
  const listed = selectArrangement(state).cards.flatMap(card => card.rows);
  const order = new Set([
    ...visibleIds,
    ...listed.map(row => row.id),
    ...due.keys(),
  ]);
  for (const id of failedIds) {
    order.delete(id);
    order.add(id);
  }
  return [...order].flatMap(id => due.get(id) ?? []).slice(0, batchSize);
}

/** Looks up the state and the latest words of the next batch of rows. */
export const loadDetails =
  (): AccountThunk<Promise<void>> =>
  async (dispatch, getState, {github}) => {
    const state = getState();
    const rows = nextBatch(state);
    const listedIds = state.inbox.rows.map(row => row.id);
    dispatch(detailsQueryStarted({rows: versionsOf(rows), listedIds}));
    if (
      Object.keys(state.details.byId).length >
      listedIds.length + MAX_UNLISTED
    ) {
      dispatch(detailsNarrowed(listedIds));
    }

    const startedAt = Date.now();
    const {details, unanswered} = await fetchRowDetails(github, rows).catch(
      (error: unknown): RowDetailsReply => ({
        details: {},
        unanswered: {ids: rows.map(row => row.id), failure: toFailure(error)},
      }),
    );
    if (Object.keys(details).length) dispatch(detailsArrived(details));
    const now = Date.now();
    dispatch(
      detailsQueryEnded({size: rows.length, startedAt, now, unanswered}),
    );
  };
