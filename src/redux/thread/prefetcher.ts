import {lru} from 'tiny-lru';

import {toFailure} from 'src/domain/failure';
import {subjectOf} from 'src/domain/inbox/notification';
import {
  type Delay,
  NO_DELAY,
  TIMING,
  backOff,
  timeLeft,
} from 'src/domain/inbox/timing';
import {subjectKey} from 'src/domain/subject';
import {selectBlockedUntil} from 'src/redux/connection/connectionSlice';
import {detailsWait} from 'src/redux/inbox/schedule';
import {selectPrefetchOrder} from 'src/redux/inbox/selectors';
import type {AccountStore, AccountThunk} from 'src/redux/store/accountStore';
import type {Services} from 'src/redux/store/services';

import {prefetchDiff} from './offlineDiff';
import {prefetchThread} from './prefetchThread';
import {getThreadCache} from './threadCache';

export type Prefetcher = {
  /** Stops what is under way, and starts again once the list stops changing. */
  restart(): void;
  stop(): void;
};

type PrefetchTask = {
  kind: 'thread' | 'diff';
  id: string;
  /** The notification's `updatedAt`. Each version is fetched once. */
  version: number;
  /** Resolves to false if there was no room. */
  action: AccountThunk<Promise<boolean>>;
};

type Progress = {
  version: number;
  /** It is under way, or finished. */
  isClaimed: boolean;
  failureCount: number;
  delay: Delay;
};

const MAX_THREADS = 50;
const MAX_REMEMBERED = 500;
const CONCURRENCY = 3;
/** The share of the hourly rate limit that is left to the user's other apps. */
const RESERVED_BUDGET = 0.25;
/** The longest wait for a thread that failed, and for one that GitHub never got. */
const MAX_RETRY_MS = {failed: 10 * 60_000, unreachable: 2 * 60_000};
/** A failure pauses the other threads too, since it may well hit them. */
const MAX_PAUSE_MS = 30_000;

const diffTaskId = (key: string): string => `${key} diff`;

/** Stores the next unread threads, so that they open at once, offline too. */
export function createPrefetcher(
  store: AccountStore,
  {github, storage}: Services,
  isWanted: () => boolean,
): Prefetcher {
  const cache = getThreadCache(storage.cache);
  const progress = lru<Progress>(MAX_REMEMBERED);
  let pause = {failureCount: 0, delay: NO_DELAY};
  let timer: ReturnType<typeof setTimeout> | undefined;
  let generation = 0;
  /** The latest batch of tasks, which a new run waits for. */
  let running: Promise<unknown> = Promise.resolve();
  cache.onDisplaced = ({key, diff}) =>
    progress.delete(diff ? diffTaskId(diff.threadKey) : key);

  /** Threads come before diffs, here as in the cache. */
  function planTasks(): PrefetchTask[] {
    const next = selectPrefetchOrder(store.getState())
      .flatMap(row => {
        const ref = subjectOf(row);
        return ref ? {row, ref, key: subjectKey(ref)} : [];
      })
      .slice(0, MAX_THREADS);
    cache.setOrder(next.map(({key}) => key));
    const withDiffs = next.filter(
      ({row}) => row.reason === 'review_requested' || row.type === 'Commit',
    );
    return [
      ...next.map(({row, ref, key}) => ({
        kind: 'thread' as const,
        id: key,
        version: row.updatedAt,
        action: prefetchThread(ref, row),
      })),
      ...withDiffs.map(({row, ref, key}) => ({
        kind: 'diff' as const,
        id: diffTaskId(key),
        version: row.updatedAt,
        action: prefetchDiff(ref, row.updatedAt),
      })),
    ];
  }

  function waitOf({id, version}: PrefetchTask): number {
    const known = progress.get(id);
    if (known?.version !== version) return 0;
    return known.isClaimed ? Infinity : timeLeft(known.delay, Date.now());
  }

  async function runTask({id, version, action}: PrefetchTask): Promise<void> {
    const known = progress.get(id);
    const failureCount =
      known?.version === version ? known.failureCount + 1 : 1;
    const claim = {version, isClaimed: true, failureCount, delay: NO_DELAY};
    progress.set(id, claim);
    try {
      if (!(await store.dispatch(action))) progress.delete(id);
      pause = {failureCount: 0, delay: NO_DELAY};
    } catch (error) {
      const {kind} = toFailure(error);
      if (kind === 'notFound' || kind === 'forbidden') return;
      const max = MAX_RETRY_MS[kind === 'unreachable' ? kind : 'failed'];
      const delay = backOff(failureCount, Date.now(), max);
      progress.set(id, {...claim, isClaimed: false, delay});
      const count = pause.failureCount + 1;
      pause = {
        failureCount: count,
        delay: backOff(count, Date.now(), MAX_PAUSE_MS),
      };
    }
  }

  /** How long to wait before starting `count` tasks. */
  function startWait(count: number): number {
    const state = store.getState();
    const now = Date.now();
    // The rows' details share GraphQL's budget, and matter more.
    const areDetailsNext =
      !state.detailsLoading.failureCount &&
      detailsWait(state, github, now) < Infinity;
    return Math.max(
      areDetailsNext ? TIMING.settle : 0,
      timeLeft(pause.delay, now),
      selectBlockedUntil(state, 'graphql', now) - now,
      github.graphqlWait(count),
    );
  }

  async function run(): Promise<void> {
    const startedIn = generation;
    const tasks = planTasks();
    /** Those that found no room wait for the inbox to change. */
    const tried = new Set<PrefetchTask>();
    for (;;) {
      await running;
      await github.whenIdle();
      if (startedIn !== generation || !isWanted()) return;
      // The next poll looks again.
      if (github.budgetLeft('graphql') < RESERVED_BUDGET) return;

      const open = tasks.filter(
        task => !tried.has(task) || progress.has(task.id),
      );
      const wait = Math.max(startWait(1), Math.min(...open.map(waitOf)));
      if (wait > 0) return runAfter(wait);
      const count =
        pause.failureCount || startWait(CONCURRENCY) ? 1 : CONCURRENCY;
      const due = open.filter(task => !waitOf(task));
      // A diff is found through its stored thread, so they never share a batch.
      const batch = due
        .slice(0, count)
        .filter(task => task.kind === due[0]!.kind);
      batch.forEach(task => tried.add(task));
      running = Promise.all(batch.map(runTask));
    }
  }

  function runAfter(ms: number): void {
    if (ms < Infinity) timer = setTimeout(() => void run(), ms);
  }

  function stop(): void {
    generation++;
    clearTimeout(timer);
  }
  return {
    stop,
    restart() {
      stop();
      if (isWanted()) runAfter(TIMING.settle);
    },
  };
}
