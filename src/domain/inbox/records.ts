import type {Version} from './notification';
import type {Reminder} from './reminders';
import {TIMING} from './timing';

/** What the user saw of one thread and did with it. Versions are `updatedAt`. */
export type ThreadRecord = {
  /** When the user last acted on it, by the phone's clock. */
  at: number;
  /** The latest version that was opened. */
  seen?: number;
  /** The latest version that was cleared. It hides that one and earlier ones. */
  cleared?: number;
  /** When GitHub agreed to the clear, by the phone's clock. */
  confirmedAt?: number;
  /** GitHub answered 202, and has not been seen to finish. */
  isSweeping?: boolean;
  /** The latest version whose clear was taken back or refused. No rule clears it. */
  restored?: number;
  reminder?: Reminder;
};

export type ThreadRecords = Record<string, ThreadRecord>;

const WEEK = 7 * 24 * 3_600_000;
/** Android cannot read back a stored entry over 2 MB. */
const MAX_RECORDS = 12_000;

export function isCleared(row: Version, records: ThreadRecords): boolean {
  return (records[row.id]?.cleared ?? -1) >= row.updatedAt;
}

/** True while a list requested at `time` may not show the clear yet. */
export function mayLag(
  record: ThreadRecord | undefined,
  time: number,
): boolean {
  if (record?.confirmedAt === undefined) return false;
  const lag = record.isSweeping ? TIMING.sweepLag : TIMING.listLag;
  return time - record.confirmedAt < lag;
}

/** The rows that GitHub still lists when it should have caught up with their clears. */
export function listedAfterClear(
  listed: Version[],
  records: ThreadRecords,
  requestedAt: number,
): Version[] {
  return listed.filter(({id, updatedAt}) => {
    const record = records[id];
    const isConfirmed = record?.cleared === updatedAt && !!record.confirmedAt;
    return isConfirmed && !mayLag(record, requestedAt);
  });
}

/**
 * True if a cleared thread changed while GitHub may have been catching up with
 * the clear. Then the user's own comment is enough to have it listed again.
 */
export function hasMovedDuringLag(
  {updatedAt}: Version,
  record: ThreadRecord | undefined,
  now: number,
  lastPollAt: number | null,
): boolean {
  if (record?.cleared === undefined || record.reminder) return false;
  // GitHub's time of the last poll still holds if the phone's clock is wrong.
  const isInSweep =
    !!record.isSweeping && updatedAt - (lastPollAt ?? 0) < TIMING.sweepLag;
  return (
    updatedAt > record.cleared &&
    (isInSweep || mayLag(record, Math.min(updatedAt, now)))
  );
}

/** The clears that GitHub's list may not show yet, the latest first. */
export function laggingClears(
  records: ThreadRecords,
  time: number,
): (Version & {confirmedAt: number})[] {
  return Object.entries(records)
    .filter(([, record]) => mayLag(record, time))
    .map(([id, {cleared = 0, confirmedAt = 0, isSweeping}]) => ({
      id,
      updatedAt: cleared,
      // After a 202, GitHub may mark the thread at any time to come.
      confirmedAt: isSweeping ? Number.MAX_SAFE_INTEGER : confirmedAt,
    }))
    .sort((a, b) => b.confirmedAt - a.confirmedAt);
}

/**
 * Drops records after a week, unless they keep a row in the inbox or still hide
 * one in the stored list.
 * Gives back the same object if nothing changes.
 */
export function pruneRecords(
  records: ThreadRecords,
  listedIds: Set<string>,
  now: number,
): ThreadRecords {
  const all = Object.entries(records);
  const lastChange = ({at, confirmedAt}: ThreadRecord): number =>
    Math.max(at, confirmedAt ?? 0);
  const newestFirst = all.sort(([, a], [, b]) => lastChange(b) - lastChange(a));
  const kept = newestFirst.filter(
    ([id, record], index) =>
      listedIds.has(id) ||
      record.reminder ||
      (index < MAX_RECORDS && now - lastChange(record) < WEEK),
  );
  const hasFutureTime = kept.some(([, record]) => lastChange(record) > now);
  if (kept.length === all.length && !hasFutureTime) return records;

  // After the clock is set back, a time in the future would never grow old.
  const notAfterNow = (record: ThreadRecord): ThreadRecord => ({
    ...record,
    at: Math.min(record.at, now),
    confirmedAt: record.confirmedAt && Math.min(record.confirmedAt, now),
  });
  return Object.fromEntries(kept.map(([id, it]) => [id, notAfterNow(it)]));
}
