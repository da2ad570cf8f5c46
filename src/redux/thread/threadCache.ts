import PQueue from 'p-queue';
import {lru} from 'tiny-lru';

import type {KeyValueStore} from 'src/device/storage';
import type {DiffPage} from 'src/domain/files/source';
import type {PullDetails, Thread} from 'src/domain/thread/types';
import {
  STORED_DIFF,
  STORED_INDEX,
  STORED_THREAD,
} from 'src/redux/persistence/storedEntries';

import {
  BUDGET,
  type IndexEntry,
  type NewEntry,
  type Pool,
  insertAndEvict,
} from './threadCacheIndex';

/** Raise it, with a step in `migrate`, when `Thread` changes shape. */
const VERSION = 2;
const INDEX = 'threads';
const MAX_REMEMBERED = 500;
/** What an entry adds to its thread: a key and a version. */
const ENTRY_BYTES = 1000;

type Stored = {version: number; key: string; thread: Thread};
type StoredDiff = {key: string; page: DiffPage};
type Change = (stored: Thread | null) => Thread | null;

/** The threads and diffs that can be read offline. Calls take effect in order. */
export type ThreadCache = {
  read(key: string): Promise<Thread | null>;
  /** Stores what `change` returns, if anything, as the most recently used. */
  update(key: string, pool: Pool, change: Change): Promise<void>;
  /** Makes a stored thread the most recently opened, without writing it again. */
  markOpened(key: string): Promise<void>;
  readDiff(key: string): Promise<StoredDiff | null>;
  /** Resolves to false if there was no room. */
  writeDiff(stored: StoredDiff, diff: IndexEntry['diff']): Promise<boolean>;
  /** Says which prefetched threads to keep, by key, the most wanted first. */
  setOrder(keys: string[]): void;
  /** False if the budget pushed this entry out, and would again. */
  hasRoomFor(key: string): Promise<boolean>;
  /** Tells of each prefetched entry that the budget pushes out or turns away. */
  onDisplaced?(entry: NewEntry): void;
};

const bytesOf = (value: object): number =>
  new TextEncoder().encode(JSON.stringify(value)).length;

export function fitsInCache(thread: Thread): boolean {
  return bytesOf(thread) + ENTRY_BYTES <= BUDGET.oneThread;
}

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

  /** Remembered so that they are not fetched again only to be dropped again. */
  const displaced = lru<NewEntry>(MAX_REMEMBERED);
  let order: string[] = [];

  async function readIndex(): Promise<IndexEntry[]> {
    return (await cache.read<IndexEntry[]>(INDEX, STORED_INDEX)) ?? [];
  }

  async function readEntry<Value extends {key: string}>(
    key: string,
    schema: Parameters<KeyValueStore['read']>[1],
  ): Promise<Value | null> {
    const entry = (await readIndex()).find(one => one.key === key);
    const stored =
      entry && (await cache.read<Value>(nameOf(entry.slot), schema));
    return stored?.key === key ? stored : null;
  }

  async function read(key: string): Promise<Thread | null> {
    const stored = await readEntry<Stored>(key, STORED_THREAD);
    return stored && migrate(stored);
  }

  /** Resolves to the entry's slot, or to null if there is no room. */
  async function addToIndex(
    entries: IndexEntry[],
    entry: NewEntry,
  ): Promise<number | null> {
    const result = insertAndEvict(entries, entry, order);
    for (const one of result?.evicted ?? [entry]) {
      if (one.pool !== 'ahead') continue;
      displaced.set(one.key, one);
      threadCache.onDisplaced?.(one);
    }
    if (!result) return null;
    const {index, slot, evicted} = result;
    await Promise.all(evicted.map(one => cache.remove(nameOf(one.slot))));
    await cache.write(INDEX, index);
    return slot;
  }

  async function write(
    stored: Stored | StoredDiff,
    place: Pick<IndexEntry, 'pool' | 'diff'>,
  ): Promise<boolean> {
    const entry = {key: stored.key, bytes: bytesOf(stored), ...place};
    displaced.delete(entry.key);
    if (entry.bytes > BUDGET.oneThread) return false;
    const slot = await addToIndex(await readIndex(), entry);
    return slot !== null && cache.write(nameOf(slot), stored);
  }

  async function markOpened(key: string): Promise<void> {
    const entries = await readIndex();
    const entry = entries.find(one => one.key === key);
    if (entry) await addToIndex(entries, {...entry, pool: 'opened'});
  }

  async function update(
    key: string,
    pool: Pool,
    change: Change,
  ): Promise<void> {
    const thread = change(await read(key));
    if (thread) await write({version: VERSION, key, thread}, {pool});
  }

  async function hasRoomFor(key: string): Promise<boolean> {
    const entry = displaced.get(key);
    if (!entry) return true;
    // Room goes first to the other displaced entries that come before this one.
    const waiting = displaced.values().map(one => ({...one!, slot: -1}));
    return !!insertAndEvict([...(await readIndex()), ...waiting], entry, order);
  }

  const threadCache: ThreadCache = {
    read: key => exclusively(() => read(key)),
    update: (key, pool, change) => exclusively(() => update(key, pool, change)),
    markOpened: key => exclusively(() => markOpened(key)),
    readDiff: key => exclusively(() => readEntry<StoredDiff>(key, STORED_DIFF)),
    writeDiff: (stored, diff) =>
      exclusively(() => write(stored, {pool: 'ahead', diff})),
    setOrder: keys => void (order = keys),
    hasRoomFor: key => exclusively(() => hasRoomFor(key)),
  };
  return threadCache;
}

const opened = new WeakMap<KeyValueStore, ThreadCache>();

export function getThreadCache(cache: KeyValueStore): ThreadCache {
  const threadCache = opened.get(cache) ?? createThreadCache(cache);
  opened.set(cache, threadCache);
  return threadCache;
}
