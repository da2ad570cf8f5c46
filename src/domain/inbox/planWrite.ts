import {maxBy} from 'es-toolkit/array';

import {groupByRepo} from './cards';
import type {Notification} from './notification';
import {type Batch, type Seen, isCovered, latestSeen} from './queue';

export type Write = {
  /** The rows that it settles, in each batch with the same action. */
  ids: string[];
  batch: Batch;
} & (
  | {kind: 'inbox'; cutoff: number}
  | {kind: 'repository'; repo: string; cutoff: number}
  | {kind: 'thread'; id: string; hasMovedOn: boolean}
  /** Threads with newer activity: they leave the queue unsent. */
  | {kind: 'none'}
);

const rowsOf = (batches: Batch[]): Seen[] => batches.map(batch => batch.rows);

/** A bulk call for the batch, if there is one that clears no other row. */
function planBulk(
  batch: Batch,
  wanted: Map<string, number>,
  listed: Notification[],
  cleared: Map<string, number>,
): Write | null {
  const {cutoff, reach} = batch;
  if (cutoff === null || reach === 'thread') return null;

  // Whether the host includes the cut-off second is not documented. So a row
  // in it blocks a bulk call, and is never trusted to one.
  const atRisk = listed.filter(
    row => row.updatedAt <= cutoff && !isCovered(row, cleared),
  );
  const isSwept = (id: string): boolean => {
    const seen = wanted.get(id) ?? 0;
    return seen > 0 && seen < cutoff;
  };
  if (reach === 'inbox' && !atRisk.length) {
    return {
      kind: 'inbox',
      batch,
      cutoff,
      ids: [...wanted.keys()].filter(isSwept),
    };
  }

  const blocked = new Set(['', ...atRisk.map(row => row.repo)]);
  const free = listed.filter(row => !blocked.has(row.repo) && isSwept(row.id));
  const largest = maxBy(groupByRepo(free), card => card.rows.length);
  if (!largest || largest.rows.length < 2) return null;
  const ids = largest.rows.map(row => row.id);
  return {kind: 'repository', batch, repo: largest.repo, cutoff, ids};
}

/**
 * Picks the next call, given the batches that are past undoing, the host's
 * current list, and what has been sent already.
 */
export function planWrite(
  released: [Batch, ...Batch[]],
  listed: Notification[],
  sent: Seen,
): Write {
  const [batch] = released;
  const wanted = latestSeen(
    rowsOf(released.filter(({action}) => action === batch.action)),
  );
  const movedOn = listed
    .filter(row => wanted.has(row.id) && !isCovered(row, wanted))
    .map(row => row.id);
  // A mute stands whatever came since; only its marking is left out.
  if (movedOn.length && batch.action !== 'mute')
    return {kind: 'none', batch, ids: movedOn};

  if (batch.action === 'read') {
    const cleared = latestSeen([sent, ...rowsOf(released)]);
    // Newest first: a later "Mark all" takes the earlier sweeps with it.
    for (const later of [...released].reverse()) {
      const bulk = planBulk(later, wanted, listed, cleared);
      if (bulk) return bulk;
    }
  }

  const [id = ''] = Object.keys(batch.rows);
  return {
    kind: 'thread',
    batch,
    id,
    ids: [id],
    hasMovedOn: movedOn.includes(id),
  };
}
