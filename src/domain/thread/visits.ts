import {maxBy} from 'es-toolkit/array';

import {pullOf} from './pull';
import {commentsOf, hasReliableTime, itemsOf} from './timeline';
import type {Thread} from './types';

/** What a thread held when it was last shown on this phone. */
export type Visit = {
  /** All activity up to this time, by the host's clock. */
  readUpTo: number;
  headOid?: string;
};

/** By subject key, with the latest visit last. */
export type Visits = Record<string, Visit>;

/** How far the user had read before this visit. */
export type LastRead = {
  /** Null when the thread was never read, as far as the app can tell. */
  lastReadAt: number | null;
  /** A pull request's head commit, when it was last shown here. */
  lastHead?: {oid: string; seenAt: number};
};

const MAX_VISITS = 1000;

export function visitOf(thread: Thread): Visit {
  // A cross-reference or a reply need not move the thread's own time.
  const latest = maxBy(
    [...itemsOf(thread.timeline), ...commentsOf(thread)].filter(
      hasReliableTime,
    ),
    item => item.createdAt,
  );
  return {
    readUpTo: Math.max(thread.currentAsOf, latest?.createdAt ?? 0),
    headOid: pullOf(thread)?.headOid,
  };
}

/** Ignores a visit to an older copy than the last. */
export function withVisit(visits: Visits, key: string, visit: Visit): Visits {
  const {[key]: last, ...others} = visits;
  const isSame =
    last?.readUpTo === visit.readUpTo && last.headOid === visit.headOid;
  if (isSame || (last?.readUpTo ?? 0) > visit.readUpTo) return visits;
  return Object.fromEntries(
    [...Object.entries(others), [key, visit]].slice(-MAX_VISITS),
  );
}

/** Combines the last visit with other times at which the thread was read. */
export function lastReadOf(
  visit: Visit | undefined,
  readTimes: (number | null | undefined)[],
): LastRead {
  const times = [visit?.readUpTo, ...readTimes].map(time => time ?? 0);
  return {
    lastReadAt: Math.max(...times) || null,
    lastHead: visit?.headOid
      ? {oid: visit.headOid, seenAt: visit.readUpTo}
      : undefined,
  };
}
