import {delay} from 'es-toolkit/promise';
import type PQueue from 'p-queue';

import type {Batch} from 'src/domain/inbox/queue';
import type {AccountStore} from 'src/redux/accountStore';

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

  async function pace(): Promise<void> {
    const isFew = selectQueuedCount(store.getState()) <= UNPACED_ON_LEAVING;
    const wait = Math.min(wroteAt - Date.now(), 0) + TIMING.writeGap;
    if (wait > 0 && !(isFew && isLeaving())) await delay(wait);
  }

  async function drain(): Promise<boolean> {
    let check = {batchIds: new Set<number>(), at: 0};

    // Marking a thread takes no time limit, so first look for newer activity.
    async function isListFitFor(batch: Batch): Promise<boolean> {
      const isRecent = Math.abs(Date.now() - check.at) < TIMING.recheck;
      if (!check.batchIds.has(batch.id) || !isRecent) {
        const batchIds = new Set(released().map(({id}) => id));
        const isFresh = await list.poll({isVerified: true});
        check = {batchIds, at: Date.now()};
        if (isFresh) return true;
      }
      return list.age() < list.interval();
    }

    async function step(): Promise<boolean> {
      const [batch] = released();
      if (!batch) return true;
      if (!canSend() || !(await isListFitFor(batch))) return false;
      const isSent = await store.dispatch(sendNextWrite(batch));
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
