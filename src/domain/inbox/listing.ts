import type {Notification} from './notification';

const SECOND = 1000;
const LATE_DELIVERY = 5 * 60 * SECOND;
const OVERLAP_ROWS = 25;

export const PAGE_SIZE = 50;

function isSame(a: Notification, b: Notification): boolean {
  return (Object.keys(a) as (keyof Notification)[]).every(
    field => a[field] === b[field],
  );
}

/**
 * Lays fetched rows over known ones, newest first. A row never goes back to an
 * older version, and what has not changed keeps its identity, the list too.
 * `keep` says which known rows stay though they were not fetched.
 */
export function mergeRows(
  known: Notification[],
  fetched: Notification[],
  keep: (row: Notification) => boolean,
): Notification[] {
  const before = new Map(known.map(row => [row.id, row]));
  const merged = new Map(known.filter(keep).map(row => [row.id, row]));
  for (const row of fetched) {
    const old = merged.get(row.id) ?? before.get(row.id);
    const isStale = old && (old.updatedAt > row.updatedAt || isSame(old, row));
    merged.set(row.id, isStale ? old : row);
  }
  const rows = [...merged.values()];
  const isUnchanged =
    rows.length === known.length &&
    rows.every(row => before.get(row.id) === row);
  return isUnchanged ? known : rows.sort((a, b) => b.updatedAt - a.updatedAt);
}

/** The time up to which a list is complete. It never uses the phone's clock. */
export function cutoffOf(
  rows: Notification[],
  hostTime: number | null,
): number | null {
  const newest = rows[0]?.updatedAt;
  return hostTime ?? (newest ? newest + SECOND : null);
}

/**
 * Where a poll starts asking. It reaches back for activity that the host
 * delivered late, but not so far that the answer needs a second page.
 */
export function pollSince(rows: Notification[], cutoff: number): number {
  const crowded = (rows[OVERLAP_ROWS]?.updatedAt ?? 0) + SECOND;
  return Math.min(cutoff, Math.max(cutoff - LATE_DELIVERY, crowded));
}
