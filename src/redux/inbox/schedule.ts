import type {GitHubClient} from 'src/apis/github/client';
import {nextTask} from 'src/domain/inbox/pacing';
import type {Batch} from 'src/domain/inbox/queue';
import type {Task} from 'src/domain/inbox/tasks';
import {TIMING, timeLeft} from 'src/domain/inbox/timing';
import {selectBlockedUntil} from 'src/redux/connection/connectionSlice';
import type {AccountState} from 'src/redux/store/accountStore';

import {selectIsDetailsQueryDue} from './details/selectors';
import {selectTasks} from './queue/selectors';
import {selectRuleMatches} from './rules/applyRules';

// How many milliseconds each of the sync's jobs must wait, given the state.
// Infinity means that only a change of state can make it due.

const MAX_DETAILS_QUERIES = 7;

function connectionWait(state: AccountState, now: number): number {
  if (!state.presence.isOnline) return Infinity;
  return Math.max(0, selectBlockedUntil(state, 'core', now) - now);
}

function listJobWait(
  state: AccountState,
  job: AccountState['polling']['poll'] | null,
  now: number,
): number {
  const {isOnScreen, checkCount} = state.presence;
  if (!job || job.isRunning || !(isOnScreen || checkCount)) return Infinity;
  return Math.max(connectionWait(state, now), timeLeft(job.delay, now));
}

export const pollWait = (state: AccountState, now: number): number =>
  listJobWait(state, state.polling.poll, now);

export const passWait = (state: AccountState, now: number): number =>
  listJobWait(state, state.polling.pass, now);

/** Nobody can press "Undo" off screen, so there a clear is released at once. */
export function undoWait(
  batch: Batch,
  state: AccountState,
  now: number,
): number {
  if (!batch.isHeld) return Infinity;
  if (!state.presence.isOnScreen) return 0;
  return timeLeft({from: batch.at, ms: TIMING.undo}, now);
}

export const releaseWait = (state: AccountState, now: number): number =>
  Math.min(...state.queue.batches.map(batch => undoWait(batch, state, now)));

export function dueTask(
  state: AccountState,
  now: number,
): {task?: Task; wait: number} {
  const {sending, presence} = state;
  const next = nextTask(
    selectTasks(state),
    sending,
    presence.isForeground,
    now,
  );
  const wait = Math.max(next?.wait ?? Infinity, connectionWait(state, now));
  return {task: next?.task, wait};
}

export function detailsWait(
  state: AccountState,
  github: GitHubClient,
  now: number,
): number {
  const {isOnline, isOnScreen, checkCount} = state.presence;
  // A rule cannot act without them, so a background run loads them too.
  const isWanted = isOnScreen || (checkCount > 0 && state.rules.all.length > 0);
  const {runningCount, failureCount, expectedMs, delay} = state.detailsLoading;
  const most = failureCount ? 1 : MAX_DETAILS_QUERIES;
  if (!isOnline || !isWanted || runningCount >= most) return Infinity;
  if (!selectIsDetailsQueryDue(state)) return Infinity;
  return Math.max(
    timeLeft(delay, now),
    selectBlockedUntil(state, 'graphql', now) - now,
    github.graphqlWait(1, expectedMs),
  );
}

export const rulesWait = (state: AccountState): number =>
  selectRuleMatches(state).size ? 0 : Infinity;

/** True once nothing that a check does is under way, or due within `ms`. */
export function isAtRest(
  state: AccountState,
  github: GitHubClient,
  ms: number,
  now: number,
): boolean {
  const {polling, sending, detailsLoading, rules} = state;
  const needsDetails = rules.all.length > 0;
  const isRunning =
    polling.poll.isRunning ||
    polling.pass?.isRunning ||
    sending.runningKeys.length ||
    sending.isCheckingSnoozes ||
    (needsDetails && detailsLoading.runningCount);
  const wait = Math.min(
    pollWait(state, now),
    passWait(state, now),
    releaseWait(state, now),
    rulesWait(state),
    needsDetails ? detailsWait(state, github, now) : Infinity,
    dueTask(state, now).wait,
  );
  return !isRunning && wait > ms;
}
