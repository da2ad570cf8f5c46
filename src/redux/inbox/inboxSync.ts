import {shallowEqual} from 'react-redux';

import {writeWait} from 'src/domain/inbox/pacing';
import type {Batch} from 'src/domain/inbox/queue';
import {TIMING} from 'src/domain/inbox/timing';
import {selectActiveAccount} from 'src/redux/accounts/accountsSlice';
import type {AccountStore} from 'src/redux/store/accountStore';
import {createScheduler} from 'src/redux/store/scheduler';
import type {Services} from 'src/redux/store/services';
import {watch} from 'src/redux/store/watch';
import {createPrefetcher} from 'src/redux/thread/prefetcher';

import {loadDetails} from './details/loadDetails';
import {
  type Presence,
  checkEnded,
  checkStarted,
  presenceChanged,
  refreshRequested,
} from './events';
import {requestPass, runPass} from './list/pass';
import {poll} from './list/poll';
import type {Outcome, Paced} from './queue/attempt';
import {batchesReleased} from './queue/queueSlice';
import {runTask} from './queue/runTask';
import {writeStarted} from './queue/sendingSlice';
import {wakeSnoozed, wakeWait} from './reminders/wake';
import {applyRules} from './rules/applyRules';
import {
  detailsWait,
  dueTask,
  isAtRest,
  passWait,
  pollWait,
  releaseWait,
  rulesWait,
  undoWait,
} from './schedule';
import {selectListedCount, selectListedWithHidden} from './selectors';

/** The one owner of an account's polling and of sending its queue. */
export type InboxSync = {
  /** Call once the stored entries have been read. */
  start(): void;
  /** What a pull does: reads every page, and every row's state, afresh. */
  refresh(): Promise<void>;
  /**
   * Polls and sends the queue now, on screen or not. With `limitMs`, it also
   * waits for retries that fall within that time, and ends no later.
   */
  checkOnce(limitMs?: number): Promise<void>;
  stop(): void;
};

function presenceOf({app, account}: Services): Presence {
  const {isOnline, isForeground, isLaunching} = app.getState().device;
  const isActive = selectActiveAccount(app.getState())?.id === account().id;
  return {
    isOnline: isOnline && !account().isSignedOut,
    isForeground,
    isOnScreen: isForeground && isActive && !isLaunching,
  };
}

export function createInboxSync(
  store: AccountStore,
  services: Services,
): InboxSync {
  const {dispatch, getState} = store;
  const {app, github} = services;
  const scheduler = createScheduler(store);
  const prefetch = createPrefetcher(store, services, () => {
    const {isOnline, isOnScreen} = getState().presence;
    return isOnline && isOnScreen;
  });
  const stops: (() => void)[] = [scheduler.stop, prefetch.stop];
  let isStopped = false;

  const paced: Paced = (checkedAt, write) =>
    scheduler.when<Outcome>(
      now =>
        writeWait(getState().sending, getState().presence.isForeground, now),
      () => {
        const now = Date.now();
        if (Math.abs(now - checkedAt) > TIMING.maxCheckAge)
          return 'interrupted';
        dispatch(writeStarted(now));
        return write();
      },
    );

  function updatePresence(): void {
    const {checkCount, ...before} = getState().presence;
    const presence = presenceOf(services);
    if (!shallowEqual(presence, before)) dispatch(presenceChanged(presence));
  }

  function release(isDue: (batch: Batch) => boolean): void {
    const due = getState().queue.batches.filter(it => it.isHeld && isDue(it));
    if (due.length) dispatch(batchesReleased(due.map(({id}) => id)));
  }

  function startTask(): void {
    const {task} = dueTask(getState(), Date.now());
    if (task) void dispatch(runTask(task, paced));
  }

  async function check(wait: (now: number) => number): Promise<void> {
    dispatch(checkStarted());
    await scheduler.when(wait, () => dispatch(checkEnded()));
  }

  return {
    start() {
      if (isStopped) return;
      // The undo window of an earlier run has passed.
      release(() => true);
      updatePresence();
      stops.push(
        app.subscribe(updatePresence),
        watch(
          store,
          () => selectListedWithHidden(getState()),
          prefetch.restart,
        ),
        watch(store, () => selectListedCount(getState()), prefetch.restart),
        watch(store, () => getState().polling.poll, prefetch.restart),
      );

      scheduler.whenever(
        now => releaseWait(getState(), now),
        () => release(batch => undoWait(batch, getState(), Date.now()) <= 0),
      );
      scheduler.whenever(
        now => wakeWait(getState(), now),
        () => dispatch(wakeSnoozed()),
      );
      scheduler.whenever(
        () => rulesWait(getState()),
        () => dispatch(applyRules()),
      );
      scheduler.whenever(now => dueTask(getState(), now).wait, startTask);
      scheduler.whenever(
        now => pollWait(getState(), now),
        () => dispatch(poll()),
      );
      scheduler.whenever(
        now => passWait(getState(), now),
        () => dispatch(runPass()),
      );
      scheduler.whenever(
        now => detailsWait(getState(), github, now),
        () => dispatch(loadDetails()),
      );
    },
    refresh() {
      dispatch(refreshRequested());
      dispatch(requestPass());
      return check(now => {
        const state = getState();
        const isBusy =
          state.polling.pass?.isRunning || passWait(state, now) <= 0;
        return isBusy ? Infinity : 0;
      });
    },
    checkOnce(limitMs) {
      const endsAt = Date.now() + (limitMs ?? Infinity);
      return check(now => {
        const left = endsAt - now;
        return isAtRest(getState(), github, limitMs ? left : 0, now) ? 0 : left;
      });
    },
    stop() {
      isStopped = true;
      stops.forEach(stop => stop());
    },
  };
}
