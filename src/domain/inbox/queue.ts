import {groupByRepo} from './cards';
import type {Notification, Version} from './notification';

export type ClearAction = 'read' | 'done' | 'mute';

/** Each thread's id, with the `updatedAt` that the user saw. */
export type Seen = Record<string, number>;

/** One gesture's worth of clearing that the host has not been told of yet. */
export type Batch = {
  id: number;
  action: ClearAction;
  /** What is left to send. */
  rows: Seen;
  /** How many rows it began with. */
  size: number;
  /** Waiting behind "Undo". */
  isHeld: boolean;
  /** The widest call that may be tried for it. */
  reach: 'inbox' | 'repository' | 'thread';
  /** The host's time of the complete list that its rows came from. */
  cutoff: number | null;
};

export type Write = {ids: string[]} & (
  | {kind: 'inbox'; cutoff: number}
  | {kind: 'repository'; repo: string; cutoff: number}
  | {kind: 'thread'; id: string; hasMovedOn: boolean}
  /** Threads with newer activity: they leave the queue unsent. */
  | {kind: 'none'}
);

/** The latest version of each thread that any of the sources has cleared. */
export function latestSeen(sources: Seen[]): Map<string, number> {
  const latest = new Map<string, number>();
  for (const source of sources) {
    for (const id in source) {
      latest.set(id, Math.max(source[id] ?? 0, latest.get(id) ?? 0));
    }
  }
  return latest;
}

export function isCovered(row: Version, seen: Map<string, number>): boolean {
  return (seen.get(row.id) ?? -1) >= row.updatedAt;
}

/**
 * Picks the next call for a batch, given the host's current list and all that
 * the user has cleared past undoing. A bulk call is chosen only when it would
 * clear no other row.
 */
export function planWrite(
  batch: Batch,
  listed: Notification[],
  cleared: Map<string, number>,
): Write {
  const own = listed.filter(row => row.id in batch.rows);
  const movedOn = own
    .filter(row => row.updatedAt > (batch.rows[row.id] ?? 0))
    .map(row => row.id);
  // A mute stands whatever came since; only its marking is left out.
  if (movedOn.length && batch.action !== 'mute') {
    return {kind: 'none', ids: movedOn};
  }

  const {cutoff, reach} = batch;
  if (cutoff !== null && reach !== 'thread') {
    // Whether the host includes the cut-off second is not documented. So a row
    // in it blocks a bulk call, and is never trusted to one.
    const atRisk = listed.filter(
      row => row.updatedAt <= cutoff && !isCovered(row, cleared),
    );
    const isSwept = (id: string): boolean => {
      const seen = batch.rows[id] ?? 0;
      return seen > 0 && seen < cutoff;
    };
    if (reach === 'inbox' && !atRisk.length) {
      return {
        kind: 'inbox',
        cutoff,
        ids: Object.keys(batch.rows).filter(isSwept),
      };
    }

    const blocked = new Set(['', ...atRisk.map(row => row.repo)]);
    const free = own.filter(row => !blocked.has(row.repo) && isSwept(row.id));
    const [largest] = groupByRepo(free).sort(
      (a, b) => b.rows.length - a.rows.length,
    );
    if (largest && largest.rows.length > 1) {
      const ids = largest.rows.map(row => row.id);
      return {kind: 'repository', repo: largest.repo, cutoff, ids};
    }
  }

  const [id = ''] = Object.keys(batch.rows);
  return {kind: 'thread', id, ids: [id], hasMovedOn: movedOn.includes(id)};
}
