import {debounce} from 'es-toolkit/function';

import type {GitHubClient} from 'src/apis/github/client';
import {toFailure} from 'src/domain/failure';
import {type Notification, subjectOf} from 'src/domain/inbox/notification';
import {TIMING} from 'src/domain/inbox/timing';
import {selectArrangement} from 'src/redux/inbox/selectors';
import type {AccountStore} from 'src/redux/store/accountStore';

import {prefetchThread} from './prefetchThread';

export type Prefetcher = {
  /** Stops what is under way, and starts again once the list stops changing. */
  restart(): void;
  stop(): void;
};

const MAX_THREADS = 50;
const CONCURRENCY = 3;
/** The share of the hourly rate limit that is left to the user's other apps. */
const RESERVED_BUDGET = 0.25;

/** Stores the next unread threads, so that they open at once, offline too. */
export function createPrefetcher(
  store: AccountStore,
  github: GitHubClient,
  isWanted: () => boolean,
): Prefetcher {
  const handled = new WeakSet<Notification>();
  let generation = 0;

  /** Resolves to false after a failure that would hit the other threads too. */
  async function storeThread(row: Notification): Promise<boolean> {
    const subject = subjectOf(row);
    handled.add(row);
    try {
      if (subject) await store.dispatch(prefetchThread(subject, row));
      return true;
    } catch (error) {
      const {kind} = toFailure(error);
      if (kind === 'notFound' || kind === 'forbidden') return true;
      // Only these are tried again, or a thread that always fails would block the rest.
      if (kind === 'unreachable' || kind === 'rateLimit') handled.delete(row);
      return false;
    }
  }

  async function run(): Promise<void> {
    const startedIn = generation;
    const next = selectArrangement(store.getState())
      .cards.flatMap(card => card.rows)
      .filter(subjectOf)
      .slice(0, MAX_THREADS);
    const due = next.filter(row => !handled.has(row));
    while (due.length) {
      await github.whenIdle();
      const count = [CONCURRENCY, 1].find(n => !github.graphqlWait(n));
      if (
        !count ||
        startedIn !== generation ||
        !isWanted() ||
        github.budgetLeft('graphql') < RESERVED_BUDGET
      )
        return;
      const rows = due.splice(0, count);
      if ((await Promise.all(rows.map(storeThread))).includes(false)) return;
    }
  }

  const runSoon = debounce(() => void run(), TIMING.settle);
  function stop(): void {
    generation++;
    runSoon.cancel();
  }
  return {
    stop,
    restart() {
      stop();
      if (isWanted()) runSoon();
    },
  };
}
