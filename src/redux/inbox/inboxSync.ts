import {debounce} from 'es-toolkit/function';
import PQueue from 'p-queue';

import {PAGE_SIZE} from 'src/domain/inbox/listing';
import {selectActiveAccount} from 'src/redux/accounts/accountsSlice';
import type {AccountStore} from 'src/redux/store/accountStore';
import type {Services} from 'src/redux/store/services';
import {watch} from 'src/redux/store/watch';
import {createPrefetcher} from 'src/redux/thread/prefetcher';

import {createDetailsLoader} from './detailsLoader';
import {keepList} from './listKeeper';
import {createQueueSender} from './queueSender';
import {heldReleased} from './queueSlice';
import {selectListed} from './selectors';
import {TIMING} from './timing';

/** The one owner of an account's polling and of sending its queue. */
export type InboxSync = {
  /** Call once the stored entries have been read. */
  start(): void;
  /** What a pull does: reads every page afresh. */
  refresh(): Promise<void>;
  /** Polls, then sends the queue, for no longer than a background run may. */
  checkOnce(): Promise<void>;
  stop(): void;
};

export function createInboxSync(
  store: AccountStore,
  services: Services,
): InboxSync {
  const {app, github, account} = services;
  const turns = new PQueue({concurrency: 1});
  const list = keepList(store, github);
  const stops: (() => void)[] = [];
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let setbacks = 0;

  const isOnline = (): boolean =>
    !isStopped && app.getState().device.isOnline && !account().isSignedOut;
  const isOnScreen = (): boolean =>
    app.getState().device.isForeground &&
    selectActiveAccount(app.getState())?.id === account().id;
  const isLive = (): boolean => isOnline() && isOnScreen();

  const details = createDetailsLoader(store, github, isLive);
  const ahead = createPrefetcher(store, github, isLive);
  const sendQueue = createQueueSender({
    store,
    list,
    turns,
    canSend: isOnline,
    isLeaving: () => !app.getState().device.isForeground,
  });

  function retryDelay(): number {
    const {inbox, queue, connection} = store.getState();
    const backoff = Math.min(
      TIMING.firstRetry * (4 / 3) ** (setbacks - 1),
      list.interval(),
    );
    const isBulk = queue.batches.some(({reach}) => reach !== 'thread');
    if (!isBulk || !connection.isReachable) return backoff;
    // Each try of a bulk call rereads every page, which costs budget.
    const perPage = Math.min(setbacks * 1000, TIMING.rereadPerPage);
    return Math.max(backoff, (inbox.rows.length / PAGE_SIZE) * perPage);
  }

  function scheduleNext(isBehind: boolean): void {
    clearTimeout(timer);
    setbacks = isBehind ? setbacks + 1 : 0;
    if (!isLive()) return;
    const blocked = store.getState().connection.blockedUntil.core - Date.now();
    const usual = isBehind ? retryDelay() : list.interval();
    timer = setTimeout(() => void cycle(), blocked > 0 ? blocked : usual);
  }

  const hasWrites = (): boolean =>
    store.getState().queue.batches.some(batch => !batch.isHeld);

  async function send(): Promise<void> {
    const isSent = await sendQueue();
    // With no answer at all there is no poll interval to respect.
    scheduleNext(!isSent || !store.getState().connection.isReachable);
    details.load();
    ahead.restart();
  }

  async function cycle(): Promise<void> {
    clearTimeout(timer);
    // Sending begins with a poll of its own, and one under way will do.
    if (!hasWrites() && !turns.pending) await turns.add(() => list.poll());
    await send();
  }

  const release = (): void => void store.dispatch(heldReleased());
  const releaseSoon = debounce(release, TIMING.undo);

  function leave(): void {
    release();
    if (hasWrites()) void send();
  }

  return {
    start() {
      if (isStopped) return;
      // The undo window of an earlier run has passed.
      release();
      const lastHeld = (): number | undefined =>
        store
          .getState()
          .queue.batches.filter(batch => batch.isHeld)
          .pop()?.id;
      stops.push(
        watch(store, lastHeld, id =>
          id ? releaseSoon() : releaseSoon.cancel(),
        ),
        watch(store, hasWrites, isDue => isDue && void send()),
        watch(
          store,
          () => store.getState().inbox.rows,
          () => details.load(),
        ),
        watch(store, () => selectListed(store.getState()), ahead.restart),
        watch(app, isOnScreen, isShown => isShown || leave()),
        watch(app, isOnline, isBack => isBack && hasWrites() && void send()),
        watch(app, isLive, is => (is ? void cycle() : clearTimeout(timer))),
      );
      if (isLive()) void cycle();
    },
    async refresh() {
      await turns.add(() => list.poll({isFull: true}));
      details.load({isThorough: true});
      void send();
    },
    async checkOnce() {
      let limit: ReturnType<typeof setTimeout> | undefined;
      await Promise.race([
        cycle(),
        new Promise(
          resolve => (limit = setTimeout(resolve, TIMING.backgroundRun)),
        ),
      ]);
      clearTimeout(limit);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      releaseSoon.cancel();
      ahead.stop();
      stops.forEach(stop => stop());
    },
  };
}
