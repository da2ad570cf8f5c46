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
