import type {Version} from './notification';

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
