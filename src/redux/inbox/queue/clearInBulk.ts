import {sumBy} from 'es-toolkit/math';

import {
  fetchUnreadCount,
  markReadUpTo,
} from 'src/apis/github/inbox/notifications';
import {ageBounds} from 'src/domain/inbox/counting';
import {PAGE_SIZE, REPOSITORY_PAGE_SIZE} from 'src/domain/inbox/listing';
import type {Notification} from 'src/domain/inbox/notification';
import {type Pass, nextPagingStep} from 'src/domain/inbox/paging';
import type {Task} from 'src/domain/inbox/tasks';
import {dropVanished, loadPages} from 'src/redux/inbox/list/loadPages';
import {fitsOnePage, readChanges} from 'src/redux/inbox/list/poll';
import {selectCutoff, selectUnconfirmedRows} from 'src/redux/inbox/selectors';
import type {AccountThunk} from 'src/redux/store/accountStore';

import type {Attempt, Paced} from './attempt';
import {confirmWrite} from './confirmWrite';
import {inboxCallClosed} from './queueSlice';
import {selectTasks} from './selectors';
import {
  agesCounted,
  repositoryPassChanged,
  repositoryRefused,
} from './sendingSlice';

type BulkTask = Exclude<Task, {kind: 'thread'}>;
type BulkSafety = 'safe' | 'notYet' | 'unsafe';

/** How long what a failed attempt has read is of use to the next. */
const MAX_PASS_AGE = 180_000;
/** A count that our own writes blur is asked for again this often, over 14 s. */
const MAX_POSTPONEMENTS = 3;

/** Reads a repository's list, going on from where a failed attempt stopped. */
const checkRepository =
  (key: string, repo: string): AccountThunk<Promise<BulkSafety>> =>
  async (dispatch, getState, {github}) => {
    const rowsInRepo = (): Notification[] =>
      selectUnconfirmedRows(getState()).filter(row => row.repo === repo);
    const earlier = getState().sending.passes[key];
    const isResumed =
      !!earlier && Math.abs(Date.now() - earlier.startedAt) < MAX_PASS_AGE;
    let pass: Pass = isResumed
      ? earlier
      : {known: rowsInRepo(), pages: [], startedAt: Date.now()};

    let step = nextPagingStep(pass.pages, REPOSITORY_PAGE_SIZE);
    while (step.kind === 'load') {
      const pages = await dispatch(loadPages(step.ranges, repo));
      pass = {...pass, pages: [...pass.pages, ...pages]};
      // A short list is read again instead, which is safer than a count.
      if (sumBy(pass.pages, page => page.keys.length) > PAGE_SIZE)
        dispatch(repositoryPassChanged({key, pass}));
      step = nextPagingStep(pass.pages, REPOSITORY_PAGE_SIZE);
    }
    if (step.kind === 'whole') dispatch(dropVanished(pass));

    const hasChanged =
      isResumed &&
      (await fetchUnreadCount(github, {repo})) !== rowsInRepo().length;
    if (step.kind === 'whole' && !hasChanged) return 'safe';
    dispatch(repositoryPassChanged({key}));
    return hasChanged ? dispatch(checkRepository(key, repo)) : 'unsafe';
  };

/** Whether GitHub has as many rows of each age as our list. */
const checkByAge =
  (): AccountThunk<Promise<boolean>> =>
  async (dispatch, getState, {github}) => {
    const {inbox, sending} = getState();
    const isRecent =
      Math.abs(Date.now() - sending.agesMatchedAt) < MAX_PASS_AGE;
    if (inbox.isPastLimit || (sending.retries.inbox && isRecent)) return true;
    const rows = selectUnconfirmedRows(getState());
    const results = await Promise.allSettled(
      ageBounds(rows).map(
        async before =>
          (await fetchUnreadCount(github, {before})) ===
          rows.filter(row => row.updatedAt < before).length,
      ),
    );
    const matches = results.map(it => ('value' in it ? it.value : null));
    dispatch(agesCounted(matches.every(Boolean) ? Date.now() : 0));
    // A lost count is passed over, since on a bad line all seldom arrive.
    return !matches.includes(false);
  };

/** Reads the inbox if it is one page, and otherwise compares it with counts. */
const checkInbox =
  (): AccountThunk<Promise<BulkSafety>> => async (dispatch, getState) => {
    // A list that was cut short in storage needs its first page again.
    if (selectCutoff(getState()) === null) return 'notYet';
    if (!fitsOnePage(getState())) {
      const isSameByAge = await dispatch(checkByAge());
      const {count, verdict} = await dispatch(readChanges());
      // The user was told that "Mark all" takes the unlisted rows too.
      if (getState().inbox.isPastLimit) return 'safe';
      // An unconfirmed write could make up for a row that we have never seen.
      const {startedKeys} = getState().queue;
      const isAlone = selectTasks(getState()).every(
        ({key, kind}) => kind === 'inbox' || !startedKeys.includes(key),
      );
      if (count > PAGE_SIZE) {
        if (verdict === 'exact' && isSameByAge && isAlone) return 'safe';
        return verdict === 'exact' || verdict === 'plausible'
          ? 'notYet'
          : 'unsafe';
      }
    }
    const known = selectUnconfirmedRows(getState());
    const startedAt = Date.now();
    const pages = await dispatch(loadPages([{page: 1, perPage: PAGE_SIZE}]));
    if (pages[0]?.hasNext) return 'unsafe';
    dispatch(dropVanished({known, pages, startedAt}));
    return 'safe';
  };

/**
 * A bulk call spares new activity by its cut-off, but would clear an older row
 * that our list lacks. So the check adds any such row to the list, and the call
 * is then planned again, with a cut-off that spares it.
 */
export const clearInBulk =
  (task: BulkTask, paced: Paced): Attempt =>
  async (dispatch, getState, {github}) => {
    const {key, batch} = task;
    const repo = task.kind === 'repository' ? task.repo : undefined;
    const verdict = await dispatch(
      repo ? checkRepository(key, repo) : checkInbox(),
    );
    if (verdict !== 'safe') {
      const tries = getState().sending.retries[key]?.failureCount ?? 0;
      if (verdict === 'notYet' && tries < MAX_POSTPONEMENTS) return 'postponed';
      dispatch(repo ? repositoryRefused(repo) : inboxCallClosed(batch.id));
      return 'ended';
    }

    const replan = (): Task | undefined =>
      selectTasks(getState()).find(other => other.key === key);
    if (!replan()) return 'ended';
    return paced(Date.now(), async () => {
      const planned = replan();
      if (!planned || planned.kind === 'thread') return 'ended';
      // A later gesture has joined it, with a cut-off that the check predates.
      if (planned.batch.id !== batch.id) return 'interrupted';
      const {rows, cutoff} = planned;
      const {isFinished} = await markReadUpTo(github, cutoff, repo);
      dispatch(confirmWrite({rows, action: 'read', isSweeping: !isFinished}));
      if (!repo) dispatch(inboxCallClosed(batch.id));
      return 'ended';
    });
  };
