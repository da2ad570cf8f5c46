import {type Failure, isUnanswered} from 'src/domain/failure';

import type {Batch} from './queue';
import type {Task} from './tasks';
import {TIMING} from './timing';

export type Remedy =
  | 'retry'
  /** The repository may have been renamed, but its threads keep their ids. */
  | 'goByThread'
  | 'restoreRows'
  | 'restoreBatch';

/** An unbroken run of server errors: how long it has lasted, and when the last came. */
export type ErrorRun = {ms: number; lastAt: number};

/** Retries come sooner than this, so a longer gap means that the clock jumped. */
const MAX_ERROR_GAP = 30_000;

export function extendErrorRun(
  run: ErrorRun | undefined,
  now: number,
): ErrorRun {
  if (!run) return {ms: 0, lastAt: now};
  const gap = Math.min(Math.abs(now - run.lastAt), MAX_ERROR_GAP);
  return {ms: run.ms + gap, lastAt: now};
}

/** `serverErrorsFor` is how long the task's batch has met nothing but 5xx. */
export function remedyFor(
  taskKind: Task['kind'],
  failure: Failure,
  serverErrorsFor: number,
): Remedy {
  const {kind} = failure;
  if (isUnanswered(failure) || kind === 'rateLimit' || kind === 'signedOut') {
    return 'retry';
  }
  if (kind === 'server') {
    return serverErrorsFor < TIMING.serverErrors ? 'retry' : 'restoreBatch';
  }
  if (taskKind === 'thread') return 'restoreRows';
  return taskKind === 'repository' ? 'goByThread' : 'restoreBatch';
}

const VERBS = {read: 'mark as read', done: 'mark as done', mute: 'mute'};

export function restoreMessage(batch: Batch, failure: Failure): string {
  const what = batch.isMuted
    ? 'Muted, but could not mark as read'
    : `Could not ${VERBS[batch.action]}`;
  return `${what}. ${failure.message}`;
}
