import type {Store} from '@reduxjs/toolkit';

/** Milliseconds until something is due, given the store's state and the time. */
type Wait = (now: number) => number;

export type Scheduler = {
  /** Calls `run` each time it is due. It must at once make itself not due. */
  whenever(wait: Wait, run: () => unknown): void;
  /** Calls `run` once, when it is due. Never settles if the scheduler stops first. */
  when<Result>(
    wait: Wait,
    run: () => Result | Promise<Result>,
  ): Promise<Result>;
  stop(): void;
};

/**
 * Runs jobs whose timing follows from a store's state. It looks again after
 * every change, and uses a timer only for a job that has to wait. So work that
 * is due goes on while Android has the app's timers frozen.
 */
export function createScheduler(store: Pick<Store, 'subscribe'>): Scheduler {
  const jobs = new Set<{wait: Wait; run: () => unknown}>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isCheckPending = false;
  let isStopped = false;

  function check(): void {
    isCheckPending = false;
    clearTimeout(timer);
    if (isStopped) return;
    let soonest = Infinity;
    for (const job of jobs) {
      const ms = job.wait(Date.now());
      if (ms > 0) soonest = Math.min(soonest, ms);
      else job.run();
    }
    if (soonest < Infinity) timer = setTimeout(check, soonest);
  }

  function checkSoon(): void {
    if (!isCheckPending) void Promise.resolve().then(check);
    isCheckPending = true;
  }

  const unsubscribe = store.subscribe(checkSoon);
  return {
    whenever(wait, run) {
      jobs.add({wait, run});
      checkSoon();
    },
    when: (wait, run) =>
      new Promise(resolve => {
        const job = {
          wait,
          run() {
            jobs.delete(job);
            resolve(run());
          },
        };
        jobs.add(job);
        checkSoon();
      }),
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
