import {delay} from 'es-toolkit/promise';
import type PQueue from 'p-queue';

import type {Batch} from 'src/domain/inbox/queue';
import type {AccountStore} from 'src/redux/store/accountStore';

import type {ListKeeper} from './listKeeper';
import {selectQueuedCount} from './selectors';
import {sendNextWrite} from './sendWrite';
import {TIMING} from './timing';

type Parts = {
  store: AccountStore;
  list: ListKeeper;
  /** Polls and writes take turns. */
  turns: PQueue;
  canSend(): boolean;
  /** The phone may suspend the app at any moment. */
  isLeaving(): boolean;
};

// Well under GitHub's limit of 180 writes a minute.
const UNPACED_ON_LEAVING = 20;
// Past this, rereading the list for each card would spend the hourly budget.
const AFFORDABLE_ROWS = 1000;

/**
 * Returns a function that sends the queue, one write at a time, and resolves
 * to false if something had to stay in it.
 */
export function createQueueSender({
  store,
  list,
  turns,
  canSend,
  isLeaving,
}: Parts): () => Promise<boolean> {
  let running: Promise<boolean> | null = null;
  let wroteAt = -Infinity;

  const released = (): Batch[] =>
    store.getState().queue.batches.filter(batch => !batch.isHeld);

  // A count cannot reveal an old row that came late while another was read
  // elsewhere, and a bulk call would clear that row unseen.
  const needsFullList = ({reach}: Batch): boolean =>
    reach === 'inbox' ||
    (reach === 'repository' &&
      store.getState().inbox.rows.length <= AFFORDABLE_ROWS);

  async function pace(): Promise<void> {
    const isFew = selectQueuedCount(store.getState()) <= UNPACED_ON_LEAVING;
    const wait = Math.min(wroteAt - Date.now(), 0) + TIMING.writeGap;
    if (wait > 0 && !(isFew && isLeaving())) await delay(wait);
  }

  async function drain(): Promise<boolean> {
    let checked = {batchIds: new Set<number>(), at: 0};

    // Marking a thread takes no time limit, so first look for newer activity.
    async function isListFit(): Promise<boolean> {
      const batchIds = new Set(released().map(({id}) => id));
      const fresh = released().filter(({id}) => !checked.batchIds.has(id));
      if (fresh.length || Math.abs(Date.now() - checked.at) > TIMING.recheck) {
        const isFull = fresh.some(needsFullList);
        let isFresh = await list.poll({isFull, isVerified: true});
        if (isFull && !isFresh) return false;
        // The phone may have slept between the host's answer and now.
        if (isFresh && list.age() >= list.interval())
          isFresh = await list.poll({isVerified: true});
        checked = {batchIds, at: Date.now()};
        if (isFresh) return true;
      }
      return list.age() < list.interval();
    }

    async function step(): Promise<boolean> {
      if (!released().length) return true;
      if (!canSend() || !(await isListFit())) return false;
      const [first, ...others] = released().filter(({id}) =>
        checked.batchIds.has(id),
      );
      const isSent =
        !first || (await store.dispatch(sendNextWrite([first, ...others])));
      wroteAt = Date.now();
      return isSent;
    }

    try {
      do {
        if (released().length) await pace();
        if (!(await turns.add(step))) return false;
      } while (released().length);
      return true;
    } finally {
      running = null;
    }
  }

  return () => (running ??= drain());
}
