import {storageCapacity} from 'src/device/capacity';

const IS_TIGHT = storageCapacity() < 32_000_000;

/**
 * Bytes of JSON for each account. Threads that were opened and threads fetched
 * ahead have a budget each, so neither can push out the other.
 */
export const BUDGET = {
  opened: IS_TIGHT ? 1_200_000 : 4_000_000,
  ahead: IS_TIGHT ? 1_300_000 : 6_000_000,
  /** Android cannot read back an entry over 2 MB. */
  oneThread: IS_TIGHT ? 600_000 : 1_500_000,
  /** In each of the two. */
  threads: 100,
};

export type Pool = 'opened' | 'ahead';

export type Listing = {
  key: string;
  pool: Pool;
  /** Names its storage entry. Slots are reused, so a lost index leaks none. */
  slot: number;
  bytes: number;
};

/** Lists a copy as the latest used, and drops the least recently used to fit. */
export function admit(
  index: Listing[],
  copy: Omit<Listing, 'slot'>,
): {index: Listing[]; slot: number; evicted: Listing[]} {
  const others = index.filter(({key}) => key !== copy.key);
  let {bytes} = copy;
  const evicted = others
    .filter(({pool}) => pool === copy.pool)
    .filter((listing, place) => {
      bytes += listing.bytes;
      return bytes > BUDGET[copy.pool] || place + 1 >= BUDGET.threads;
    });
  const kept = others.filter(listing => !evicted.includes(listing));

  const taken = new Set(others.map(({slot}) => slot));
  let slot = index.find(({key}) => key === copy.key)?.slot ?? 0;
  while (taken.has(slot)) slot++;
  return {index: [{...copy, slot}, ...kept], slot, evicted};
}
