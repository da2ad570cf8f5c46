import {PAGE_SIZE} from './listing';
import {type Delay, timeLeft} from './timing';

/** Passes that nobody asked for use at most about 450 requests an hour. */
const COST_PER_PAGE = 8000;
/** How far passes may run ahead of that rate, so that a rare one never waits. */
const ALLOWANCE = 600_000;
/** A count misses changes that cancel out, so a pass is due this long a page. */
const LIFETIME_PER_PAGE = 600_000;

const pageCount = (rowCount: number): number =>
  Math.max(1, Math.ceil(rowCount / PAGE_SIZE));

export function isPassWanted(
  verifiedAt: number | null,
  rowCount: number,
  now: number,
): boolean {
  const ms = pageCount(rowCount) * LIFETIME_PER_PAGE;
  return verifiedAt === null || !timeLeft({from: verifiedAt, ms}, now);
}

export function canAffordPass(spent: Delay, now: number): boolean {
  return timeLeft(spent, now) <= ALLOWANCE;
}

/**
 * GitHub may count rows that it never lists, and then no pass can mend the
 * count. So each pass in a row that changed nothing doubles the next one's cost.
 */
export function chargePass(
  spent: Delay,
  rowCount: number,
  fruitlessCount: number,
  now: number,
): Delay {
  const cost = pageCount(rowCount) * COST_PER_PAGE;
  const penalised = Math.min(cost * 2 ** fruitlessCount, cost + 3_600_000);
  return {from: now, ms: timeLeft(spent, now) + penalised};
}
