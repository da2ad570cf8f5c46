import type {Version} from './notification';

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
};

export function versionsOf(rows: Version[]): Versions {
  return Object.fromEntries(rows.map(row => [row.id, row.updatedAt]));
}

/** Takes rows out of the queue, but not a later version cleared since. */
export function withoutRows(batches: Batch[], versions: Versions): Batch[] {
  return batches.flatMap(batch => {
    const all = Object.entries(batch.rows);
    const left = all.filter(([id, version]) => version > (versions[id] ?? -1));
    if (left.length === all.length) return [batch];
    return left.length ? [{...batch, rows: Object.fromEntries(left)}] : [];
  });
}
