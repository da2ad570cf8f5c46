import type {Version} from './notification';

/** What our own state says of the number of unread threads on GitHub. */
export type ExpectedCount = {
  /** The listed rows whose clear, if any, is not confirmed. */
  listed: number;
  /** Of those, the ones whose write may have landed without a reply. */
  unconfirmed: number;
  /** Confirmed clears that GitHub's list may not show yet. */
  lagging: number;
};

export type CountVerdict =
  | 'exact'
  /** Our own recent writes can explain the difference. */
  | 'plausible'
  | 'rowsMissing'
  | 'rowsStale';

export function judgeCount(
  count: number,
  {listed, unconfirmed, lagging}: ExpectedCount,
): CountVerdict {
  if (count === listed) return 'exact';
  if (count > listed + lagging) return 'rowsMissing';
  return count < listed - unconfirmed ? 'rowsStale' : 'plausible';
}

const SECOND = 1000;
/** As many requests as go out side by side. */
const MAX_AGE_BOUNDS = 7;

/**
 * One count cannot tell a missing row from none, if a stale row evens it out.
 * These times divide a list, newest first, into parts to count singly. Both
 * kinds of row are likelier near the top, so each part is half of the next.
 */
export function ageBounds(rows: Version[]): number[] {
  const times = new Set(rows.map(row => row.updatedAt));
  const bounds = new Set<number>();
  for (let part = 1; part <= MAX_AGE_BOUNDS; part++) {
    const row = rows[rows.length >> part];
    if (!row) continue;
    // GitHub does not say whether a bound's own second is included.
    let bound = row.updatedAt + SECOND;
    while (times.has(bound)) bound += SECOND;
    bounds.add(bound);
  }
  return [...bounds];
}
