import {chunk} from 'es-toolkit/array';
import {debounce} from 'es-toolkit/function';

import type {GitHubClient} from 'src/apis/github/client';
import {toFailure} from 'src/domain/failure';
import {type Notification, subjectOf} from 'src/domain/inbox/notification';
import type {AccountStore} from 'src/redux/store/accountStore';
import {fetchAhead} from 'src/redux/thread/fetchAhead';

import {selectArrangement} from './selectors';
import {TIMING} from './timing';

export type ReadAhead = {
  /** Stops what is under way, and starts again once the list has rested. */
  restart(): void;
  stop(): void;
};

const THREADS = 50;
const AT_ONCE = 3;
/** The user's other apps share the budget. */
const RESERVE = 0.25;

/** Stores the next unread threads, so that they open at once, offline too. */
export function createReadAhead(
  store: AccountStore,
  github: GitHubClient,
  isWanted: () => boolean,
): ReadAhead {
  const handled = new WeakSet<Notification>();
  let turn = 0;

  /** False if the trouble is not this thread's alone. */
  async function storeThread(row: Notification): Promise<boolean> {
    const subject = subjectOf(row);
    handled.add(row);
    try {
      if (subject) await store.dispatch(fetchAhead(subject, row));
      return true;
    } catch (error) {
      const {kind} = toFailure(error);
      if (kind === 'notFound' || kind === 'forbidden') return true;
      // One that is too heavy for the host must not hold up the rest for good.
      if (kind === 'unreachable' || kind === 'rateLimit') handled.delete(row);
      return false;
    }
  }

  async function run(): Promise<void> {
    const mine = turn;
    const next = selectArrangement(store.getState())
      .cards.flatMap(card => card.rows)
      .filter(subjectOf)
      .slice(0, THREADS);
    for (const rows of chunk(
      next.filter(row => !handled.has(row)),
      AT_ONCE,
    )) {
      await github.whenIdle();
      if (
        mine !== turn ||
        !isWanted() ||
        github.budgetLeft('graphql') < RESERVE
      )
        return;
      if ((await Promise.all(rows.map(storeThread))).includes(false)) return;
    }
  }

  const runSoon = debounce(() => void run(), TIMING.settle);
  function stop(): void {
    turn++;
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
