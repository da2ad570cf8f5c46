import {createClock} from '@sinonjs/fake-timers';
import {setImmediate as drainMicrotasks} from 'node:timers/promises';

export const START = Date.UTC(2027, 0, 4, 9);

export type VirtualClock = ReturnType<typeof installClock>;

/** Replaces properties of an object, and returns the way to put them back. */
export function override(target: object, replacements: object) {
  const originals = Object.keys(replacements).map(key => [key, target[key]]);
  Object.assign(target, replacements);
  return () => void Object.assign(target, Object.fromEntries(originals));
}

/**
 * Puts the app on virtual time. Its timers can be frozen or dropped, while
 * those of the network and the test, set with `after`, always run.
 */
export function installClock() {
  const clock = createClock(START);
  let skew = 0;
  const now = (): number => clock.now - START - skew;

  const appTimers = new Map<number, unknown>();
  let lastId = 0;
  /** While the app's timers are frozen, those that have come due. */
  let overdue: (() => void)[] | null = null;

  const setTimer =
    (repeats: boolean) =>
    (callback, ms = 0, ...args) => {
      const id = ++lastId;
      function arm() {
        const onDue = () => (overdue ? overdue.push(fire) : fire());
        appTimers.set(id, clock.setTimeout(onDue, Math.max(ms, 1)));
      }
      function fire() {
        if (!appTimers.has(id)) return;
        if (repeats) arm();
        else appTimers.delete(id);
        callback(...args);
      }
      arm();
      return id;
    };

  function clearTimer(id: number) {
    clock.clearTimeout(appTimers.get(id));
    appTimers.delete(id);
  }

  const restorers = [
    override(globalThis, {
      Date: clock.Date,
      setTimeout: setTimer(false),
      setInterval: setTimer(true),
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
    }),
    override(performance, {now}),
  ];

  /** Runs timers in order until `isDone` or for `ms`, whichever is first. */
  async function run(isDone: () => unknown, ms: number): Promise<boolean> {
    let isOver = false;
    const limit = clock.setTimeout(() => (isOver = true), ms);
    try {
      for (;;) {
        await drainMicrotasks();
        if (isDone()) return true;
        if (isOver) return false;
        clock.next();
      }
    } finally {
      clock.clearTimeout(limit);
    }
  }

  return {
    /** Milliseconds since the simulation began. */
    now,
    run,
    /** Calls back after `ms`, whatever the app does. Returns a canceller. */
    after(ms: number, callback: () => void): () => void {
      const timer = clock.setTimeout(callback, ms);
      return () => clock.clearTimeout(timer);
    },
    freezeTimers() {
      overdue ??= [];
    },
    thawTimers() {
      overdue?.forEach(fire => clock.setTimeout(fire, 0));
      overdue = null;
    },
    dropTimers() {
      [...appTimers.keys()].forEach(clearTimer);
      overdue = null;
    },
    /** Moves the phone's `Date`. Timers and the host's clock do not move. */
    jumpPhoneClock(ms: number) {
      skew += ms;
      clock.setSystemTime(clock.now + ms);
    },
    uninstall: () => restorers.forEach(restore => restore()),
  };
}
