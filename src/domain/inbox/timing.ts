/** In milliseconds. */
export const TIMING = {
  undo: 5000,
  minPoll: 60_000,
  /** How long GitHub's lists may still show a thread that was marked read. */
  listLag: 120_000,
  /** The same after a 202, which means that GitHub is still marking. */
  sweepLag: 3_600_000,
  /** GitHub asks for a second between writes. */
  writeGap: 1000,
  /** Longer than a request may take, so the phone has slept since such a check. */
  maxCheckAge: 20_000,
  /** Doubles with each failure in a row. */
  firstRetry: 2000,
  /** How long server errors may last before cleared rows are restored. */
  serverErrors: 120_000,
  /** How long the list rests before threads are prefetched. */
  settle: 1500,
};

/** A wait that began at `from`, by the phone's clock. */
export type Delay = {from: number; ms: number};

export const NO_DELAY: Delay = {from: 0, ms: 0};

/** A clock that was set far back ends a wait instead of extending it. */
export function timeLeft({from, ms}: Delay, now: number): number {
  return Math.max(0, ms - Math.abs(now - from));
}

export function backOff(failureCount: number, now: number, max: number): Delay {
  const ms = Math.min(TIMING.firstRetry * 2 ** (failureCount - 1), max);
  return {from: now, ms};
}
