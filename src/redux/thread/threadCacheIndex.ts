import {sortBy} from 'es-toolkit/array';

import {storageCapacity} from 'src/device/capacity';

const IS_SMALL = storageCapacity() < 32_000_000;

/**
 * Bytes of JSON for each account. Threads that were opened and prefetched
 * threads have a budget each, so neither can push out the other.
 */
export const BUDGET = {
  opened: IS_SMALL ? 1_200_000 : 4_000_000,
  ahead: IS_SMALL ? 1_300_000 : 6_000_000,
  /** Android cannot read back an entry over 2 MB. */
  oneThread: IS_SMALL ? 600_000 : 1_500_000,
  /** In each pool. */
  threads: 100,
};

/** 'ahead' holds the prefetched threads. These values are stored. */
export type Pool = 'opened' | 'ahead';

export type IndexEntry = {
  key: string;
  pool: Pool;
  /** Numbers its storage key. Slots are reused, so losing the index leaks no keys. */
  slot: number;
  bytes: number;
  /** Set if it holds a page of the diff of the thread with this key. */
  diff?: {threadKey: string; page: number};
};

export type NewEntry = Omit<IndexEntry, 'slot'>;

/** Threads in the order given, then their diffs, then what is no longer listed. */
function byPriority<Entry extends NewEntry>(
  entries: Entry[],
  order: string[],
): Entry[] {
  const placeOf = ({key, diff}: Entry): number => {
    const place = order.indexOf(diff?.threadKey ?? key);
    return place < 0 ? Infinity : place + (diff ? order.length : 0);
  };
  return sortBy(entries, [placeOf, ({diff}) => diff?.page ?? 0]);
}

/**
 * Adds an entry, and evicts from its pool to fit: the least recently opened, or the
 * prefetched that come last in `order`. Null if the entry itself would have to go.
 */
export function insertAndEvict(
  index: IndexEntry[],
  added: NewEntry,
  order: string[],
): {index: IndexEntry[]; slot: number; evicted: IndexEntry[]} | null {
  const others = index.filter(({key}) => key !== added.key);
  const taken = new Set(others.map(({slot}) => slot));
  let slot = index.find(({key}) => key === added.key)?.slot ?? 0;
  while (taken.has(slot)) slot++;

  const entry = {...added, slot};
  const pool = [entry, ...others.filter(one => one.pool === added.pool)];
  let bytes = 0;
  const evicted = (
    added.pool === 'ahead' ? byPriority(pool, order) : pool
  ).filter((one, position) => {
    bytes += one.bytes;
    return bytes > BUDGET[added.pool] || position >= BUDGET.threads;
  });
  if (evicted.includes(entry)) return null;
  const remaining = others.filter(one => !evicted.includes(one));
  return {index: [entry, ...remaining], slot, evicted};
}
