import PQueue from 'p-queue';

import type {KeyValueStore} from 'src/device/storage';
import type {PullDetails, Thread} from 'src/domain/thread/types';
import {STORED_COPY, STORED_INDEX} from 'src/redux/persistence/storedEntries';

import {
  BUDGET,
  type IndexEntry,
  type Pool,
  insertAndEvict,
} from './threadCacheIndex';

/** Raise it, with a step in `migrate`, when `Thread` changes shape. */
const VERSION = 2;
const INDEX = 'threads';

type Stored = {version: number; key: string; thread: Thread};
type Change = (stored: Thread | null) => Thread | null;

/** The threads that can be read offline. Calls take effect in order. */
export type ThreadCache = {
  read(key: string): Promise<Thread | null>;
  /** Stores what `change` returns, if anything, as the most recently used. */
  update(key: string, pool: Pool, change: Change): Promise<void>;
  /** The notification time for which each thread was last prefetched. */
  prefetchedVersions: Map<string, number>;
};

/** Null for an entry from a newer version of the app. */
function migrate({version, thread}: Stored): Thread | null {
  if (version === 1) {
    // It had no `type`, and an issue had a null `pull`.
    const {pull, ...rest} = thread as Thread & {pull: PullDetails | null};
    return (
      pull ? {...rest, type: 'PullRequest', pull} : {...rest, type: 'Issue'}
    ) as Thread;
  }
  return version === VERSION ? thread : null;
}

function createThreadCache(cache: KeyValueStore): ThreadCache {
  const mutex = new PQueue({concurrency: 1});
  const exclusively = <T>(task: () => Promise<T>): Promise<T> =>
    mutex.add(task, {throwOnTimeout: true});
  const nameOf = (slot: number): string => `thread-${slot}`;

  async function readIndex(): Promise<IndexEntry[]> {
    return (await cache.read<IndexEntry[]>(INDEX, STORED_INDEX)) ?? [];
  }

  async function read(
    key: string,
    index: IndexEntry[],
  ): Promise<Thread | null> {
    const entry = index.find(one => one.key === key);
    const stored =
      entry && (await cache.read<Stored>(nameOf(entry.slot), STORED_COPY));
    return stored?.key === key ? migrate(stored) : null;
  }

  async function update(key: string, to: Pool, change: Change): Promise<void> {
    const before = await readIndex();
    const thread = change(await read(key, before));
    if (!thread) return;
    const stored: Stored = {version: VERSION, key, thread};
    const bytes = new TextEncoder().encode(JSON.stringify(stored)).length;
    if (bytes > BUDGET.oneThread) return;

    const {index, slot, evicted} = insertAndEvict(before, {
      key,
      pool: to,
      bytes,
    });
    await Promise.all(evicted.map(one => cache.remove(nameOf(one.slot))));
    await cache.write(INDEX, index);
    await cache.write(nameOf(slot), stored);
  }

  return {
    read: key => exclusively(async () => read(key, await readIndex())),
    update: (key, pool, change) => exclusively(() => update(key, pool, change)),
    prefetchedVersions: new Map(),
  };
}

const opened = new WeakMap<KeyValueStore, ThreadCache>();

export function getThreadCache(cache: KeyValueStore): ThreadCache {
  const threadCache = opened.get(cache) ?? createThreadCache(cache);
  opened.set(cache, threadCache);
  return threadCache;
}
