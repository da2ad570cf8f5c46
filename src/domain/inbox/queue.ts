import {pick, pickBy} from 'es-toolkit/object';

import type {Filter} from './filters';
import type {Version} from './notification';
import type {Reminder} from './reminders';
import type {Rule} from './rules';

export type ClearAction = 'read' | 'done' | 'mute';

/** Thread ids, each with an `updatedAt`. */
export type Versions = Record<string, number>;

/** The clears of one gesture that GitHub has not confirmed yet. */
export type Batch = {
  id: number;
  action: ClearAction;
  /** What is left to send, in the versions that the user saw. */
  rows: Versions;
  /** How many rows it began with. */
  size: number;
  /** Names it in a toast: a row's title, a repository or a count. */
  label: string;
  /** When the user made it, by the phone's clock. */
  at: number;
  /** Waiting behind "Undo". */
  isHeld: boolean;
  /** The widest call that may be tried for it. */
  scope: 'inbox' | 'repository' | 'thread';
  /** GitHub's time of the last fetch before the gesture. */
  cutoff: number | null;
  /** A mute whose first call is made. What is left of it is a "read". */
  isMuted?: boolean;
  /** A snooze has no rows to send. It is here only while it can be undone. */
  snooze?: Reminder;
  /** The rule that the same gesture added, which "Undo" removes. */
  addedRule?: Rule;
  /** The filter that the same gesture left, which "Undo" returns to. */
  leftFilter?: Filter;
  /** What a snooze took out of the queue, which "Undo" puts back. */
  replaced?: Batch[];
};

export function versionsOf(rows: Version[]): Versions {
  return Object.fromEntries(rows.map(row => [row.id, row.updatedAt]));
}

/**
 * Leaves out the rows that are listed in a later version. Their clears must stay
 * queued, so that a check finds out whose activity that is.
 */
export function withoutMoved(rows: Versions, listed: Version[]): Versions {
  const latest = versionsOf(listed.filter(row => row.id in rows));
  return pickBy(
    rows,
    (version, id) => version >= (latest[id] ?? 0),
  ) as Versions;
}

export const rowCount = ({rows}: Pick<Batch, 'rows'>): number =>
  Object.keys(rows).length;

/** Takes rows out of the queue, or out of one action's part of it. A later version stays. */
export function withoutRows(
  batches: Batch[],
  versions: Versions,
  action?: ClearAction,
): Batch[] {
  return batches.flatMap(batch => {
    if (action && batch.action !== action) return [batch];
    const all = Object.entries(batch.rows);
    const left = all.filter(([id, version]) => version > (versions[id] ?? -1));
    if (left.length === all.length) return [batch];
    return left.length ? [{...batch, rows: Object.fromEntries(left)}] : [];
  });
}

/** The parts of the queue that are about one thread. */
export function batchesAbout(batches: Batch[], id: string): Batch[] {
  return batches
    .filter(batch => id in batch.rows || batch.snooze?.row.id === id)
    .map(batch => ({...batch, scope: 'thread', rows: pick(batch.rows, [id])}));
}

/** The queue as it was before a batch was added. */
export function withoutBatch(
  batches: Batch[],
  {id, replaced = []}: Batch,
): Batch[] {
  const byId = new Map(batches.map(batch => [batch.id, batch]));
  byId.delete(id);
  for (const part of replaced) {
    const rest = byId.get(part.id) ?? part;
    byId.set(part.id, {...rest, rows: {...rest.rows, ...part.rows}});
  }
  return [...byId.values()].sort((a, b) => a.id - b.id);
}
