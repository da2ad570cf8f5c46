import {isBadgeAllowed, requestBadge, writeBadge} from './appBadge';
import {onBackgroundFetch, scheduleBackgroundFetch} from './backgroundFetch';

const INTERVAL_MS = 15 * 60_000;
const TICK_MS = 60_000;
/** A phone's alarm is inexact, and dropping one would cost a whole interval. */
const EARLY_ALARM_MS = 2 * 60_000;

type Handler = () => Promise<void>;

/** Where a push service would plug in. A message means "check the inbox". */
export type PushGateway = {
  /** Starts the messages, and returns a function that stops the timer. */
  register(): () => void;
  onMessage(handler: Handler): void;
  /** Writes 0 while permission is denied. False if the icon cannot show one. */
  setBadge(count: number): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  askPermission(): Promise<void>;
};

/**
 * Makes its own messages, from a timer and from background fetch. Call it as
 * the bundle loads: a background launch mounts no screen.
 */
export function createPushGateway(): PushGateway {
  const handlers: Handler[] = [];
  const running = new Set<Promise<unknown>>();
  let firedAt = 0;
  let wanted = 0;

  function fireIfDue(allowedEarlyMs = 0): void {
    // A clock that was set back must not hold messages up.
    if (Math.abs(Date.now() - firedAt) < INTERVAL_MS - allowedEarlyMs) return;
    firedAt = Date.now();
    const run = Promise.allSettled(handlers.map(handle => handle()));
    running.add(run);
    void run.then(() => running.delete(run));
  }

  // Waking the app also wakes the timer, which may start the check first. The
  // phone suspends the app on our answer, so it waits for that check too.
  onBackgroundFetch(async () => {
    fireIfDue(EARLY_ALARM_MS);
    return (await Promise.all(running)).length > 0;
  });

  // A badge that cannot be set is no reason to trouble the user.
  const isPermitted = (): Promise<boolean> =>
    isBadgeAllowed().catch(() => false);

  return {
    register() {
      // Expo Go has no background fetch; the timer still runs.
      scheduleBackgroundFetch(INTERVAL_MS / 1000).catch(() => {});
      const timer = setInterval(() => fireIfDue(), TICK_MS);
      return () => clearInterval(timer);
    },
    onMessage: handler => void handlers.push(handler),
    async setBadge(count) {
      // Whichever call ends last writes the newest count.
      wanted = count;
      // A write that fails says nothing about the launcher.
      return writeBadge((await isPermitted()) ? wanted : 0).catch(() => true);
    },
    isPermitted,
    askPermission: () => requestBadge().catch(() => {}),
  };
}
