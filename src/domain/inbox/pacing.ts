import {minBy} from 'es-toolkit/array';

import type {Task} from './tasks';
import {type Delay, TIMING, backOff, timeLeft} from './timing';

/** How the sending of the queue is going. Times are the phone's. */
export type Pace = {
  runningKeys: string[];
  retries: Record<string, {failureCount: number; delay: Delay} | undefined>;
  lastStartAt: number;
  /** The latest writes, oldest first. */
  writeTimes: number[];
  /** Tasks that have failed since one last succeeded. */
  failureCount: number;
};

const MINUTE = 60_000;
/** GitHub allows about 150 checked writes a minute. */
export const MAX_WRITES_PER_MINUTE = 100;
/** Tasks overlap only when one is slow, so that it holds up no other. */
const MAX_RUNNING = {foreground: 4, background: 2};
/** This many failures in a row are an outage, which slows all tasks down. */
const OUTAGE_FAILURES = 4;
const MAX_OUTAGE_GAP = 8000;

/**
 * Writes are a second apart. Off screen they are not, since timers may be
 * frozen and the app is about to be suspended; only the minute's total counts.
 */
export function writeWait(
  {writeTimes}: Pace,
  isForeground: boolean,
  now: number,
): number {
  const [back, ms] = isForeground
    ? [1, TIMING.writeGap]
    : [MAX_WRITES_PER_MINUTE, MINUTE];
  const from = writeTimes[writeTimes.length - back];
  return from === undefined ? 0 : timeLeft({from, ms}, now);
}

/** The task to start next, and how long it must wait. */
export function nextTask(
  tasks: Task[],
  pace: Pace,
  isForeground: boolean,
  now: number,
): {task: Task; wait: number} | null {
  const {runningKeys, retries, lastStartAt, failureCount} = pace;
  const most = MAX_RUNNING[isForeground ? 'foreground' : 'background'];
  if (runningKeys.length >= most) return null;

  const gap = {from: lastStartAt, ms: isForeground ? TIMING.writeGap : 0};
  const excess = failureCount - OUTAGE_FAILURES;
  const sharedWait = Math.max(
    writeWait(pace, isForeground, now),
    timeLeft(gap, now),
    excess > 0
      ? timeLeft(backOff(excess, lastStartAt, MAX_OUTAGE_GAP), now)
      : 0,
  );
  const candidates = tasks
    .filter(({key}) => !runningKeys.includes(key))
    .map(task => {
      const retry = retries[task.key];
      const wait = Math.max(sharedWait, retry ? timeLeft(retry.delay, now) : 0);
      return {task, wait, failureCount: retry?.failureCount ?? 0};
    });
  const soonest = minBy(candidates, ({wait}) => wait)?.wait;
  // Tasks that keep failing must not take every turn from untried ones.
  const due = candidates.filter(({wait}) => wait === soonest);
  return minBy(due, candidate => candidate.failureCount) ?? null;
}
