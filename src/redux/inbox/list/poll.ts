import {
  fetchIsListed,
  fetchSince,
  fetchUnreadCount,
} from 'src/apis/github/inbox/notifications';
import {toFailure} from 'src/domain/failure';
import {type CountVerdict, judgeCount} from 'src/domain/inbox/counting';
import {PAGE_SIZE, pollSince} from 'src/domain/inbox/listing';
import {INBOX_LIMITS} from 'src/domain/inbox/notification';
import {canAffordPass, isPassWanted} from 'src/domain/inbox/passBudget';
import {versionsOf} from 'src/domain/inbox/queue';
import {isCleared, laggingClears, mayLag} from 'src/domain/inbox/records';
import {headLoaded, mismatchFound, rowsVanished} from 'src/redux/inbox/events';
import {settleHistory} from 'src/redux/inbox/historySlice';
import {recordsPruned} from 'src/redux/inbox/queue/queueSlice';
import {selectExpectedCount} from 'src/redux/inbox/queue/selectors';
import {selectCutoff, selectUnconfirmedRows} from 'src/redux/inbox/selectors';
import type {AccountState, AccountThunk} from 'src/redux/store/accountStore';

import {finishSweeps} from './finishSweeps';
import {clearedRowsExpired} from './inboxSlice';
import {findMarkedUnread} from './markedUnread';
import {requestPass} from './pass';
import {pollFailed, pollStarted, pollSucceeded} from './pollingSlice';
import {requeueMoved} from './requeueMoved';

type Changes = {count: number; verdict: CountVerdict};

/** True if one page is sure to hold the whole inbox. */
export function fitsOnePage(state: AccountState): boolean {
  const {listed, lagging} = selectExpectedCount(state, Date.now());
  return state.inbox.isComplete && listed + lagging < PAGE_SIZE;
}

/**
 * Two small requests: what is new, and how many threads are unread. The list is
 * known to have caught up with the clears confirmed up to `caughtUpTo`.
 */
export const readChanges =
  (caughtUpTo?: number): AccountThunk<Promise<Changes>> =>
  async (dispatch, getState, {github}) => {
    const known = selectUnconfirmedRows(getState());
    const since = pollSince(
      getState().inbox.rows,
      selectCutoff(getState()) ?? 0,
    );
    const [page, count] = await Promise.all([
      fetchSince(github, since),
      fetchUnreadCount(github),
    ]);
    if (page.hasNext) dispatch(mismatchFound({areRowsMissing: true}));
    dispatch(requeueMoved(page.rows));
    // If there are more changes than these, the pass that follows finds them.
    dispatch(headLoaded({...page, hasAllChanges: true}));
    await dispatch(findMarkedUnread(page.rows, page.requestedAt));

    const judge = (): CountVerdict =>
      judgeCount(
        count,
        selectExpectedCount(getState(), page.requestedAt, caughtUpTo),
      );
    if (!page.hasNext && judge() === 'rowsStale') {
      // A recent row that the reply lacks was read elsewhere.
      const met = new Set(page.rows.map(row => row.id));
      const gone = known.filter(
        row => row.updatedAt > since && !met.has(row.id),
      );
      const [rows, now] = [versionsOf(gone), Date.now()];
      dispatch(rowsVanished({rows, areKnownRead: false, now}));
    }
    dispatch(finishSweeps(count, page.requestedAt));
    return {count, verdict: judge()};
  };

const isVerified = ({inbox, polling}: AccountState): boolean =>
  !polling.pass && inbox.verifiedAt !== null;

function isMismatch({verdict}: Changes, state: AccountState): boolean {
  if (!isVerified(state)) return false;
  if (verdict !== 'rowsMissing') return verdict === 'rowsStale';
  // Past the limit, older rows are wanted only once there is room for a page.
  const room = INBOX_LIMITS.listed - selectUnconfirmedRows(state).length;
  return room >= PAGE_SIZE || !state.inbox.isPastLimit;
}

/**
 * While the user keeps clearing, lag could always explain a count that is too
 * high. A surplus of three is lag only if the third latest clear is still
 * listed. If it is not, this gives the time when that clear was confirmed.
 */
const findCaughtUpTime =
  ({count, verdict}: Changes): AccountThunk<Promise<number | undefined>> =>
  async (_dispatch, getState, {github}) => {
    const state = getState();
    if (verdict !== 'plausible' || !isVerified(state)) return undefined;
    const now = Date.now();
    const surplus = count - selectUnconfirmedRows(state).length;
    const clear = laggingClears(state.queue.records, now)[surplus - 1];
    if (!clear || clear.confirmedAt > now) return undefined;
    return (await fetchIsListed(github, clear)) ? undefined : clear.confirmedAt;
  };

/** Compares the list with GitHub's count, and asks for a pass if it needs one. */
const pollLongList =
  (): AccountThunk<Promise<void>> => async (dispatch, getState) => {
    let changes = await dispatch(readChanges());
    const caughtUpTo = await dispatch(findCaughtUpTime(changes));
    // The host may have changed between the requests, so it is asked again.
    if (caughtUpTo || isMismatch(changes, getState()))
      changes = await dispatch(readChanges(caughtUpTo));
    if (isMismatch(changes, getState())) {
      const isKnownToDiffer = getState().polling.fruitlessPassCount > 1;
      const areRowsMissing =
        changes.verdict === 'rowsMissing' && !isKnownToDiffer;
      dispatch(mismatchFound({areRowsMissing}));
    }

    const {inbox, polling} = getState();
    const now = Date.now();
    if (polling.pass || !isPassWanted(inbox.verifiedAt, changes.count, now))
      return;
    const isBudgeted = changes.count > PAGE_SIZE;
    if (isBudgeted && !canAffordPass(polling.passesSpent, now)) return;
    dispatch(requestPass({isBudgeted}));
  };

/**
 * A record outlives the row that it hides by at least one poll. The two are
 * stored apart, so a crash between their writes then brings no row back.
 */
const prune = (): AccountThunk => (dispatch, getState) => {
  const {inbox, queue} = getState();
  const now = Date.now();
  dispatch(recordsPruned({listedIds: inbox.rows.map(row => row.id), now}));
  const expired = inbox.rows.filter(
    row => isCleared(row, queue.records) && !mayLag(queue.records[row.id], now),
  );
  if (expired.length) dispatch(clearedRowsExpired(versionsOf(expired)));
};

export const poll =
  (): AccountThunk<Promise<void>> => async (dispatch, getState) => {
    dispatch(pollStarted());
    dispatch(prune());
    dispatch(settleHistory());
    try {
      const state = getState();
      if (selectCutoff(state) !== null && !fitsOnePage(state)) {
        await dispatch(pollLongList());
      } else if (!state.polling.pass) dispatch(requestPass());
      dispatch(pollSucceeded(Date.now()));
    } catch (error) {
      dispatch(pollFailed({failure: toFailure(error), now: Date.now()}));
    }
  };
