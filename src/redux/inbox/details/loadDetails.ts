import {
  type RowDetailsReply,
  fetchRowDetails,
} from 'src/apis/github/inbox/details';
import {fetchCheckStates} from 'src/apis/github/thread/checkStates';
import {toFailure} from 'src/domain/failure';
import type {Notification} from 'src/domain/inbox/notification';
import {versionsOf} from 'src/domain/inbox/queue';
import {
  checksArrived,
  detailsArrived,
  detailsNarrowed,
} from 'src/redux/inbox/detailsSlice';
import {selectArrangement, selectInboxRows} from 'src/redux/inbox/selectors';
import type {AccountState, AccountThunk} from 'src/redux/store/accountStore';

import {
  detailsQueryEnded,
  detailsQueryStarted,
  rowsCameIntoView,
} from './detailsLoadingSlice';
import {selectChecksDue, selectRowsDue} from './selectors';

/** Details of rows that have left the list are dropped once there are this many. */
const MAX_UNLISTED = 50;
/** Each of these pull requests can have a hundred runs. */
const CHECKS_BATCH = 10;

/** Notes which rows are on screen, if any details are still to come. */
export const loadDetailsFirst =
  (visibleIds: string[]): AccountThunk =>
  (dispatch, getState) => {
    const state = getState();
    if (selectRowsDue(state).length || selectChecksDue(state).length)
      dispatch(rowsCameIntoView(visibleIds));
  };

/** Rows on screen first, then the list from the top, and failed rows last. */
function nextBatch(
  state: AccountState,
  rows: Notification[],
  size: number,
): Notification[] {
  const {visibleIds, failedIds} = state.detailsLoading;
  const due = new Map(rows.map(row => [row.id, row]));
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
  return [...order].flatMap(id => due.get(id) ?? []).slice(0, size);
}

type Lookup = (
  rows: Notification[],
) => AccountThunk<Promise<RowDetailsReply['unanswered']>>;

const lookUpDetails: Lookup =
  rows =>
  async (dispatch, _, {github}) => {
    const {details, unanswered} = await fetchRowDetails(github, rows);
    if (Object.keys(details).length) dispatch(detailsArrived(details));
    return unanswered;
  };

const lookUpChecks: Lookup =
  rows =>
  async (dispatch, getState, {github}) => {
    const {byId} = getState().details;
    const asked = rows.map(({id}) => ({id, ...byId[id]!}));
    const pullIds = asked.map(row => row.uncheckedPullId!);
    const states = await fetchCheckStates(github, pullIds, {
      isBackground: true,
    });
    dispatch(
      checksArrived(
        asked.map(({id, asOf}, i) => ({
          id,
          asOf,
          checks: states[i]?.state ?? null,
        })),
      ),
    );
    return null;
  };

/** Looks up the state and the latest words of the next batch of rows, or else their checks. */
export const loadDetails =
  (): AccountThunk<Promise<void>> => async (dispatch, getState) => {
    const state = getState();
    const due = selectRowsDue(state);
    const [lookUp, rows] = due.length
      ? [lookUpDetails, nextBatch(state, due, state.detailsLoading.batchSize)]
      : [lookUpChecks, nextBatch(state, selectChecksDue(state), CHECKS_BATCH)];
    const listedIds = selectInboxRows(state).map(row => row.id);
    dispatch(detailsQueryStarted({rows: versionsOf(rows), listedIds}));
    if (
      Object.keys(state.details.byId).length >
      listedIds.length + MAX_UNLISTED
    ) {
      dispatch(detailsNarrowed(listedIds));
    }

    const startedAt = Date.now();
    const unanswered = await dispatch(lookUp(rows)).catch((error: unknown) => ({
      ids: rows.map(row => row.id),
      failure: toFailure(error),
    }));
    const now = Date.now();
    dispatch(
      detailsQueryEnded({size: rows.length, startedAt, now, unanswered}),
    );
  };
