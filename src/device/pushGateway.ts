import {isBadgeAllowed, requestBadge, writeBadge} from './appBadge';
import {onBackgroundFetch, scheduleBackgroundFetch} from './backgroundFetch';

const INTERVAL_MS = 15 * 60_000;
const TICK_MS = 60_000;

type Handler = () => Promise<void>;

/** Where a push service would plug in. A message means "check the inbox". */
export type PushGateway = {
  /** Starts the messages, and returns a function that stops the timer. */
  register(): () => void;
  onMessage(handler: Handler): void;
  /** Writes 0 while permission is denied. */
  setBadge(count: number): Promise<void>;
  isPermitted(): Promise<boolean>;
  askPermission(): Promise<void>;
};

/**
 * Makes its own messages, from a timer and from background fetch. Call it as
 * the bundle loads: a background launch mounts no screen.
 */
export function createPushGateway(): PushGateway {
  const handlers: Handler[] = [];
  let firedAt = 0;
  let wanted = 0;

  async function fireIfDue(): Promise<boolean> {
    // A clock that was set back must not hold messages up.
    if (Math.abs(Date.now() - firedAt) < INTERVAL_MS) return false;
    firedAt = Date.now();
    await Promise.allSettled(handlers.map(handle => handle()));
    return true;
  }
  onBackgroundFetch(fireIfDue);

  // A badge that cannot be set is no reason to trouble the user.
  const isPermitted = (): Promise<boolean> =>
    isBadgeAllowed().catch(() => false);

  return {
    register() {
      // Expo Go has no background fetch; the timer still runs.
      scheduleBackgroundFetch(INTERVAL_MS / 1000).catch(() => {});
      const timer = setInterval(fireIfDue, TICK_MS);
      return () => clearInterval(timer);
    },
    onMessage: handler => void handlers.push(handler),
    async setBadge(count) {
      // Whichever call ends last writes the newest count.
      wanted = count;
      await writeBadge((await isPermitted()) ? wanted : 0).catch(() => {});
    },
    isPermitted,
    askPermission: () => requestBadge().catch(() => {}),
  };
}
