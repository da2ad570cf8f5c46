import type {Notification} from './notification';

const SECOND = 1000;
const LATE_DELIVERY = 5 * 60 * SECOND;
const OVERLAP_ROWS = 25;

/** The most rows that GitHub gives in a page. */
export const PAGE_SIZE = 50;
export const REPOSITORY_PAGE_SIZE = 100;

function isSame(a: Notification, b: Notification): boolean {
  return (Object.keys(a) as (keyof Notification)[]).every(
    field => a[field] === b[field],
  );
}

/**
 * Lays fetched rows over known ones, newest first. A row never goes back to an
 * older version, and what has not changed keeps its identity, the list too.
 */
export function mergeRows(
  known: Notification[],
  fetched: Notification[],
): Notification[] {
  if (!fetched.length) return known;
  const merged = new Map(known.map(row => [row.id, row]));
  let isChanged = false;
  for (const row of fetched) {
    const old = merged.get(row.id);
    if (old && (old.updatedAt > row.updatedAt || isSame(old, row))) continue;
    merged.set(row.id, row);
    isChanged = true;
  }
  if (!isChanged) return known;
  return [...merged.values()].sort((a, b) => b.updatedAt - a.updatedAt);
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
