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
};

/** Adds an entry as the most recently used, and evicts the least recent to fit. */
export function insertAndEvict(
  index: IndexEntry[],
  added: Omit<IndexEntry, 'slot'>,
): {index: IndexEntry[]; slot: number; evicted: IndexEntry[]} {
  const others = index.filter(({key}) => key !== added.key);
  let {bytes} = added;
  const evicted = others
    .filter(({pool}) => pool === added.pool)
    .filter((entry, position) => {
      bytes += entry.bytes;
      return bytes > BUDGET[added.pool] || position + 1 >= BUDGET.threads;
    });
  const remaining = others.filter(entry => !evicted.includes(entry));

  const taken = new Set(others.map(({slot}) => slot));
  let slot = index.find(({key}) => key === added.key)?.slot ?? 0;
  while (taken.has(slot)) slot++;
  return {index: [{...added, slot}, ...remaining], slot, evicted};
}
